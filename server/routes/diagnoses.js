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
import { changes, foundBy, NO_ENTRY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/diagnoses', {
    summary: 'The studio’s diagnoses or, with q, matches from those and the bundled list',
    query: diagnosisQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listDiagnoses(scope, query),
  }),
  post('/diagnoses', {
    summary: 'The studio’s diagnosis for a label or term, made if new',
    body: diagnosisSchema,
    creates: getDiagnosis,
    audit: NO_ENTRY,
    handle: (scope, { body }) => findOrCreateDiagnosis(scope, body),
  }),
  get('/diagnoses/:id', {
    summary: 'One diagnosis, with how many patients have it',
    audit: NO_ENTRY,
    handle: (scope, { id }) => getDiagnosisWithCount(scope, id),
  }),
  patch('/diagnoses/:id', {
    summary: 'Rename a diagnosis',
    body: diagnosisPatchSchema,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => renameDiagnosis(scope, id, body),
  }),
  remove('/diagnoses/:id', {
    summary: 'Remove a diagnosis from the studio and from its patients',
    audit: changes(
      'details',
      foundBy((scope, { id }) => scope.patientDiagnoses.distinct('patientId', { diagnosisId: id })),
    ),
    handle: (scope, { id }) => deleteDiagnosis(scope, id),
  }),
];
