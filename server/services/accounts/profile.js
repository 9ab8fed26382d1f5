import { NOTIFICATION_TOPICS } from '../../../rules/schemas/accounts.js';

export const roleOf = (userId, ownerId) => (userId === ownerId ? 'owner' : 'member');

export const wantsNotification = (user, topic) => user.notifications[topic] ?? true;

// The calling device's, or else another's.
const PUSH_TOKEN = `(SELECT pushToken FROM sessions WHERE userId = users.id AND pushToken IS NOT NULL
  ORDER BY sessions.id = :sessionId DESC LIMIT 1) AS pushToken`;

export async function getProfile(scope, userId = scope.user.id) {
  const { ownerId, ...user } = await scope.unscoped.users.get(userId, {
    columns: `users.*, studios.ownerId, ${PUSH_TOKEN}`,
    params: { sessionId: scope.sessionId },
    join: 'LEFT JOIN studios ON studios.id = users.studioId',
  });
  return {
    ...user,
    role: roleOf(user.id, ownerId),
    notifications: Object.fromEntries(
      NOTIFICATION_TOPICS.map(topic => [topic, wantsNotification(user, topic)]),
    ),
  };
}

export async function updateProfile(scope, { pushToken, ...changes }) {
  const user = await scope.unscoped.users.get(scope.user.id);
  await scope.unscoped.users.save(user, {
    ...changes,
    notifications: { ...user.notifications, ...changes.notifications },
  });
  await scope.unscoped.sessions.update({ id: scope.sessionId }, { pushToken });
  if (scope.studioId && (changes.displayName || changes.title)) {
    scope.changed(['studio', 'conversations']);
  }
  return getProfile(scope);
}
