// A studio's members, and which of them are away.
import { Refusal } from '../../../rules/errors/index.js';

/** For a query of users. `withAbsence` reads what it adds. */
export const ABSENCE = {
  columns: 'lastDay, coverId',
  join: 'LEFT JOIN absences ON absences.userId = users.id',
};

export const withAbsence = (scope, { lastDay, coverId, ...member }) => ({
  ...member,
  away: lastDay && lastDay >= scope.today() ? { until: lastDay, coverId } : null,
});

export const TEAM = {
  columns: `users.id, displayName, title, email, ${ABSENCE.columns}`,
  join: ABSENCE.join,
  orderBy: ['createdAt', 'users.id'],
};

export const listTeam = async (scope, match = {}) =>
  (await scope.members.findAll(match, TEAM)).map(row => withAbsence(scope, row));

/** The member to whom work is being handed, who must not be away. `field` names them in the input. */
export async function getPresentMember(scope, id, field) {
  const [member] = await listTeam(scope, { id });
  if (!member) throw new Refusal('not_found', { field });
  if (member.away) {
    throw new Refusal('colleague_away', {
      field,
      name: member.displayName,
      until: member.away.until,
    });
  }
  return member;
}
