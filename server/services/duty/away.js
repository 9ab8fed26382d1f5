// Going away hands a member's claims and duty to a colleague. Somebody always stays.
import union from 'lodash/union.js';
import { Refusal } from '../../../rules/errors/index.js';
import { releaseConcerns } from '../concerns/taking.js';
import { handOverOwnClaims } from '../consultations/claims.js';
import { announceDuty, deleteShiftsOf, getDuty } from './roster.js';
import { getPresentMember, listTeam } from './team.js';

/** The patients whose threads or concerns the caller holds. */
export const patientsInHand = async scope =>
  union(
    await scope.consultations.distinct('patientId', { claimedBy: scope.user.id }),
    await scope.concerns.distinct('patientId', { takenBy: scope.user.id, isOpen: true }),
  );

export async function goAway(scope, { until, coverId }) {
  const userId = scope.user.id;
  if (coverId === userId) throw new Refusal('cover_is_self', { field: 'coverId' });
  const cover = await getPresentMember(scope, coverId, 'coverId');
  if (until < scope.today()) throw new Refusal('already_over', { field: 'until' });
  // The colleague's own absence is over, and a change of time zone must not bring it back.
  await scope.absences.destroy({ userId: [userId, coverId] });
  await scope.absences.create({ userId, lastDay: until, coverId });
  await handOverOwnClaims(scope, cover);
  await releaseConcerns(scope, { takenBy: userId });
  announceDuty(scope);
  return getDuty(scope);
}

/** The duty comes back. Claims stay with the colleague, who may be in the middle of them. */
export async function comeBack(scope) {
  await scope.absences.destroy({ userId: scope.user.id });
  announceDuty(scope);
  return getDuty(scope);
}

/** For a member who has just left or been removed. If all the rest are away, the owner is back. */
export async function takeOffDuty(scope, userId) {
  const absence = await scope.absences.findOne({ userId });
  const coverId = absence?.lastDay >= scope.today() ? absence.coverId : null;
  await scope.absences.update({ coverId: userId }, { coverId });
  await scope.absences.destroy({ userId });
  if ((await listTeam(scope)).every(({ away }) => away)) {
    await scope.absences.destroy({ userId: scope.studio.ownerId });
  }
  await deleteShiftsOf(scope, userId);
}
