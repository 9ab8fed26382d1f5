import { worklistQuery } from '../../rules/schemas/assignments.js';
import { countWorklist, listWorklist } from '../services/followUps/worklist.js';
import { markOverdue } from '../services/followUps/overdue.js';
import { NO_ENTRY } from './core/audit.js';
import { eachAfter, get } from './core/route.js';

export default eachAfter(markOverdue, [
  get('/worklist', {
    summary: 'One list of the follow-up worklist',
    query: worklistQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listWorklist(scope, query),
  }),
  get('/worklist/counts', {
    summary: 'How many rows each list has',
    audit: NO_ENTRY,
    handle: scope => countWorklist(scope),
  }),
]);
