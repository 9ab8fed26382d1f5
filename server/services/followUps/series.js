// How an assignment stops being pending. The first such moment, and no other, creates its
// successor, which is why each one gets exactly one.
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { successorDates } from '../../../rules/followUps/dueDates.js';
import { idCounter } from '../common/ids.js';

const INHERITED = ['patientId', 'templateId', 'seriesId', 'scheduleId', 'recurrenceDays', 'endsOn'];

/** For assignments that are about to leave the state they were read in. */
export async function createSuccessors(scope, assignments) {
  const datesAfter = memoize(
    successorDates,
    one => `${one.dueDate} ${one.recurrenceDays} ${one.endsOn}`,
  );
  const continued = assignments.filter(one => !one.wasMissed && datesAfter(one));
  if (continued.length === 0) return;
  const templates = keyBy(
    await scope.templates.findAll({ id: uniq(map(continued, 'templateId')) }),
    'id',
  );
  const nextId = idCounter();
  await scope.assignments.createMany(
    continued.map(previous => ({
      ...pick(previous, INHERITED),
      ...datesAfter(previous),
      id: nextId(),
      templateVersion: templates[previous.templateId].version,
      ordinal: previous.ordinal + 1,
    })),
  );
}

/** A column: the assignment's series has a missed form on the worklist. */
export const HAS_CHASED = `EXISTS (SELECT 1 FROM assignments missed WHERE missed.seriesId = assignments.seriesId
  AND missed.state = 'overdue' AND missed.isChased = 1) AS hasChased`;

/** Dealing with one form settles those missed before it: they stay overdue, but off the worklist. */
export const stopChasing = (scope, { patientId, seriesId, ordinal }) =>
  scope.assignments.update(
    { patientId, seriesId, state: 'overdue', isChased: true },
    { isChased: false },
    { where: ['ordinal <= :ordinal'], params: { ordinal } },
  );

export const cancelledAs = endedAs => ({ state: 'cancelled', endedAs, isChased: false });
