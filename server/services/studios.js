import isMatch from 'lodash/isMatch.js';
import { Refusal } from '../../rules/errors/index.js';
import { roleOf } from './accounts/profile.js';
import { randomCode } from './accounts/secrets.js';
import { releaseClaimsOf } from './consultations/claims.js';
import { leaveConversations } from './teamChat/conversations.js';

const newInviteCode = () => randomCode(8);

const listMembers = (scope, studioId = scope.studioId) =>
  scope.users.findAll({ studioId }, { orderBy: ['createdAt', 'id'] });

export async function getStudio(scope, studioId = scope.studioId) {
  const studio = await scope.studios.get(studioId);
  const members = await listMembers(scope, studioId);
  const localTime = scope.runtime.openScope({ studio }).localTime();
  return {
    ...studio,
    // Inviting is the owner's job.
    inviteCode: studio.ownerId === scope.user.id ? studio.inviteCode : null,
    memberIds: members.map(({ id }) => id),
    members: members.map(({ id, displayName, title, email }) => ({
      id,
      displayName,
      title,
      email,
      role: roleOf(id, studio.ownerId),
    })),
    // With these the phone shows studio time without trusting its own clock or zone rules.
    serverTime: scope.now(),
    utcOffsetMinutes: localTime.offset,
  };
}

/** Puts the caller into the studio that `findOrCreate` gives. Repeating it changes nothing. */
const enterStudio = (scope, isSameRequest, findOrCreate) =>
  scope.write(async () => {
    const user = await scope.users.get(scope.user.id);
    if (user.studioId) {
      if (!isSameRequest(await scope.studios.get(user.studioId))) {
        throw new Refusal('already_in_studio');
      }
      return getStudio(scope, user.studioId);
    }
    const studio = await findOrCreate();
    await scope.users.save(user, { studioId: studio.id });
    scope.emit({ studioId: studio.id }, 'data:changed', { subjects: ['studio'] });
    return getStudio(scope, studio.id);
  });

export const createStudio = (scope, input) =>
  enterStudio(
    scope,
    current => Boolean(input.id) && isMatch(current, { ...input, ownerId: scope.user.id }),
    () => scope.studios.create({ ...input, ownerId: scope.user.id, inviteCode: newInviteCode() }),
  );

export const joinStudio = (scope, { inviteCode }) =>
  enterStudio(
    scope,
    current => current.inviteCode === inviteCode,
    async () => {
      const studio = await scope.studios.findOne({ inviteCode });
      if (!studio) throw new Refusal('wrong_invite_code', { field: 'inviteCode' });
      return studio;
    },
  );

export const changeTimeZone = (scope, { timeZone }) =>
  scope.write(async () => {
    await scope.studios.update({ id: scope.studioId }, { timeZone });
    scope.changed(['studio', 'readings', 'assignments']);
    return getStudio(scope);
  });

/** Ownership is read again inside the write, since it may have just been handed over. */
async function memberForOwner(scope, userId) {
  const { ownerId } = await scope.studios.get(scope.studioId);
  if (ownerId !== scope.user.id) throw new Refusal('owner_only');
  const member = await scope.users.findOne({ id: userId, studioId: scope.studioId });
  if (!member) throw new Refusal('not_found');
  return member;
}

export const handOverStudio = (scope, { userId }) =>
  scope.write(async () => {
    await memberForOwner(scope, userId);
    await scope.studios.update({ id: scope.studioId }, { ownerId: userId });
    scope.changed(['studio']);
    return getStudio(scope);
  });

export const removeMember = (scope, userId) =>
  scope.write(async () => {
    const member = await memberForOwner(scope, userId);
    if (member.id === scope.user.id) throw new Refusal('owner_not_removable');
    await scope.users.save(member, { studioId: null });
    await scope.studios.update({ id: scope.studioId }, { inviteCode: newInviteCode() });
    scope.afterCommit(() => scope.runtime.realtime.disconnect({ userIds: [userId] }));
    await releaseClaimsOf(scope, userId);
    await leaveConversations(scope, member);
    scope.changed(['studio', 'conversations']);
  });
