import { NOTIFICATION_TOPICS } from '../../../rules/schemas/accounts.js';

export const roleOf = (userId, ownerId) => (userId === ownerId ? 'owner' : 'member');

export const wantsNotification = (user, topic) => user.notifications[topic] ?? true;

export async function getProfile(scope, userId = scope.user.id) {
  const { ownerId, ...user } = await scope.users.get(userId, {
    columns: 'users.*, studios.ownerId',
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

export const updateProfile = (scope, changes) =>
  scope.write(async () => {
    const user = await scope.users.get(scope.user.id);
    await scope.users.save(user, {
      ...changes,
      notifications: { ...user.notifications, ...changes.notifications },
    });
    if (scope.studioId && (changes.displayName || changes.title)) {
      scope.changed(['studio', 'conversations']);
    }
    return getProfile(scope);
  });
