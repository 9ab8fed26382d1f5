import { audienceNamesSchema } from '../../rules/schemas/audiences.js';
import { listAudience } from '../services/audiences.js';
import { post } from './core/route.js';

export default [
  post('/audiences/patients', {
    summary: 'A page of an audience’s reachable, unlinked or archived patients, by name',
    body: audienceNamesSchema,
    handle: (scope, { body }) => listAudience(scope, body),
  }),
];
