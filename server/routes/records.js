import { pageQuery } from '../../rules/schemas/fields.js';
import { RECORD_FIELDS, recordPatchSchema, recordSchema } from '../../rules/schemas/records.js';
import { retractionSchema } from '../../rules/schemas/retraction.js';
import {
  createRecord,
  getRecord,
  listRecords,
  retractRecord,
  updateRecord,
} from '../services/records.js';
import {
  alters,
  changes,
  opens,
  ownersOf,
  PATIENT_IN_PATH,
  PATIENT_IN_RESULT,
  retracts,
} from './core/audit.js';
import { get, patch, post } from './core/route.js';

export default [
  get('/patients/:id/records', {
    summary: 'A patient’s condition timeline, newest first',
    query: pageQuery,
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id, query }) => listRecords(scope, id, query),
  }),
  post('/patients/:id/records', {
    summary: 'Add a condition record',
    body: recordSchema,
    creates: getRecord,
    audit: changes('records', PATIENT_IN_PATH),
    handle: (scope, { id, body }) => createRecord(scope, id, body),
  }),
  get('/records/:id', {
    summary: 'One condition record',
    audit: opens(ownersOf('records')),
    handle: (scope, { id }) => getRecord(scope, id),
  }),
  patch('/records/:id', {
    summary: 'Edit a record; the later edit of each field wins',
    body: recordPatchSchema,
    edits: getRecord,
    audit: alters('records', PATIENT_IN_RESULT, { read: getRecord, fields: RECORD_FIELDS }),
    handle: (scope, { id, body }) => updateRecord(scope, id, body),
  }),
  post('/records/:id/retract', {
    summary: 'Mark a record as wrong; it stays in the file, and no longer counts',
    body: retractionSchema,
    audit: retracts('records', getRecord),
    handle: (scope, { id, body }) => retractRecord(scope, id, body),
  }),
];
