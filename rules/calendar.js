// Calendar dates (YYYY-MM-DD). They never shift with a time zone.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { compact } from './text.js';

dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';

export const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);

export const addMonths = (date, months) => dayjs.utc(date).add(months, 'month').format(DATE_FORMAT);

export const daysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export function ageOn(date, birthDate) {
  const years = date.slice(0, 4) - birthDate.slice(0, 4);
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

const YEAR_FIRST = /^(\d{4})(?:[-/.年](\d{1,2})[-/.月](\d{1,2})[日号]?|(\d{2})(\d{2}))$/;
const MIDNIGHT = /[\s日号]0?0:00(?::00(?:\.0+)?)?\s*$/;

/** Reads the year-first spellings. Any other is null: 03/05/1950 could be March or May. */
export function parseDate(typed) {
  // The time goes before the spaces do, or its first digit would join a one-digit day.
  const day = compact(typed.normalize('NFKC').replace(MIDNIGHT, ''));
  const parts = YEAR_FIRST.exec(day)?.slice(1).filter(Boolean);
  if (!parts) return null;
  const date = parts.map(part => part.padStart(2, '0')).join('-');
  return date >= '1900' && date < '2200' && addDays(date, 0) === date ? date : null;
}
