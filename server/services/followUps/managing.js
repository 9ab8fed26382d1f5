// What members do with open assignments, singly or in bulk. In a selection, those that an action
// cannot apply to are left as they are; if that is all of them, the action is refused.
import map from 'lodash/map.js';
import { Refusal } from '../../../rules/errors/index.js';
import { isOpen, OPEN_STATES, reschedule } from '../../../rules/followUps/rescheduling.js';
import { patientIdsOf } from '../common/perPatient.js';
import { getAssignment } from './assignments.js';
import { inSlices } from '../common/slices.js';
import { addToBacklog } from './backlog.js';
import { authorOf, logAttempts, logEvents } from './events.js';
import { closePlanToNewcomers, getPlan } from './plans.js';
import { findOffered, remind, STAGES } from './reminders.js';
import { cancelledAs, createSuccessors, stopChasing } from './series.js';
import { stopForms } from './stopping.js';
import { getTemplate } from './templates.js';

const SELECTED_PER_SLICE = 50;

/** `change` gets a slice of the selection, and resolves with how many of them it changed. */
async function changeSelection(scope, ids, change, refusal = () => new Refusal('no_longer_open')) {
  await scope.assignments.requireAll(ids, 'ids');
  let changedCount = 0;
  const changeSlice = async id => {
    const selected = await scope.assignments.findAll({ id }, { orderBy: ['dueDate', 'id'] });
    changedCount += await change(selected);
  };
  await inSlices(ids, changeSlice, SELECTED_PER_SLICE);
  if (changedCount === 0) throw refusal();
  return { changedCount, unchangedCount: ids.length - changedCount };
}

export const skipAssignments = (scope, { ids }) =>
  changeSelection(scope, ids, async selected => {
    const open = selected.filter(isOpen);
    await createSuccessors(scope, open);
    for (const missed of open.filter(({ isChased }) => isChased)) await stopChasing(scope, missed);
    await scope.assignments.update({ id: map(open, 'id') }, cancelledAs('skipped'));
    await logEvents(scope, open, 'skipped');
    return open.length;
  });

/** Stopping a plan's step stops the whole plan for that patient. */
export const stopSeries = (scope, { ids }) =>
  changeSelection(scope, ids, async selected => {
    const open = await scope.assignments.findAll({
      patientId: patientIdsOf(selected),
      scheduleId: selected.map(({ scheduleId }) => scheduleId),
      state: OPEN_STATES,
    });
    await stopForms(scope, open);
    return selected.filter(one => open.some(other => other.scheduleId === one.scheduleId)).length;
  });

async function stopForEveryone(scope, match) {
  const patientIds = await scope.assignments.distinct('patientId', {
    ...match,
    state: OPEN_STATES,
  });
  await addToBacklog(scope, 'stopOpenForms', patientIds, { match, author: authorOf(scope) });
  return { patientCount: patientIds.length };
}

/** Plans that use the form go on. */
export async function stopTemplate(scope, templateId) {
  await getTemplate(scope, templateId);
  await scope.enrolmentRules.destroy({ templateId });
  scope.changed(['templates']);
  return stopForEveryone(scope, { templateId, planId: null });
}

export async function stopPlan(scope, planId) {
  await getPlan(scope, planId);
  await closePlanToNewcomers(scope, planId);
  return stopForEveryone(scope, { planId });
}

async function saveMove(scope, { id, dueDate, opensOn, noticeStage }) {
  // The new date gets reminders of its own.
  const reached = opensOn > scope.today() ? STAGES.unannounced : STAGES.announced;
  await scope.assignments.update(
    { id },
    { state: 'pending', dueDate, opensOn, noticeStage: Math.min(noticeStage, reached) },
  );
}

export function rescheduleAssignments(scope, { ids, dueDate }) {
  let refusal = new Refusal('no_longer_open');

  async function move({ id, patientId, scheduleId }) {
    const schedule = await scope.assignments.findAll({ patientId, scheduleId });
    const target = schedule.find(other => other.id === id);
    const { moved, neighbourDate } = reschedule(target, schedule, dueDate);
    if (!moved) {
      refusal = new Refusal('reschedule_out_of_order', { field: 'dueDate', neighbourDate });
      return 0;
    }
    if (target.isChased) await stopChasing(scope, target);
    for (const assignment of moved) await saveMove(scope, assignment);
    await logEvents(scope, moved, 'rescheduled', one => ({
      detail: { from: schedule.find(other => other.id === one.id).dueDate, to: one.dueDate },
    }));
    return 1;
  }

  async function moveAll(selected) {
    if (dueDate < scope.today()) throw new Refusal('due_date_past', { field: 'dueDate' });
    let count = 0;
    for (const assignment of selected.filter(isOpen)) count += await move(assignment);
    return count;
  }

  return changeSelection(scope, ids, moveAll, () => refusal);
}

/** The reminder is for whichever form of the series the patient's app is offering. */
export const remindPatients = (scope, { ids }) =>
  changeSelection(
    scope,
    ids,
    async selected => {
      const open = selected.filter(isOpen);
      const offered = await findOffered(scope, {
        patientId: patientIdsOf(open),
        seriesId: open.map(({ seriesId }) => seriesId),
        state: OPEN_STATES,
      });
      const reached = open.filter(one => offered.some(other => other.seriesId === one.seriesId));
      await remind(scope, offered);
      await logAttempts(scope, reached, 'reminded');
      return reached.length;
    },
    () => new Refusal('nothing_to_remind'),
  );

export async function logCall(scope, id) {
  const assignment = await scope.assignments.get(id);
  if (isOpen(assignment)) await logAttempts(scope, [assignment], 'called');
  else await logEvents(scope, [assignment], 'called');
  return getAssignment(scope, id);
}
