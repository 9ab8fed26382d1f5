// Push notifications to members, over their sockets and to the clinic's gateway. They never say
// more than "New consultation".
import map from 'lodash/map.js';
import { wantsNotification } from './accounts/profile.js';
import { findRecipients, NOTIFICATION_TEXT } from './outbox/recipients.js';
import { enqueue } from './outbox/sending.js';

/** The gateway that needs no vendor: it reaches apps that are running, over their own socket. */
export const createLocalPushGateway = realtime => ({
  send: (devices, notification) =>
    realtime.emit({ userIds: devices.map(({ userId }) => userId) }, 'push', notification),
});

export const wantsAnyOf = (member, topics) =>
  [topics].flat().some(topic => wantsNotification(member, topic));

function pushToSockets({ runtime }, members, alert) {
  const devices = members.flatMap(({ id: userId, pushTokens }) =>
    pushTokens.map(pushToken => ({ userId, pushToken })),
  );
  return (
    devices.length > 0 && runtime.pushGateway.send(devices, { text: NOTIFICATION_TEXT, ...alert })
  );
}

const goesToGateway = ({ runtime }, members) => runtime.settings.pushUrl && members.length > 0;

const forGateway = (members, ids, step) => ({
  channel: 'gateway',
  patientId: ids.patientId,
  content: { userIds: map(members, 'id'), ids },
  ...step,
});

/** Pushes a step of escalation, {stepId, patientId}, whose POST is stored with the current write. */
export async function pushStep(scope, step, members, ids) {
  scope.afterCommit(() => pushToSockets(scope, members, { data: ids, isUrgent: true }));
  if (goesToGateway(scope, members)) await enqueue(scope, [forGateway(members, ids, step)]);
}

/**
 * After the commit, alerts the members who have a topic of `topics` on, except the one who caused it.
 * `ids` are opaque and tell the app which screen a tap opens. `userIds` narrows who is told; without
 * it, those who are away are left out.
 */
export function alertMembers(scope, topics, ids, userIds) {
  scope.afterCommit(async () => {
    const later = scope.runtime.openScope({ studio: scope.studio });
    const members = (await findRecipients(later, userIds)).filter(
      member =>
        member.id !== scope.callerId && (userIds || !member.away) && wantsAnyOf(member, topics),
    );
    await Promise.all([
      pushToSockets(later, members, { data: ids }),
      goesToGateway(later, members) &&
        later.write(() => enqueue(later, [forGateway(members, ids)])),
    ]);
  });
}
