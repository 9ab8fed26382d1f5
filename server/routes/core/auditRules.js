// What a route means for the audit trail. A new route is covered by these conventions:
//
//   A GET opens a file and any other method changes it. The file is the patient's whom the request
//   names: in /patients/:id, by a `patientId`, or by the `:id` or `ids` of rows in the table that
//   the path begins with, if that table's rows belong to patients.
//
// EXCEPTIONS lists the routes that differ. Each is null for no entry, or gives some of
//   action, part   in place of the method's and the subject's
//   files          (scope, input) => the patients' ids, asked before the route runs
//   filesAfter     (scope, input, {result, startedAt}) => the same, asked afterwards
import camelCase from 'lodash/camelCase.js';
import { ownersOf, startingPlan } from '../../services/audit/files.js';
import { patientsInBacklog } from '../../services/followUps/backlog.js';
import { AWAITS_LINK } from '../../services/imports/inviteCodes.js';

const PATIENT_COLUMNS = ['patientId', 'ownerPatientId'];

// The part of a file that each subject's routes are about.
const PARTS = {
  patients: 'details',
  tags: 'details',
  diagnoses: 'details',
  records: 'records',
  readings: 'readings',
  consultations: 'consultation',
  assignments: 'followUps',
  templates: 'followUps',
  plans: 'followUps',
  broadcasts: 'notices',
};

// Spares the busiest writes a query.
const NAMED_BY_RESULT = { filesAfter: (_scope, _input, { result }) => [result.patientId] };

const EXCEPTIONS = {
  'GET /audit': null,
  // It writes its own entry, which grows with each slice that it commits.
  'POST /patients/import': null,
  // A picture changes a file only once it is attached.
  'POST /images': null,
  // A link card opens no file, and team chat is private even from the owner.
  'POST /conversations/:id/messages': null,
  'POST /consultations/:id/presence': { action: 'opened' },
  'POST /consultations/:id/read': { action: 'opened' },
  'POST /consultations/:id/records': { part: 'records' },
  'POST /consultations/:id/replies': NAMED_BY_RESULT,
  'POST /consultations/:id/notes': NAMED_BY_RESULT,
  'POST /assignments/:id/submit': NAMED_BY_RESULT,

  'POST /patients': { action: 'created', filesAfter: (_scope, _input, { result }) => [result.id] },
  'DELETE /patients/:id': { action: 'deleted' },
  'DELETE /tags/:id': { files: (scope, { id }) => ownersOf(scope.patientTags, { tagId: id }) },
  'DELETE /diagnoses/:id': {
    files: (scope, { id }) => ownersOf(scope.patientDiagnoses, { diagnosisId: id }),
  },

  'POST /assignments': { filesAfter: patientsInBacklog },
  'POST /templates/:id/stop': { filesAfter: patientsInBacklog },
  'POST /plans/start': {
    filesAfter: (scope, { body }, { startedAt }) => startingPlan(scope, body, startedAt),
  },
  'POST /plans/:id/stop': { filesAfter: patientsInBacklog },
  'DELETE /plans/:id': { filesAfter: patientsInBacklog },

  // It writes its own entry, of the patients whose answers it has read.
  'GET /templates/:id/export': null,
  'POST /patients/invite-codes': {
    action: 'exported',
    part: 'inviteCodes',
    files: (scope, { body }) =>
      ownersOf(scope.patients, { id: body.ids, ...AWAITS_LINK }, { column: 'id' }),
  },
};

export const EXCEPTED_ROUTES = Object.keys(EXCEPTIONS);

/** Returns the function from a request's input to the rows that name its patients, if any do. */
function sourceFinder(path, tables) {
  const table = camelCase(path.split('/')[1]);
  const column =
    table === 'patients' ? 'id' : PATIENT_COLUMNS.find(name => tables[table]?.columns[name]);
  return ({ id, patientId, query, body }) => {
    if (table === 'patients' && id) return { ids: [id] };
    const rowIds = column && (id ? [id] : body?.ids);
    if (rowIds) return { table, column, ids: rowIds };
    const named = patientId ?? query?.patientId ?? body?.patientId;
    return named && { table: 'patients', column: 'id', ids: [named] };
  };
}

export function auditRuleOf({ method, path, access, subject }, tables) {
  const exception = EXCEPTIONS[`${method.toUpperCase()} ${path}`];
  if (exception === null || ['public', 'account', 'patient'].includes(access)) return null;
  return {
    action: method === 'get' ? 'opened' : 'changed',
    part: PARTS[subject],
    sourceOf: sourceFinder(path, tables),
    ...exception,
  };
}
