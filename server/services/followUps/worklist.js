// The studio's worklist as members read it.
import { markOverdue } from './series.js';
import { currentCounts } from './worklistRows.js';

const COLUMNS = `worklist_rows.id, since, title, missedCount, headline,
  patientId, name, sex, birthDate, phone, linkedPatientUserId`;

const present = row => ({
  id: row.id,
  since: row.since,
  title: row.title,
  missedCount: row.missedCount,
  headline: row.headline,
  patient: {
    id: row.patientId,
    name: row.name,
    sex: row.sex,
    birthDate: row.birthDate,
    phone: row.phone,
    linkedPatientUserId: row.linkedPatientUserId,
  },
});

export async function countWorklist(scope) {
  await markOverdue(scope);
  return currentCounts(scope);
}

/** Longest waiting first, except that new patients lead those with nothing scheduled. */
export async function listWorklist(scope, { list, ...page }) {
  await (list === 'dueSoon' || list === 'unscheduled' ? countWorklist(scope) : markOverdue(scope));
  return scope.worklistRows.page(
    {
      columns: COLUMNS,
      join: 'CROSS JOIN patients ON patients.id = worklist_rows.patientId',
      match: { list },
      orderBy: ['worklist_rows.since', 'worklist_rows.id'],
      descending: list === 'unscheduled',
      present,
    },
    page,
  );
}
