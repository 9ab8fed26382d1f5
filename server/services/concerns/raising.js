// Raises a concern, and alerts the team unless it repeats one that they have been told of.
import { priorityOf, repeatKeyOf } from '../../../rules/concerns.js';
import { alertToUrgent, recordRepeat } from '../escalation/escalating.js';
import { alertMembers } from '../notifications.js';
import { findConcerns } from './reading.js';

// After this long, the same urgent thing again is news, even if the first is still open.
const URGENT_REPEAT_MS = 30 * 60000;

async function isRepeat(scope, concern) {
  const { patientId, source, level } = concern;
  const earlier = await findConcerns(scope, {
    patientId,
    isOpen: true,
    source,
    priority: priorityOf(level),
  });
  const key = repeatKeyOf(concern);
  const isFresh = ({ escalatingSince }) =>
    scope.runtime.clock() - Date.parse(escalatingSince) < URGENT_REPEAT_MS;
  return earlier.some(one => repeatKeyOf(one) === key && (level !== 'urgent' || isFresh(one)));
}

/** An urgent concern waits, from now, for someone to take it. */
export const escalatingFromNow = (scope, level) => ({
  escalatingSince: level === 'urgent' ? scope.now() : null,
  escalationStage: 0,
  escalatedAt: null,
});

/**
 * `concern` is {patientId, level, source, sourceId, detail}. `alert` is {topics, ids}, where the ids
 * tell the app what to open; by default, the concern. Resolves with whether the team was alerted.
 */
export async function raiseConcern(scope, concern, { topics, ids }) {
  const isNews = !(await isRepeat(scope, concern));
  const raised = await scope.concerns.create({
    ...concern,
    priority: priorityOf(concern.level),
    raisedAt: scope.now(),
    ...escalatingFromNow(scope, concern.level),
  });
  const alertIds = ids ?? { patientId: raised.patientId, concernId: raised.id };
  if (concern.level === 'urgent') {
    await (isNews ? alertToUrgent(scope, raised, topics, alertIds) : recordRepeat(scope, raised));
  } else if (isNews) alertMembers(scope, topics, alertIds);
  return isNews;
}
