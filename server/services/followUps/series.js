// How an assignment stops being pending. That moment, and no other, creates its successor,
// which is why each one gets exactly one.
import { addDays } from '../../../rules/calendar.js';
import { successorDates } from '../../../rules/followUps/dueDates.js';

const SWEEP_SLICE = 500;

export async function createSuccessors(scope, assignments) {
  const recurring = assignments.filter(successorDates);
  if (recurring.length === 0) return;
  const templates = await scope.templates.findAll({
    id: [...new Set(recurring.map(({ templateId }) => templateId))],
  });
  await scope.assignments.createMany(
    recurring.map(({ patientId, templateId, seriesId, recurrenceDays, dueDate }) => ({
      patientId,
      templateId,
      seriesId,
      recurrenceDays,
      templateVersion: templates.find(({ id }) => id === templateId).version,
      ...successorDates({ dueDate, recurrenceDays }),
    })),
  );
}

/** A due date is missed from 23:59:00, studio time. */
const lastMissedDate = scope => addDays(scope.localTime().plus({ minutes: 1 }).toISODate(), -1);

/**
 * Runs each minute and before every read, so that nothing shows as pending too long, even
 * straight after downtime. It repeats because a successor may itself be overdue by then.
 */
export async function markOverdue(scope) {
  const findMissed = limit =>
    scope.assignments.findAll(
      { state: 'pending' },
      { where: ['dueDate <= :date'], params: { date: lastMissedDate(scope) }, limit },
    );
  while ((await findMissed(1)).length > 0) {
    await scope.write(async () => {
      const missed = await findMissed(SWEEP_SLICE);
      await scope.assignments.update({ id: missed.map(({ id }) => id) }, { state: 'overdue' });
      await createSuccessors(scope, missed);
      scope.changed(['assignments']);
    });
  }
}

export async function cancelOpenAssignments(scope, patientId) {
  await scope.assignments.update(
    { patientId, state: ['pending', 'overdue'] },
    { state: 'cancelled' },
  );
  scope.changed(['assignments'], patientId);
}
