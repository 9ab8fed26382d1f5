// The steps by which an urgent concern reaches a person: an alert, a mail to the member on duty,
// and a mail to everyone.
import { randomUUID } from 'node:crypto';
import map from 'lodash/map.js';
import { ESCALATION_STEPS } from '../../../rules/duty.js';
import { inSlices } from '../common/slices.js';
import { getDuty, getRoster } from '../duty/roster.js';
import { pushStep, wantsAnyOf } from '../notifications.js';
import { findRecipients } from '../outbox/recipients.js';
import { enqueue } from '../outbox/sending.js';

const LAST_STAGE = ESCALATION_STEPS.length - 1;
const PATIENTS_PER_WRITE = 20;

async function recordStep(scope, concerns, stage, members) {
  const stepId = randomUUID();
  const recipients = members?.map(({ id, displayName, pushTokens }) => ({
    id,
    displayName,
    hasDevice: pushTokens.length > 0,
  }));
  await scope.escalationSteps.createMany(
    concerns.map(({ id }) => ({ concernId: id, stepId, stage, madeAt: scope.now(), recipients })),
  );
  return { stepId, patientId: concerns[0].patientId };
}

async function findTeam(scope) {
  const { onDuty } = await getDuty(scope);
  return (await findRecipients(scope))
    .map(member => ({ ...member, isOnDuty: member.id === onDuty.userId }))
    .filter(({ away, isOnDuty }) => isOnDuty || !away);
}

/** The first step. The member on duty is alerted whatever their switches say. */
export async function alertToUrgent(scope, concern, topics, ids) {
  const members = (await findTeam(scope)).filter(
    member => member.id !== scope.callerId && (member.isOnDuty || wantsAnyOf(member, topics)),
  );
  await pushStep(scope, await recordStep(scope, [concern], 0, members), members, ids);
}

/** The first step of a concern whose like the team has just been alerted to. */
export const recordRepeat = (scope, concern) => recordStep(scope, [concern], 0);

/** Each step waits for the one before it, so that downtime does not send two at once. */
async function findDue(scope, match) {
  const { isEscalationOn, escalationMinutes } = await getRoster(scope);
  if (!isEscalationOn) return [];
  const cutOff = new Date(scope.runtime.clock() - escalationMinutes * 60000).toISOString();
  return scope.concerns.findAll(match, {
    columns: 'patientId, MAX(escalationStage) + 1 AS stage',
    where: [
      'escalatingSince <= :cutOff',
      `escalationStage < ${LAST_STAGE}`,
      'escalatedAt IS NULL OR escalatedAt <= :cutOff',
    ],
    params: { cutOff },
    groupBy: 'patientId',
  });
}

/** A later concern is covered too, but moves on by one stage only, so it gets both of its mails. */
async function makeStep(scope, { patientId, stage }, team) {
  const concerns = await scope.concerns.findAll(
    { patientId, isOpen: true },
    {
      columns: 'id, patientId',
      where: ['escalatingSince IS NOT NULL', 'escalationStage < :stage'],
      params: { stage },
      orderBy: ['raisedAt', 'id'],
    },
  );
  const members = team.filter(({ isOnDuty }) => isOnDuty || stage === LAST_STAGE);
  await scope.concerns.update(
    { id: map(concerns, 'id') },
    { escalatedAt: scope.now() },
    { set: { escalationStage: 'escalationStage + 1' } },
  );
  const step = await recordStep(scope, concerns, stage, members);
  await enqueue(
    scope,
    members.map(({ id }) => ({ ...step, channel: 'mail', userId: id })),
  );
  await pushStep(scope, step, members, { patientId, concernId: concerns[0].id });
}

export async function escalateDue(scope) {
  // Read again under the studio's lock, since another server may have been quicker.
  const escalate = patientId =>
    scope.write(async () => {
      const team = await findTeam(scope);
      for (const due of await findDue(scope, { patientId })) await makeStep(scope, due, team);
    });
  await inSlices(map(await findDue(scope, {}), 'patientId'), escalate, PATIENTS_PER_WRITE);
}
