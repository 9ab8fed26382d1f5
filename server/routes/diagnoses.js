import {
  diagnosisPatchSchema,
  diagnosisQuery,
  diagnosisSchema,
} from '../../rules/schemas/diagnoses.js';
import {
  deleteDiagnosis,
  findOrCreateDiagnosis,
  getDiagnosis,
  getDiagnosisWithCount,
  listDiagnoses,
  renameDiagnosis,
} from '../services/diagnoses.js';
import { get, patch, post, remove } from './core/route.js';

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
  get('/diagnoses/:id', {
    summary: 'One diagnosis, with how many patients have it',
    handle: (scope, { id }) => getDiagnosisWithCount(scope, id),
  }),
  patch('/diagnoses/:id', {
    summary: 'Rename a diagnosis',
    body: diagnosisPatchSchema,
    handle: (scope, { id, body }) => renameDiagnosis(scope, id, body),
  }),
  remove('/diagnoses/:id', {
    summary: 'Remove a diagnosis from the studio and from its patients',
    handle: (scope, { id }) => deleteDiagnosis(scope, id),
  }),
];
