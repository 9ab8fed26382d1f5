// Sending a form, or starting a plan, for an audience.
import map from 'lodash/map.js';
import union from 'lodash/union.js';
import { daysBetween } from '../../../rules/calendar.js';
import { Refusal } from '../../../rules/errors/index.js';
import { patientIdsOf } from '../common/perPatient.js';
import { addToBacklog, patientsInBacklog } from './backlog.js';
import { followAudience } from './enrolment.js';
import { getPlan } from './plans.js';
import { resolveRecipients } from './recipients.js';
import { dismissStartDates, startPlanSteps } from './scheduling.js';

async function pickRecipients(scope, input) {
  const patients = await resolveRecipients(scope, input);
  // A tag can be followed before anyone has it.
  if (patients.length === 0 && !input.follows) {
    throw new Refusal('empty_audience', { field: 'audience' });
  }
  const recipientIds = map(
    patients.filter(({ isSkipped }) => !isSkipped),
    'id',
  );
  return {
    audienceIds: map(patients, 'id'),
    recipientIds,
    skippedCount: patients.length - recipientIds.length,
  };
}

export async function sendFollowUp(scope, input) {
  const { audience, templateId, dueDate, recurrenceDays, endsOn } = input;
  const { audienceIds, recipientIds, skippedCount } = await pickRecipients(scope, input);
  const daysToAnswer = daysBetween(scope.today(), dueDate);
  if (daysToAnswer < 0) throw new Refusal('due_date_past', { field: 'dueDate' });
  // Everyone gets this version, even if the form is edited before the last slice.
  const { version: templateVersion } = await scope.templates.get(templateId);
  const series = { templateId, templateVersion, dueDate, recurrenceDays, endsOn };
  await addToBacklog(scope, 'startSeries', recipientIds, series);
  if (input.follows) {
    const rule = { audience, templateId, recurrenceDays, endsOn, daysToAnswer };
    await followAudience(scope, rule, audienceIds);
  }
  return { createdCount: recipientIds.length, ...(skippedCount > 0 && { skippedCount }) };
}

export async function startPlan(scope, input) {
  const { audience, planId, startDates } = input;
  const { audienceIds, recipientIds, skippedCount } = await pickRecipients(scope, input);
  const datedIds = new Set(patientIdsOf(startDates));
  await scope.patients.requireAll([...datedIds], 'startDates');
  if (audienceIds.filter(id => datedIds.has(id)).length < datedIds.size) {
    throw new Refusal('start_date_outside_audience', { field: 'startDates' });
  }
  const recipients = new Set(recipientIds);
  const starts = startDates.filter(({ patientId }) => recipients.has(patientId));
  const undatedIds = recipientIds.filter(id => !datedIds.has(id));
  const steps = await startPlanSteps(scope, await getPlan(scope, planId), starts);
  const rule = input.follows && (await followAudience(scope, { audience, planId }, audienceIds));
  await addToBacklog(scope, 'awaitStartDates', undatedIds, { planId, ruleId: rule?.id });
  return { ...steps, startedCount: starts.length, awaitingCount: undatedIds.length, skippedCount };
}

/** Straight after `startPlan`: those who were given forms, and those who are to wait for a date. */
export async function patientsStartingPlan(scope, { planId, startDates }, startedAt) {
  const dated = await scope.assignments.distinct(
    'patientId',
    { patientId: patientIdsOf(startDates), planId },
    { where: ['createdAt >= :startedAt'], params: { startedAt } },
  );
  return union(dated, await patientsInBacklog(scope));
}

export async function giveStartDate(scope, id, { startDate }) {
  const { patientId, planId } = await scope.awaitedDates.get(id);
  return startPlanSteps(scope, await getPlan(scope, planId), [{ patientId, startDate }]);
}

/** The plan is not for this patient after all. */
export async function dismissStartDate(scope, id) {
  const { patientId, planId } = await scope.awaitedDates.get(id);
  await dismissStartDates(scope, [patientId], { planId });
}
