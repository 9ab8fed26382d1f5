import { pageQuery } from '../../rules/schemas/fields.js';
import {
  planPatchSchema,
  planSchema,
  startDateSchema,
  startPlanSchema,
} from '../../rules/schemas/plans.js';
import { starterPlanSchema } from '../../rules/schemas/templates.js';
import { deleteRule, listRules } from '../services/followUps/enrolment.js';
import { stopPlan } from '../services/followUps/managing.js';
import {
  createPlan,
  getPlan,
  listPlans,
  retirePlan,
  updatePlan,
} from '../services/followUps/plans.js';
import {
  dismissStartDate,
  giveStartDate,
  patientsStartingPlan,
  startPlan,
} from '../services/followUps/sending.js';
import { copyStarterPlan } from '../services/followUps/starters.js';
import { markOverdue } from '../services/followUps/overdue.js';
import { changes, foundAfter, NO_ENTRY, ownersOf, PATIENTS_IN_BACKLOG } from './core/audit.js';
import { eachAfter, get, patch, post, remove } from './core/route.js';
import { WITH_BACKLOG } from './core/transactions.js';

export default eachAfter(markOverdue, [
  get('/plans', {
    summary: 'Follow-up plans, newest first',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listPlans(scope, query),
  }),
  post('/plans', {
    summary: 'Create a plan',
    body: planSchema,
    creates: getPlan,
    audit: NO_ENTRY,
    handle: (scope, { body }) => createPlan(scope, body),
  }),
  post('/plans/starter', {
    summary: 'Copy the starter plan, with its form, into the studio',
    body: starterPlanSchema,
    creates: getPlan,
    audit: NO_ENTRY,
    handle: (scope, { body }) => copyStarterPlan(scope, body),
  }),
  post('/plans/start', {
    summary: 'Start a plan for an audience; those without a start date are listed as needing one',
    body: startPlanSchema,
    creates: true,
    transaction: WITH_BACKLOG,
    audit: changes(
      'followUps',
      foundAfter((scope, { body }, { startedAt }) => patientsStartingPlan(scope, body, startedAt)),
    ),
    handle: (scope, { body }) => startPlan(scope, body),
  }),
  get('/plans/:id', {
    summary: 'One plan',
    audit: NO_ENTRY,
    handle: (scope, { id }) => getPlan(scope, id),
  }),
  patch('/plans/:id', {
    summary: 'Edit a plan, for those who start it from now on',
    body: planPatchSchema,
    edits: getPlan,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => updatePlan(scope, id, body),
  }),
  remove('/plans/:id', {
    summary: 'Retire a plan; those who have started it go on',
    transaction: WITH_BACKLOG,
    audit: changes('followUps', PATIENTS_IN_BACKLOG),
    handle: (scope, { id }) => retirePlan(scope, id),
  }),
  post('/plans/:id/stop', {
    summary: 'Stop a plan for every patient; gives {patientCount}',
    transaction: WITH_BACKLOG,
    audit: changes('followUps', PATIENTS_IN_BACKLOG),
    handle: (scope, { id }) => stopPlan(scope, id),
  }),
  post('/awaited-dates/:id', {
    summary: 'Give the start date that a row of the needsDate worklist is waiting for',
    body: startDateSchema,
    creates: true,
    transaction: WITH_BACKLOG,
    audit: changes('followUps', ownersOf('awaitedDates')),
    handle: (scope, { id, body }) => giveStartDate(scope, id, body),
  }),
  remove('/awaited-dates/:id', {
    summary: 'Take a patient off the needsDate worklist without starting the plan',
    audit: changes('followUps', ownersOf('awaitedDates')),
    handle: (scope, { id }) => dismissStartDate(scope, id),
  }),
  get('/enrolment-rules', {
    summary: 'The forms and plans that follow a tag, a diagnosis or all patients',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listRules(scope, query),
  }),
  remove('/enrolment-rules/:id', {
    summary: 'Stop enrolling; those already enrolled go on',
    audit: NO_ENTRY,
    handle: (scope, { id }) => deleteRule(scope, id),
  }),
]);
