// What a route means for the audit trail. A new route is covered by these conventions:
//
//   A GET opens a file and any other method changes it. The file is the patient's whom the request
//   names: in /patients/:id, by a `patientId`, or by the `:id` or `ids` of rows in the table that
//   the path begins with, if that table's rows belong to patients.
//
// EXCEPTIONS lists the routes that differ. Each is null for no entry, or gives some of
//   action   in place of the method's
//   files    (scope, input) => the patients' ids, asked before the change
//   filesAfter   (scope, input, result, startedAt) => the same, asked after it
import camelCase from 'lodash/camelCase.js';

const PATIENT_COLUMNS = ['patientId', 'ownerPatientId'];

// The part of a file that each file of routes is about.
const PARTS = {
  patients: 'details',
  tags: 'details',
  diagnoses: 'details',
  records: 'records',
  readings: 'readings',
  consultations: 'consultation',
  assignments: 'followUps',
  templates: 'followUps',
  broadcasts: 'notices',
};

export async function patientIdsIn(table, column, match, query) {
  const rows = await table.findAll(match, { ...query, columns: `DISTINCT ${column} AS fileId` });
  return rows.map(({ fileId }) => fileId).filter(Boolean);
}

const membersOf = (links, column) => ({
  action: 'changed',
  files: (scope, { id }) => patientIdsIn(scope[links], 'patientId', { [column]: id }),
});

const EXCEPTIONS = {
  'GET /audit': null,
  'POST /patients': { action: 'created', filesAfter: (_scope, _input, { id }) => [id] },
  // It writes its own entry, which grows with each slice that it commits.
  'POST /patients/import': null,
  'DELETE /patients/:id': { action: 'deleted' },
  'DELETE /tags/:id': membersOf('patientTags', 'tagId'),
  'DELETE /diagnoses/:id': membersOf('patientDiagnoses', 'diagnosisId'),
  'POST /consultations/:id/read': { action: 'opened' },
  // A link card opens no file, and team chat is private even from the owner.
  'POST /conversations/:id/messages': null,
  'POST /assignments': {
    filesAfter: (scope, { body }, _result, startedAt) =>
      patientIdsIn(
        scope.assignments,
        'patientId',
        { templateId: body.templateId, dueDate: body.dueDate },
        { where: ['createdAt >= :startedAt'], params: { startedAt } },
      ),
  },
};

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
