import { diagnosisQuery, diagnosisSchema } from '../../rules/schemas/diagnoses.js';
import { findOrCreateDiagnosis, getDiagnosis, listDiagnoses } from '../services/diagnoses.js';
import { get, post } from './core/route.js';

export default [
  get('/diagnoses', {
    summary: 'The studio’s diagnoses or, with q, matches from those and the bundled list',
    query: diagnosisQuery,
    handle: (scope, { query }) => listDiagnoses(scope, query),
  }),
  post('/diagnoses', {
    summary: 'The studio’s diagnosis for a label or term, made if new',
    body: diagnosisSchema,
    creates: getDiagnosis,
    handle: (scope, { body }) => findOrCreateDiagnosis(scope, body),
  }),
];
