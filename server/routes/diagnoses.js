import {
  diagnosisMergeSchema,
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
  mergeDiagnosis,
  patientsWithDiagnosis,
  previewRenaming,
  renameDiagnosis,
} from '../services/diagnoses.js';
import { changes, foundBy, NO_ENTRY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';
import { READ_ONLY, WITH_BACKLOG } from './core/transactions.js';

const ITS_PATIENTS = foundBy((scope, { id }) => patientsWithDiagnosis(scope, id));

const PATIENTS_OF_BOTH = foundBy((scope, { id, body }) =>
  patientsWithDiagnosis(scope, [id, body.intoId]),
);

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
    summary:
      'Rename a diagnosis; under a name for another condition it loses its code and audiences',
    body: diagnosisPatchSchema,
    edits: getDiagnosis,
    transaction: WITH_BACKLOG,
    audit: changes('details', ITS_PATIENTS),
    handle: (scope, { id, body }) => renameDiagnosis(scope, id, body),
  }),
  post('/diagnoses/:id/rename-preview', {
    summary: 'What a new name would do, or that it calls for a merge; changes nothing',
    body: diagnosisPatchSchema,
    transaction: READ_ONLY,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => previewRenaming(scope, id, body),
  }),
  post('/diagnoses/:id/merge', {
    summary: 'Merge a diagnosis, with its patients, rules and scheduled notices, into another',
    body: diagnosisMergeSchema,
    creates: getDiagnosis,
    status: 200,
    transaction: WITH_BACKLOG,
    audit: changes('details', PATIENTS_OF_BOTH),
    handle: (scope, { id, body }) => mergeDiagnosis(scope, id, body),
  }),
  remove('/diagnoses/:id', {
    summary: 'Remove a diagnosis from the studio and from its patients',
    audit: changes('details', ITS_PATIENTS),
    handle: (scope, { id }) => deleteDiagnosis(scope, id),
  }),
];
