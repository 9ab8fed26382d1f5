// How an assignment stops being pending. The first such moment, and no other, creates its
// successor, which is why each one gets exactly one.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { successorDates } from '../../../rules/followUps/dueDates.js';
import { OPEN_STATES } from '../../../rules/followUps/rescheduling.js';
import { newIdColumn } from '../ids.js';
import { givingWay } from '../slices.js';
import { idsOf, PATIENTS_PER_WRITE } from './bulk.js';
import { studioDates } from './studioDates.js';
import { refreshSeries, refreshWorklist } from './worklistRows.js';

export const needsSuccessor = ({ wasMissed, recurrenceDays }) => recurrenceDays && !wasMissed;

/** For assignments that are about to leave the state they were read in. */
export async function createSuccessors(scope, assignments) {
  const alike = groupBy(
    assignments.filter(needsSuccessor),
    ({ dueDate, recurrenceDays, endsOn }) => [dueDate, recurrenceDays, endsOn],
  );
  for (const group of Object.values(alike)) {
    const dates = successorDates(group[0]);
    if (!dates) continue;
    await scope.assignments.change(
      `INSERT INTO assignments (id, patientId, templateId, templateVersion, seriesId, scheduleId,
        ordinal, dueDate, opensOn, recurrenceDays, endsOn,
        studioId, createdAt, state, wasMissed, isChased, noticeStage, revision, needsReview)
      SELECT ${newIdColumn()}, patientId, templateId,
        (SELECT version FROM templates WHERE templates.id = templateId), seriesId, scheduleId,
        ordinal + 1, :dueDate, :opensOn, recurrenceDays, endsOn,
        :studioId, :now, 'pending', 0, 0, 0, 0, 0
      FROM assignments WHERE id IN (:ids)`,
      { ...dates, ids: idsOf(group), now: scope.now() },
    );
  }
}

/** Those of these forms that are still pending and due by `date`: another reader may have been quicker. */
const markMissed = (scope, ids, date) =>
  scope.write(async () => {
    const columns = 'id, patientId, seriesId, state, dueDate, recurrenceDays, endsOn, wasMissed';
    const missed = (await scope.assignments.findAll({ id: ids }, { columns })).filter(
      ({ state, dueDate }) => state === 'pending' && dueDate <= date,
    );
    if (missed.length === 0) return;
    await scope.assignments.update(
      { id: idsOf(missed) },
      { state: 'overdue', wasMissed: true, isChased: true },
    );
    await createSuccessors(scope, missed);
    await refreshSeries(scope, missed, ['overdue', 'dueSoon']);
  });

/**
 * Runs each minute and before every read, so that nothing shows as pending too long, even
 * straight after downtime. It repeats because a successor may itself be overdue by then.
 */
export async function markOverdue(scope) {
  const date = studioDates(scope).lastMissed;
  const due = await scope.assignments.findAll(
    { state: 'pending' },
    { columns: 'id', where: ['dueDate <= :date'], params: { date } },
  );
  if (due.length === 0) return;
  for (const ids of chunk(idsOf(due), PATIENTS_PER_WRITE)) {
    await givingWay(scope, () => markMissed(scope, ids, date));
  }
  await markOverdue(scope);
}

/** SQL: `stopChasing` would change something. */
export const ENDS_CHASE = `EXISTS (SELECT 1 FROM assignments missed
  WHERE missed.seriesId = assignments.seriesId AND missed.state = 'overdue'
    AND missed.isChased = 1 AND missed.ordinal <= assignments.ordinal)`;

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
