import {
  awaySchema,
  dutyChangeSchema,
  dutyPeriodSchema,
  escalationPatchSchema,
} from '../../rules/schemas/duty.js';
import { comeBack, goAway, patientsInHand } from '../services/duty/away.js';
import {
  addChange,
  addPeriod,
  deleteShift,
  getDuty,
  updateEscalation,
} from '../services/duty/roster.js';
import { changes, foundBy, NO_ENTRY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';

const FOR_OWNER = { access: 'owner', audit: NO_ENTRY };

export default [
  get('/duty', {
    summary: 'Who is on duty now, the roster, who is away, and whether the server can send mail',
    audit: NO_ENTRY,
    handle: getDuty,
  }),
  patch('/duty', {
    summary: 'Turn escalation on or off, or set the minutes between its steps',
    ...FOR_OWNER,
    body: escalationPatchSchema,
    edits: getDuty,
    handle: (scope, { body }) => updateEscalation(scope, body),
  }),
  post('/duty/periods', {
    summary: 'Add a weekly period of duty, or put it in the place of the one that it `replaces`',
    ...FOR_OWNER,
    body: dutyPeriodSchema,
    creates: true,
    handle: (scope, { body }) => addPeriod(scope, body),
  }),
  remove('/duty/periods/:id', {
    summary: 'Delete a weekly period of duty',
    ...FOR_OWNER,
    handle: (scope, { id }) => deleteShift(scope, 'periods', id),
  }),
  post('/duty/changes', {
    summary: 'Add a one-off change of duty, or put it in the place of the one that it `replaces`',
    ...FOR_OWNER,
    body: dutyChangeSchema,
    creates: true,
    handle: (scope, { body }) => addChange(scope, body),
  }),
  remove('/duty/changes/:id', {
    summary: 'Delete a one-off change of duty',
    ...FOR_OWNER,
    handle: (scope, { id }) => deleteShift(scope, 'changes', id),
  }),
  post('/duty/away', {
    summary: 'Go away until the end of a day, handing all claims and duty to a colleague',
    body: awaySchema,
    audit: changes('consultation', foundBy(patientsInHand)),
    handle: (scope, { body }) => goAway(scope, body),
  }),
  remove('/duty/away', { summary: 'Come back early', audit: NO_ENTRY, handle: comeBack }),
];
