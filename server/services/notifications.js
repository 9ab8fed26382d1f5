// Push notifications to members. They never say more than "New consultation".
import uniqBy from 'lodash/uniqBy.js';
import { wantsNotification } from './accounts/profile.js';

const NOTIFICATION_TEXT = { en: 'New consultation', zh: '新咨询' };

const PER_DEVICE = {
  columns: 'users.id, pushToken, notifications',
  join: 'JOIN sessions ON sessions.userId = users.id AND pushToken IS NOT NULL',
};

/** The gateway that needs no vendor: it reaches apps that are running, over their own socket. */
export const createLocalPushGateway = realtime => ({
  send: (devices, notification) =>
    realtime.emit({ userIds: devices.map(({ userId }) => userId) }, 'push', notification),
});

/**
 * After the commit, alerts the members who have a topic of `topics` on, except the one who caused it.
 * `ids` are opaque and tell the app which screen a tap opens. `userIds` narrows who is told.
 */
export function alertMembers(scope, topics, ids, userIds) {
  scope.afterCommit(async () => {
    const members = await scope.runtime
      .openScope({ studio: scope.studio })
      .members.findAll(userIds ? { id: userIds } : {}, PER_DEVICE);
    const devices = members
      .filter(
        member =>
          member.id !== scope.callerId &&
          [topics].flat().some(topic => wantsNotification(member, topic)),
      )
      .map(({ id, pushToken }) => ({ userId: id, pushToken }));
    if (devices.length > 0) {
      // A device that signed in twice has two sessions. DISTINCT would cost MySQL a table on disk.
      const distinct = uniqBy(devices, ({ userId, pushToken }) => userId + pushToken);
      await scope.runtime.pushGateway.send(distinct, { text: NOTIFICATION_TEXT, data: ids });
    }
  });
}
