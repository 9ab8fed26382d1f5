import { t } from 'i18next';
import { WEEKDAYS } from 'rules/workingHours.js';
import { formatDate, formatDay, identifyMember, joinDetails, joinNames } from '../../i18n/format';
import { studioToday } from '../../store/studioClock';

export function nameOf(members, userId) {
  const member = members.find(({ id }) => id === userId);
  return member && identifyMember(member, members);
}

/** Checks the date too, since a stored list of members can be days old. */
export const isAway = ({ away }) => Boolean(away) && away.until >= studioToday();

export const describeAbsence = member =>
  isAway(member) ? t('duty.away.until', { date: formatDate(member.away.until) }) : undefined;

export const describeDays = days =>
  days.length === WEEKDAYS.length
    ? t('duty.everyDay')
    : joinNames(days.map(day => t(`inbox.weekdays.${day}`)));

const describePeriod = ({ days, from, to }) =>
  joinDetails(describeDays(days), t(from < to ? 'duty.span' : 'duty.overnight', { from, to }));

const describeChange = ({ fromDate, from, toDate, to }) =>
  t('duty.span', {
    from: `${formatDay(fromDate)} ${from}`,
    to: fromDate === toDate ? to : `${formatDay(toDate)} ${to}`,
  });

export const describeShift = shift => (shift.days ? describePeriod(shift) : describeChange(shift));
