// What the operator can do for a studio whose owner has left or cannot sign in.
import { Refusal } from '../../../rules/errors/index.js';

export const listStudios = scope =>
  scope.unscoped.studios.select({
    columns: `studios.id, studios.name, users.email AS owner,
      (SELECT COUNT(*) FROM users members WHERE members.studioId = studios.id) AS members`,
    join: 'JOIN users ON users.id = studios.ownerId',
    orderBy: ['studios.createdAt', 'studios.id'],
  });

/** Someone who is in no studio joins this one. The former owner stays as a member. */
export function nameOwner(scope, userId) {
  return scope.write(async () => {
    const user = await scope.unscoped.users.get(userId);
    if (user.studioId && user.studioId !== scope.studioId) throw new Refusal('already_in_studio');
    await scope.unscoped.users.save(user, { studioId: scope.studioId });
    await scope.unscoped.studios.update({ id: scope.studioId }, { ownerId: user.id });
    scope.changed(['studio']);
  });
}
