import { pageQuery } from '../../rules/schemas/fields.js';
import {
  reportQuery,
  starterSchema,
  templatePatchSchema,
  templateSchema,
} from '../../rules/schemas/templates.js';
import { exportAnswers } from '../services/followUps/exporting.js';
import { stopTemplate } from '../services/followUps/managing.js';
import { getReport } from '../services/followUps/reports.js';
import { applyStarterUpdate, copyStarterForm } from '../services/followUps/starters.js';
import {
  createTemplate,
  getTemplate,
  listTemplates,
  retireTemplate,
  updateTemplate,
} from '../services/followUps/templates.js';
import { CSV_TYPE } from '../services/common/spreadsheet.js';
import { markOverdue } from '../services/followUps/overdue.js';
import { changes, NO_ENTRY, OWN_ENTRY, PATIENTS_IN_BACKLOG } from './core/audit.js';
import { eachAfter, get, patch, post, remove } from './core/route.js';
import { OWN_WRITES, WITH_BACKLOG } from './core/transactions.js';

export default eachAfter(markOverdue, [
  get('/templates', {
    summary: 'Follow-up templates, newest first',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listTemplates(scope, query),
  }),
  post('/templates', {
    summary: 'Create a template',
    body: templateSchema,
    creates: getTemplate,
    audit: NO_ENTRY,
    handle: (scope, { body }) => createTemplate(scope, body),
  }),
  post('/templates/starter', {
    summary: 'Copy a starter form into the studio',
    body: starterSchema,
    creates: getTemplate,
    audit: NO_ENTRY,
    handle: (scope, { body }) => copyStarterForm(scope, body),
  }),
  post('/templates/:id/starter-update', {
    summary: 'Bring an unedited copy of a starter form up to date; see hasStarterUpdate',
    audit: NO_ENTRY,
    handle: (scope, { id }) => applyStarterUpdate(scope, id),
  }),
  get('/templates/:id/report', {
    summary: 'Completion and on-time rates, and the spread of answers',
    query: reportQuery,
    audit: NO_ENTRY,
    handle: (scope, { id, query }) => getReport(scope, id, query),
  }),
  get('/templates/:id/export', {
    summary: 'The submitted answers, as CSV for a spreadsheet',
    query: reportQuery,
    produces: CSV_TYPE,
    transaction: OWN_WRITES,
    audit: OWN_ENTRY,
    handle: (scope, { id, query }) => exportAnswers(scope, id, query),
  }),
  post('/templates/:id/stop', {
    summary: 'Stop this form for every patient, except within plans; gives {patientCount}',
    transaction: WITH_BACKLOG,
    audit: changes('followUps', PATIENTS_IN_BACKLOG),
    handle: (scope, { id }) => stopTemplate(scope, id),
  }),
  get('/templates/:id', {
    summary: 'One template',
    audit: NO_ENTRY,
    handle: (scope, { id }) => getTemplate(scope, id),
  }),
  patch('/templates/:id', {
    summary: 'Save a new version of a template',
    body: templatePatchSchema,
    edits: getTemplate,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => updateTemplate(scope, id, body),
  }),
  remove('/templates/:id', {
    summary: 'Retire a template; running series go on',
    audit: NO_ENTRY,
    handle: (scope, { id }) => retireTemplate(scope, id),
  }),
]);
