import { pageQuery } from '../../rules/schemas/fields.js';
import {
  planPatchSchema,
  planSchema,
  startDateSchema,
  startPlanSchema,
} from '../../rules/schemas/plans.js';
import { starterPlanSchema } from '../../rules/schemas/templates.js';
import { withBacklog } from '../services/followUps/backlog.js';
import { deleteRule, listRules } from '../services/followUps/enrolment.js';
import { stopPlan } from '../services/followUps/managing.js';
import {
  createPlan,
  getPlan,
  listPlans,
  retirePlan,
  updatePlan,
} from '../services/followUps/plans.js';
import { dismissStartDate, giveStartDate, startPlan } from '../services/followUps/sending.js';
import { copyStarterPlan } from '../services/followUps/starters.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/plans', {
    summary: 'Follow-up plans, newest first',
    query: pageQuery,
    handle: (scope, { query }) => listPlans(scope, query),
  }),
  post('/plans', {
    summary: 'Create a plan',
    body: planSchema,
    creates: getPlan,
    handle: (scope, { body }) => createPlan(scope, body),
  }),
  post('/plans/starter', {
    summary: 'Copy the starter plan, with its form, into the studio',
    body: starterPlanSchema,
    creates: getPlan,
    handle: (scope, { body }) => copyStarterPlan(scope, body),
  }),
  post('/plans/start', {
    summary: 'Start a plan for an audience; those without a start date are listed as needing one',
    body: startPlanSchema,
    creates: true,
    around: withBacklog,
    handle: (scope, { body }) => startPlan(scope, body),
  }),
  get('/plans/:id', { summary: 'One plan', handle: (scope, { id }) => getPlan(scope, id) }),
  patch('/plans/:id', {
    summary: 'Edit a plan, for those who start it from now on',
    body: planPatchSchema,
    handle: (scope, { id, body }) => updatePlan(scope, id, body),
  }),
  remove('/plans/:id', {
    summary: 'Retire a plan; those who have started it go on',
    around: withBacklog,
    handle: (scope, { id }) => retirePlan(scope, id),
  }),
  post('/plans/:id/stop', {
    summary: 'Stop a plan for every patient; gives {patientCount}',
    around: withBacklog,
    handle: (scope, { id }) => stopPlan(scope, id),
  }),
  post('/awaited-dates/:id', {
    summary: 'Give the start date that a row of the needsDate worklist is waiting for',
    body: startDateSchema,
    creates: true,
    handle: (scope, { id, body }) => giveStartDate(scope, id, body),
  }),
  remove('/awaited-dates/:id', {
    summary: 'Take a patient off the needsDate worklist without starting the plan',
    handle: (scope, { id }) => dismissStartDate(scope, id),
  }),
  get('/enrolment-rules', {
    summary: 'The forms and plans that follow a tag, a diagnosis or all patients',
    query: pageQuery,
    handle: (scope, { query }) => listRules(scope, query),
  }),
  remove('/enrolment-rules/:id', {
    summary: 'Stop enrolling; those already enrolled go on',
    handle: (scope, { id }) => deleteRule(scope, id),
  }),
];
