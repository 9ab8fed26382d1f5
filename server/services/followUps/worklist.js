// The studio's worklist as members read it.
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { markOverdue } from './series.js';
import { currentCounts } from './worklistRows.js';

export async function countWorklist(scope) {
  await markOverdue(scope);
  return currentCounts(scope);
}

/** Longest waiting first, except that new patients lead those with nothing scheduled. */
export async function listWorklist(scope, { list, ...page }) {
  await (list === 'dueSoon' || list === 'unscheduled' ? countWorklist(scope) : markOverdue(scope));
  return scope.worklistRows.page(
    {
      columns: `worklist_rows.id, since, title, missedCount, headline, ${PATIENT_CARD_COLUMNS}`,
      join: 'JOIN patients ON patients.id = worklist_rows.patientId',
      match: { list },
      orderBy: ['worklist_rows.since', 'worklist_rows.id'],
      descending: list === 'unscheduled',
      present: withPatientCard,
    },
    page,
  );
}
