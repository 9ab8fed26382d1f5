import { readingQuery, readingSchema, trendQuery } from '../../rules/schemas/readings.js';
import { retractionSchema } from '../../rules/schemas/retraction.js';
import {
  createReading,
  getReading,
  getTrend,
  listReadings,
  raiseForRefusedReading,
  retractReading,
} from '../services/readings.js';
import { changes, opens, ownersOf, PATIENT_IN_PATH, retracts } from './core/audit.js';
import { get, post } from './core/route.js';

export default [
  get('/patients/:id/readings', {
    summary: 'A patient’s readings, newest first',
    query: readingQuery,
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id, query }) => listReadings(scope, id, query),
  }),
  get('/patients/:id/readings/trend', {
    summary: 'The values of the last days, for a chart',
    query: trendQuery,
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id, query }) => getTrend(scope, id, query),
  }),
  get('/readings/:id', {
    summary: 'One reading',
    audit: opens(ownersOf('readings')),
    handle: (scope, { id }) => getReading(scope, id),
  }),
  post('/patients/:id/readings', {
    summary: 'Enter a blood pressure or blood oxygen reading',
    body: readingSchema,
    creates: getReading,
    audit: changes('readings', PATIENT_IN_PATH),
    handle: (scope, { id, body }) => createReading(scope, id, body),
  }),
  post('/readings/:id/retract', {
    summary: 'Mark a reading as wrong; it leaves charts and latest values, and its concerns close',
    body: retractionSchema,
    audit: retracts('readings', getReading),
    handle: (scope, { id, body }) => retractReading(scope, id, body),
  }),
  post('/companion/readings', {
    summary: 'Upload a reading; one with an urgent value reaches the team even if it is refused',
    access: 'patient',
    ifInvalid: raiseForRefusedReading,
    body: readingSchema,
    creates: getReading,
    handle: (scope, { body }) => createReading(scope, scope.patient.id, body),
  }),
];
