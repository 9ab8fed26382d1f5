import { audienceNamesSchema } from '../../rules/schemas/audiences.js';
import { listAudience } from '../services/audiences.js';
import { NO_ENTRY } from './core/audit.js';
import { post } from './core/route.js';
import { READ_ONLY } from './core/transactions.js';

export default [
  post('/audiences/patients', {
    summary: 'A page of an audience’s reachable, unlinked or archived patients, by name',
    body: audienceNamesSchema,
    transaction: READ_ONLY,
    audit: NO_ENTRY,
    handle: (scope, { body }) => listAudience(scope, body),
  }),
];
