// Concerns as text: what was said or measured, since when, and who is dealing with it.
import i18next, { t } from 'i18next';
import { daysBetween } from 'rules/calendar.js';
import { answerText } from 'rules/followUps/note.js';
import { VITAL_UNITS } from 'rules/vitals.js';
import { studioTime, studioToday } from '../store/studioClock';
import { dateOf, formatDay, formatDayAndTime, formatTime, joinDetails } from './format';

function describeMessage({ text, flaggedByName: name }) {
  if (text) return t('concerns.quote', { text });
  return name ? t('concerns.markedBy', { name }) : t('concerns.marked');
}

function describeLine(line) {
  const answer = answerText(line, i18next.language);
  // The words say more than their question, and a row has little room.
  if (line.concern === 'alarm') return t('concerns.quote', { text: answer });
  return t('concerns.answer', { question: line.question.replace(/[?？:：]$/, ''), answer });
}

const describeAnswers = ({ title, lines, lineCount }) =>
  lines.length === 0
    ? title
    : joinDetails(
        ...lines.map(describeLine),
        lineCount > lines.length && t('concerns.moreAnswers', { count: lineCount - lines.length }),
      );

// A refused reading may lack any of its values, and 0 is one.
function describeReading({ systolic, diastolic, pulse, spo2, urgentVitals, isRefused }) {
  const isGiven = value => typeof value === 'number';
  const rate = isGiven(pulse) && t('readings.pulse', { pulse });
  const others = joinDetails(
    [systolic, diastolic].some(isGiven) &&
      `${t('consultations.context.bp')} ${systolic ?? '–'}/${diastolic ?? '–'}`,
    isGiven(spo2) && `${t('consultations.context.spo2')} ${spo2}${VITAL_UNITS.spo2}`,
  );
  const values = urgentVitals.includes('pulse')
    ? joinDetails(rate, others)
    : joinDetails(others, rate);
  return isRefused ? t('concerns.refused', { values }) : values;
}

const DESCRIBERS = { message: describeMessage, answer: describeAnswers, reading: describeReading };

/** Of a concern, or of the latest in a group of repeats. */
export const describeConcern = ({ source, detail }) => DESCRIBERS[source](detail);

export function describeOrigin({ source, detail: { title, lines, enteredByName: name } }) {
  if (source === 'answer') return lines.length > 0 && title;
  return name ? t('concerns.from.staff', { name }) : t(`concerns.from.${source}`);
}

function formatSince(instant) {
  const daysAgo = daysBetween(dateOf(instant), studioToday());
  if (daysAgo <= 0) return formatTime(instant);
  if (daysAgo === 1) return t('concerns.yesterday');
  return daysAgo < 7
    ? t(`concerns.weekdays.${studioTime(instant).day()}`)
    : formatDay(dateOf(instant));
}

/** "Today 14:05", or for repeats "6 flagged readings since Monday". */
export const describeWhen = ({ source, count, since }) =>
  count > 1
    ? t(`concerns.repeats.${source}`, { count, since: formatSince(since) })
    : formatDayAndTime(since);

/** Concerns count as taken only if all are. Nobody is missed for those that are not urgent. */
export function describeTaker(concerns, userId) {
  const untaken = concerns.filter(({ takenBy }) => !takenBy);
  if (untaken.length > 0) return untaken[0].level === 'urgent' && t('concerns.untaken');
  const colleagues = concerns.find(({ takenBy }) => takenBy !== userId);
  if (colleagues) return t('concerns.takenBy', { name: colleagues.takenByName });
  return concerns.length > 0 && t('concerns.takenByYou');
}
