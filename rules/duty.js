// Who is on duty. Dates and times are those of the studio's wall clock.
//
//   periods   weekly: {userId, days, from, to}. One that ends when it begins lasts 24 hours
//   changes   one-off: {userId, fromDate, from, toDate, to}
//   members   {id, away}, where `away` is null or {until, coverId}, and `until` the last day away
import findLast from 'lodash/findLast.js';
import { isWorkingTime } from './workingHours.js';

export const DEFAULT_ROSTER = {
  isEscalationOn: true,
  escalationMinutes: 10,
  periods: [],
  changes: [],
};

/** A concern's `escalationStage` is the place here of the last step that was made. */
export const ESCALATION_STEPS = ['alert', 'duty', 'everyone'];

export const startOf = ({ fromDate, from }) => `${fromDate} ${from}`;
export const endOf = ({ toDate, to }) => `${toDate} ${to}`;

export const hasEnded = (change, { date, time }) => endOf(change) <= `${date} ${time}`;

const isUnderWay = (change, now) =>
  startOf(change) <= `${now.date} ${now.time}` && !hasEnded(change, now);

/** The member, or else whoever covers for them and is not away in turn. */
export function standInFor(members, userId, passed = []) {
  const member = members.find(({ id }) => id === userId);
  if (!member?.away) return member;
  return passed.includes(userId)
    ? undefined
    : standInFor(members, member.away.coverId, [...passed, userId]);
}

/**
 * `now` is {date, weekday, time}. A change goes before a period, and of two that overlap, the later
 * in its list. `inPlaceOfId` is the member whose turn it is, if they are away.
 */
export function whoIsOnDuty({ periods, changes, members, ownerId }, now) {
  const change = findLast(changes, one => isUnderWay(one, now));
  const period = findLast(periods, one => isWorkingTime([one], now.weekday, now.time));
  const plannedId = (change ?? period)?.userId ?? ownerId;
  const member =
    standInFor(members, plannedId) ??
    standInFor(members, ownerId) ??
    members.find(({ away }) => !away);
  const userId = member?.id ?? ownerId;
  return {
    userId,
    reason: (change && 'change') ?? (period && 'period') ?? 'owner',
    inPlaceOfId: userId === plannedId ? null : plannedId,
  };
}
