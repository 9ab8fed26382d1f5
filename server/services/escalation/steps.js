// A concern's escalation as members read it.
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import { ESCALATION_STEPS } from '../../../rules/duty.js';
import { getRoster } from '../duty/roster.js';

// A step takes the first of these states that any of its recipients has.
const STATES = ['unconfigured', 'retrying', 'sending', 'failed', 'sent', 'dropped', 'no_device'];

function presentStep({ stepId, stage, madeAt, recipients }, outgoing, { escalatingSince }) {
  // The outbox drops a retry only when its time comes.
  const isOver = !escalatingSince || escalatingSince > madeAt;
  const stateOf = matches => {
    const state = outgoing.find(matches)?.state ?? null;
    return isOver && state === 'retrying' ? 'dropped' : state;
  };
  const told = (recipients ?? []).map(({ id, displayName, hasDevice }) => ({
    id,
    displayName,
    state: stateOf(({ userId }) => userId === id) ?? (hasDevice ? 'sent' : 'no_device'),
  }));
  const states = map(told, 'state');
  return {
    id: stepId,
    kind: ESCALATION_STEPS[stage],
    at: madeAt,
    state: STATES.find(state => states.includes(state)) ?? (recipients ? 'nobody' : 'repeat'),
    recipients: told,
    gatewayState: stateOf(({ channel }) => channel === 'gateway'),
  };
}

async function listSteps(scope, concern) {
  const steps = await scope.escalationSteps.findAll(
    { concernId: concern.id },
    { orderBy: ['madeAt', 'stage'] },
  );
  if (steps.length === 0) return [];
  const outgoing = groupBy(
    await scope.outgoingAlerts.findAll(
      { patientId: concern.patientId, stepId: map(steps, 'stepId') },
      { columns: 'stepId, channel, userId, state' },
    ),
    'stepId',
  );
  return steps.map(step => presentStep(step, outgoing[step.stepId] ?? [], concern));
}

/** `dueAt` is null while escalation is off. A step for another concern may cover this one sooner. */
async function nextStepOf(scope, { escalatingSince, escalationStage, escalatedAt }) {
  const kind = escalatingSince && ESCALATION_STEPS[escalationStage + 1];
  if (!kind) return null;
  const { isEscalationOn, escalationMinutes } = await getRoster(scope);
  const hasMailServer = Boolean(scope.runtime.settings.smtpUrl);
  if (!isEscalationOn) return { kind, dueAt: null, hasMailServer };
  const dueAt = new Date(Date.parse(escalatedAt ?? escalatingSince) + escalationMinutes * 60000);
  return { kind, dueAt: dueAt.toISOString(), hasMailServer };
}

export const escalationOf = async (scope, concern) => ({
  steps: await listSteps(scope, concern),
  nextStep: await nextStepOf(scope, concern),
});
