// How an assignment stops being pending. The first such moment, and no other, creates its
// successor, which is why each one gets exactly one.
import groupBy from 'lodash/groupBy.js';
import { successorDates } from '../../../rules/followUps/dueDates.js';
import { OPEN_STATES } from '../../../rules/followUps/rescheduling.js';
import { SLICE } from '../slices.js';
import { idsOf, newIdColumn, patientIdsOf } from './bulk.js';
import { studioDates } from './studioDates.js';
import { refreshWorklist } from './worklistRows.js';

// Followed by a SELECT of the columns up to `endsOn`, and then of UNTOUCHED.
export const INSERT_ASSIGNMENTS = `INSERT INTO assignments (id, patientId, templateId,
  templateVersion, seriesId, scheduleId, ordinal, dueDate, opensOn, recurrenceDays, endsOn,
  studioId, createdAt, state, wasMissed, isChased, noticeStage, revision, needsReview)`;
export const UNTOUCHED = `:studioId, :now, 'pending', 0, 0, 0, 0, 0`;

/** For assignments that are about to leave the state they were read in. */
export async function createSuccessors(scope, assignments) {
  const alike = groupBy(
    assignments.filter(({ wasMissed, recurrenceDays }) => recurrenceDays && !wasMissed),
    ({ dueDate, recurrenceDays, endsOn }) => [dueDate, recurrenceDays, endsOn],
  );
  for (const group of Object.values(alike)) {
    const dates = successorDates(group[0]);
    if (!dates) continue;
    await scope.execute(
      `${INSERT_ASSIGNMENTS} SELECT ${newIdColumn()}, a.patientId, a.templateId, templates.version,
        a.seriesId, a.scheduleId, a.ordinal + 1, :dueDate, :opensOn, a.recurrenceDays, a.endsOn,
        ${UNTOUCHED}
      FROM assignments a CROSS JOIN templates ON templates.id = a.templateId WHERE a.id IN (:ids)`,
      { ...dates, ids: idsOf(group), now: scope.now() },
    );
  }
}

/**
 * Runs each minute and before every read, so that nothing shows as pending too long, even
 * straight after downtime. It repeats because a successor may itself be overdue by then.
 */
export async function markOverdue(scope) {
  const params = { date: studioDates(scope).lastMissed };
  const findMissed = (columns, limit) =>
    scope.assignments.findAll(
      { state: 'pending' },
      { columns, where: ['dueDate <= :date'], params, limit },
    );
  while ((await findMissed('id', 1)).length > 0) {
    await scope.write(async () => {
      const missed = await findMissed(
        'id, patientId, dueDate, recurrenceDays, endsOn, wasMissed',
        SLICE,
      );
      await scope.assignments.update(
        { id: idsOf(missed) },
        { state: 'overdue', wasMissed: true, isChased: true },
      );
      await createSuccessors(scope, missed);
      await refreshWorklist(scope, patientIdsOf(missed), ['overdue', 'dueSoon']);
    });
  }
}

/** Dealing with one form settles those missed before it: they stay overdue, but off the worklist. */
export const stopChasing = (scope, { patientId, seriesId, ordinal }) =>
  scope.assignments.update(
    { patientId, seriesId },
    { isChased: false },
    { where: ['isChased = 1 AND ordinal <= :ordinal'], params: { ordinal } },
  );

export const cancelledAs = endedAs => ({ state: 'cancelled', endedAs, isChased: false });

/** For a patient who has just been archived. */
export async function cancelOpenAssignments(scope, patientId) {
  await scope.assignments.update({ patientId, state: OPEN_STATES }, cancelledAs('archived'));
  await scope.awaitedDates.destroy({ patientId });
  await scope.enrolments.destroy({ patientId });
  await refreshWorklist(scope, [patientId]);
}
