import { pageQuery } from '../../rules/schemas/fields.js';
import { listPatientVersions } from '../services/patients/editing.js';
import { listRecordVersions } from '../services/records.js';
import { dismissOvertakenEdit, listOvertakenEdits } from '../services/versions/overtaken.js';
import { NO_ENTRY, opens, ownersOf, PATIENT_IN_PATH } from './core/audit.js';
import { get, post } from './core/route.js';

export default [
  get('/records/:id/versions', {
    summary: 'Every version of a record and every overtaken edit, last received first',
    query: pageQuery,
    audit: opens(ownersOf('records')),
    handle: (scope, { id, query }) => listRecordVersions(scope, id, query),
  }),
  get('/patients/:id/versions', {
    summary: 'Every version of a patient’s details and every overtaken edit, last received first',
    query: pageQuery,
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id, query }) => listPatientVersions(scope, id, query),
  }),
  get('/overtaken-edits', {
    summary: 'Your edits that lost to a later one, and that you have not dismissed',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listOvertakenEdits(scope, query),
  }),
  post('/overtaken-edits/:id/dismiss', {
    summary: 'Take one off your list; it stays among the versions',
    audit: opens(ownersOf('versions')),
    handle: (scope, { id }) => dismissOvertakenEdit(scope, id),
  }),
];
