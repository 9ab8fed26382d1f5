import { auditQuery } from '../../rules/schemas/audit.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import { listAuditEntries, listPatientsOfEntry } from '../services/audit/reading.js';
import { NO_ENTRY } from './core/audit.js';
import { get } from './core/route.js';

export default [
  get('/audit', {
    summary: 'Who opened, created, changed, exported or deleted which file, newest first',
    access: 'owner',
    query: auditQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listAuditEntries(scope, query),
  }),
  get('/audit/:id/patients', {
    summary: 'The patients of an entry that has no patientId of its own',
    access: 'owner',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { id, query }) => listPatientsOfEntry(scope, id, query),
  }),
];
