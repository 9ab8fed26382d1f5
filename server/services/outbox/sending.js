// Sends stored alerts. A short write takes each for this server, the sending happens outside any
// write, and another write notes how it went.
import { logFailure } from '../../config/logger.js';
import { CHANNELS } from './channels.js';
import { findRecipients } from './recipients.js';

export const RETRY_MINUTES = [0.5, 1, 2, 4, 8, 15, 30];

// Longer than any channel's timeout. After it, the server that took the alert must have died.
const LEASE_MINUTES = 1;

const ATTEMPTS_AT_ONCE = 16;

const inMinutes = (scope, minutes) =>
  new Date(scope.runtime.clock() + minutes * 60000).toISOString();

const groupOf = ({ studioId }, channel) => `${studioId} ${channel}`;

function sendSoon({ runtime, studio }) {
  runtime.deferred.schedule(`outbox ${studio.id}`, 0, () =>
    sendDueAlerts(runtime.openScope({ studio })),
  );
}

/** Stores alerts with the current write, and starts sending them after its commit. */
export async function enqueue(scope, alerts) {
  await scope.outgoingAlerts.createMany(alerts.map(alert => ({ ...alert, dueAt: scope.now() })));
  scope.afterCommit(() => sendSoon(scope));
}

/** Without `dueAt` the alert is settled. Nothing changes if another server has taken it since. */
async function setState(scope, { id, attempts, stepId, patientId }, state, dueAt = null) {
  if (stepId || dueAt) await scope.outgoingAlerts.update({ id, attempts }, { state, dueAt });
  else await scope.outgoingAlerts.destroy({ id });
  if (stepId) scope.changed(['concerns'], patientId);
}

/** The oldest concern of a step that has been waiting for someone ever since. */
async function waitingConcernOf(scope, { stepId, patientId }) {
  const concern = await scope.concerns.findOne(
    { patientId, isOpen: true },
    {
      columns: 'concerns.id',
      join: 'JOIN escalation_steps ON concernId = concerns.id AND stepId = :stepId',
      where: ['escalatingSince <= madeAt'],
      params: { stepId },
      orderBy: ['raisedAt', 'concerns.id'],
    },
  );
  return concern?.id;
}

/** Null if there is no longer a reason to send it, or anyone to send it to. */
async function compose(scope, alert) {
  const { stepId, userId, content, channel } = alert;
  const concernId = stepId && (await waitingConcernOf(scope, alert));
  const members = (await findRecipients(scope, content?.userIds ?? [userId])).filter(
    ({ away }) => !(stepId && away),
  );
  if ((stepId && !concernId) || members.length === 0) return null;
  return CHANNELS[channel].compose(scope, alert, { members, concernId });
}

/** Gives the alert with its `message`, or settles it. */
async function take(scope, alert) {
  if (!scope.runtime.settings[CHANNELS[alert.channel].setting]) {
    return setState(scope, alert, 'unconfigured');
  }
  const message = await compose(scope, alert);
  if (!message) return setState(scope, alert, 'dropped');
  const lease = { attempts: alert.attempts + 1, dueAt: inMinutes(scope, LEASE_MINUTES) };
  return { ...(await scope.outgoingAlerts.save(alert, lease)), message };
}

/** As many as there is room for. Those of urgent concerns go first. */
async function findDue(scope) {
  const due = [];
  for (const channel of Object.keys(CHANNELS)) {
    const underWay = scope.runtime.attempts.idsIn(groupOf(scope, channel));
    if (underWay.length >= ATTEMPTS_AT_ONCE) continue;
    const query = {
      where: ['dueAt <= :now', underWay.length > 0 && 'id NOT IN (:underWay)'],
      params: { now: scope.now(), underWay },
      orderBy: ['stepId IS NULL', 'dueAt'],
      limit: ATTEMPTS_AT_ONCE - underWay.length,
    };
    due.push(...(await scope.outgoingAlerts.findAll({ channel }, query)));
  }
  return due;
}

async function attempt(scope, alert, signal) {
  try {
    await CHANNELS[alert.channel].send(scope.runtime, alert.message, signal);
  } catch (error) {
    logFailure(`sending an alert by ${alert.channel}`, error);
    const minutes = RETRY_MINUTES[alert.attempts - 1];
    return scope.write(() =>
      minutes
        ? setState(scope, alert, 'retrying', inMinutes(scope, minutes))
        : setState(scope, alert, 'failed'),
    );
  }
  return scope.write(() => setState(scope, alert, 'sent'));
}

function startAttempt({ runtime, studio }, alert) {
  const scope = runtime.openScope({ studio });
  const { id, channel } = alert;
  const terms = { id, group: groupOf(scope, channel), timeoutMs: CHANNELS[channel].timeoutMs };
  runtime.attempts
    .start(terms, signal =>
      attempt(scope, alert, signal).catch(error => logFailure('noting how an alert went', error)),
    )
    .then(() => sendSoon(scope));
}

/** Resolves once the attempts have started. */
export async function sendDueAlerts(scope) {
  if ((await findDue(scope)).length === 0) return;
  const taken = await scope.write(async () => {
    const outcomes = [];
    for (const alert of await findDue(scope)) outcomes.push(await take(scope, alert));
    return outcomes;
  });
  taken.filter(Boolean).forEach(alert => startAttempt(scope, alert));
  // Those that were settled unsent have left room for more.
  if (!taken.every(Boolean)) sendSoon(scope);
}
