import isMatch from 'lodash/isMatch.js';
import pickBy from 'lodash/pickBy.js';
import { Refusal } from '../../rules/errors/index.js';
import { roleOf } from './accounts/profile.js';
import { randomCode } from './accounts/secrets.js';
import { labelOfZone } from './accounts/timeZones.js';
import { utcOffsetsOf } from './common/utcOffsets.js';
import { releaseConcerns } from './concerns/taking.js';
import { releaseClaimsOf } from './consultations/claims.js';
import { takeOffDuty } from './duty/away.js';
import { TEAM, withAbsence } from './duty/team.js';
import { deleteImagesOf } from './images/storage.js';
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
    timeZoneLabel: labelOfZone(studio.timeZone),
    // With these the phone shows studio time without trusting its own clock or zone rules.
    serverTime: scope.now(),
    utcOffsetMinutes: inStudio.localTime().offset,
    utcOffsets: utcOffsetsOf(inStudio),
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

/** Joining is none of the studio's own writes, so an idle update waits for one that may delete it. */
async function holdStudioWithCode({ unscoped: { studios } }, inviteCode) {
  const found = await studios.findOne({ inviteCode });
  if (!found) return null;
  await studios.update({ id: found.id }, {}, { set: { name: 'name' } });
  return studios.findOne({ id: found.id, inviteCode });
}

export const joinStudio = (scope, { inviteCode }) =>
  enterStudio(
    scope,
    current => current.inviteCode === inviteCode,
    async () => {
      const studio = await holdStudioWithCode(scope, inviteCode);
      if (!studio) throw new Refusal('wrong_invite_code', { field: 'inviteCode' });
      return studio;
    },
  );

export async function changeTimeZone(scope, { timeZone }) {
  await scope.unscoped.studios.update({ id: scope.studioId }, { timeZone });
  scope.changed(['studio', 'duty', 'readings', 'assignments']);
  return getStudio(scope);
}

export async function handOverStudio(scope, { userId }) {
  await scope.members.get(userId);
  await scope.unscoped.studios.update({ id: scope.studioId }, { ownerId: userId });
  scope.changed(['studio', 'duty']);
  return getStudio(scope);
}

async function endMembership(scope, userId) {
  const member = await scope.members.get(userId);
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

export function removeMember(scope, userId) {
  if (userId === scope.studio.ownerId) throw new Refusal('owner_not_removable');
  return endMembership(scope, userId);
}

export function leaveStudio(scope) {
  if (scope.user.id === scope.studio.ownerId) throw new Refusal('owner_cannot_leave');
  return endMembership(scope, scope.user.id);
}

export async function deleteStudio(scope) {
  if ((await scope.members.count({})) > 1) throw new Refusal('studio_has_members');
  if (await scope.patients.findOne({})) throw new Refusal('studio_has_patients');
  await deleteImagesOf(scope, null);
  // Tombstones hold only ids, and are kept for good.
  const { tombstones, ...emptied } = pickBy(scope.runtime.database.tables, 'isScoped');
  for (const name of Object.keys(emptied)) {
    // On MySQL, a delete that finds nothing could still wait for other studios' rows.
    if (await scope[name].findOne({})) await scope[name].destroy({});
  }
  await scope.members.update({}, { studioId: null });
  await scope.unscoped.studios.destroy({ id: scope.studioId });
  scope.afterCommit(() => scope.runtime.realtime.disconnect({ studioId: scope.studioId }));
}
