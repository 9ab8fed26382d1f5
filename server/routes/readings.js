import { readingQuery, readingSchema } from '../../rules/schemas/readings.js';
import { createReading, getReading, listReadings } from '../services/readings.js';
import { get, post } from './core/route.js';

export default [
  get('/patients/:id/readings', {
    summary: 'A patient’s readings, newest first',
    query: readingQuery,
    handle: (scope, { id, query }) => listReadings(scope, id, query),
  }),
  post('/patients/:id/readings', {
    summary: 'Enter a blood pressure or blood oxygen reading',
    body: readingSchema,
    creates: getReading,
    handle: (scope, { id, body }) => createReading(scope, id, body),
  }),
  post('/companion/readings', {
    summary: 'Upload a reading',
    access: 'patient',
    body: readingSchema,
    creates: getReading,
    handle: (scope, { body }) => createReading(scope, scope.patient.id, body),
  }),
];
