import { worklistQuery } from '../../rules/schemas/assignments.js';
import { countWorklist, listWorklist } from '../services/followUps/worklist.js';
import { get } from './core/route.js';

export default [
  get('/worklist', {
    summary: 'One list of the follow-up worklist',
    query: worklistQuery,
    handle: (scope, { query }) => listWorklist(scope, query),
  }),
  get('/worklist/counts', {
    summary: 'How many rows each list has',
    handle: scope => countWorklist(scope),
  }),
];
