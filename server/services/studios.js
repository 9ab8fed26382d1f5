import isMatch from 'lodash/isMatch.js';
import { Refusal } from '../../rules/errors/index.js';
import { roleOf } from './accounts/profile.js';
import { randomCode } from './accounts/secrets.js';
import { releaseConcerns } from './concerns/taking.js';
import { releaseClaimsOf } from './consultations/claims.js';
import { takeOffDuty } from './duty/away.js';
import { TEAM, withAbsence } from './duty/team.js';
import { leaveConversations } from './teamChat/conversations.js';

const newInviteCode = () => randomCode(8);

export async function getStudio(scope, studioId = scope.studioId) {
  const studio = await scope.unscoped.studios.get(studioId);
  const inStudio = scope.runtime.openScope({ studio });
  const members = await scope.unscoped.users.findAll({ studioId }, TEAM);
  return {
    ...studio,
    // Inviting is the owner's job.
    inviteCode: studio.ownerId === scope.user.id ? studio.inviteCode : null,
    memberIds: members.map(({ id }) => id),
    members: members.map(member => ({
      ...withAbsence(inStudio, member),
      role: roleOf(member.id, studio.ownerId),
    })),
    // With these the phone shows studio time without trusting its own clock or zone rules.
    serverTime: scope.now(),
    utcOffsetMinutes: inStudio.localTime().offset,
  };
}

/** Puts the caller into the studio that `findOrCreate` gives. Repeating it changes nothing. */
async function enterStudio(scope, isSameRequest, findOrCreate) {
  const user = await scope.unscoped.users.get(scope.user.id);
  if (user.studioId) {
    if (!isSameRequest(await scope.unscoped.studios.get(user.studioId))) {
      throw new Refusal('already_in_studio');
    }
    return getStudio(scope, user.studioId);
  }
  const studio = await findOrCreate();
  await scope.unscoped.users.save(user, { studioId: studio.id });
  scope.changed(['studio', 'duty'], undefined, { studioId: studio.id });
  return getStudio(scope, studio.id);
}

export const createStudio = (scope, input) =>
  enterStudio(
    scope,
    current => Boolean(input.id) && isMatch(current, { ...input, ownerId: scope.user.id }),
    () =>
      scope.unscoped.studios.create({
        ...input,
        ownerId: scope.user.id,
        inviteCode: newInviteCode(),
      }),
  );

export const joinStudio = (scope, { inviteCode }) =>
  enterStudio(
    scope,
    current => current.inviteCode === inviteCode,
    async () => {
      const studio = await scope.unscoped.studios.findOne({ inviteCode });
      if (!studio) throw new Refusal('wrong_invite_code', { field: 'inviteCode' });
      return studio;
    },
  );

export async function changeTimeZone(scope, { timeZone }) {
  await scope.unscoped.studios.update({ id: scope.studioId }, { timeZone });
  scope.changed(['studio', 'duty', 'readings', 'assignments']);
  return getStudio(scope);
}

/** Ownership is read again inside the write, since it may have just been handed over. */
async function memberForOwner(scope, userId) {
  const { ownerId } = await scope.unscoped.studios.get(scope.studioId);
  if (ownerId !== scope.user.id) throw new Refusal('owner_only');
  return scope.members.get(userId);
}

export async function handOverStudio(scope, { userId }) {
  await memberForOwner(scope, userId);
  await scope.unscoped.studios.update({ id: scope.studioId }, { ownerId: userId });
  scope.changed(['studio', 'duty']);
  return getStudio(scope);
}

export async function removeMember(scope, userId) {
  const member = await memberForOwner(scope, userId);
  if (member.id === scope.user.id) throw new Refusal('owner_not_removable');
  await scope.members.save(member, { studioId: null });
  await scope.unscoped.studios.update({ id: scope.studioId }, { inviteCode: newInviteCode() });
  scope.afterCommit(() => scope.runtime.realtime.disconnect({ userIds: [userId] }));
  await scope.unreads.destroy({ userId });
  await releaseClaimsOf(scope, userId);
  await releaseConcerns(scope, { takenBy: userId });
  await takeOffDuty(scope, userId);
  await leaveConversations(scope, member);
  scope.changed(['studio', 'conversations']);
}
