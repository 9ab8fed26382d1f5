import {
  dependentsOfGroup,
  dependentsOfPlan,
  dependentsOfTemplate,
} from '../services/dependents.js';
import { markOverdue } from '../services/followUps/overdue.js';
import { NO_ENTRY } from './core/audit.js';
import { eachAfter, get } from './core/route.js';

const dependentsOf = (list, thing, find) =>
  get(`/${list}/:id/dependents`, {
    summary: `What deleting a ${thing} would affect, as items of {effect, count, names}`,
    audit: NO_ENTRY,
    handle: (scope, { id }) => find(scope, id),
  });

const ofGroup = type => (scope, id) => dependentsOfGroup(scope, { type, id });

export default [
  dependentsOf('tags', 'tag', ofGroup('tag')),
  dependentsOf('diagnoses', 'diagnosis', ofGroup('diagnosis')),
  ...eachAfter(markOverdue, [
    dependentsOf('templates', 'template', dependentsOfTemplate),
    dependentsOf('plans', 'plan', dependentsOfPlan),
  ]),
];
