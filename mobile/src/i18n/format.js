// Dates, times and patients as text. Times are the studio's, so that colleagues read the same.
import dayjs from 'dayjs';
import { t } from 'i18next';
import truncate from 'lodash/truncate';
import { ageOn, DATE_FORMAT, daysBetween } from 'rules/calendar.js';
import { phoneSuffix } from 'rules/phone.js';
import { matchKey } from 'rules/text.js';
import { studioTime, studioToday } from '../store/studioClock';

const HALF_A_YEAR = 183;
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export const dateOf = instant => studioTime(instant).format(DATE_FORMAT);

export const formatDate = date => dayjs.utc(date).format(t('common.formats.date'));

/** "Today", "5 Mar", or with the year where it is another one or the day is far off. */
export function formatDay(date) {
  const today = studioToday();
  const distance = daysBetween(today, date);
  const near = NEAR_DAYS[distance];
  if (near) return t(`common.${near}`);
  return date.slice(0, 4) === today.slice(0, 4) && Math.abs(distance) < HALF_A_YEAR
    ? dayjs.utc(date).format(t('common.formats.day'))
    : formatDate(date);
}

export const formatTime = instant => studioTime(instant).format('HH:mm');

export const formatDayAndTime = instant => `${formatDay(dateOf(instant))} ${formatTime(instant)}`;

/** For a list row: the time if it is today, otherwise the day. */
export const formatRecent = instant =>
  dateOf(instant) === studioToday() ? formatTime(instant) : formatDay(dateOf(instant));

export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const joinNames = names => names.join(t('common.listSeparator'));

/** Sex, age and the end of the phone number: what tells two patients of one name apart. */
export const describePatient = ({ sex, birthDate, phone }) =>
  joinDetails(
    t(`patients.sexes.${sex}`),
    t('patients.age', { age: ageOn(studioToday(), birthDate) }),
    phone && t('patients.phoneEnding', { digits: phoneSuffix(phone) }),
  );

export const identifyPatient = patient => joinDetails(patient.name, describePatient(patient));

/** For a header, where a long name must not push out what follows it. */
export const identifyBriefly = patient =>
  identifyPatient({ ...patient, name: truncate(patient.name, { length: 24, omission: '…' }) });

/** A member's name, and their e-mail address unless they alone bear that name in the `team`. */
export function identifyMember({ id, displayName: name, email }, team) {
  const bearers = team.filter(({ displayName }) => matchKey(displayName) === matchKey(name));
  const isUnique = bearers.length > 0 && bearers.every(bearer => bearer.id === id);
  const address = email ?? team.find(member => member.id === id)?.email;
  return isUnique || !address ? name : `${name} (${address})`;
}

/** Options for a picker, labelled by the texts under `path`. */
export const optionsFrom = (values, path) =>
  values.map(value => ({ value, label: t(`${path}.${value}`) }));
