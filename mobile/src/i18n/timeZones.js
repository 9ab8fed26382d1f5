// How a time zone, {id, label, keywords, utcOffsetMinutes}, reads and is searched for.
import i18next from 'i18next';
import { matchKey } from 'rules/text.js';

const twoDigits = number => String(number).padStart(2, '0');

export function formatOffset(minutes) {
  const length = Math.abs(minutes);
  return `UTC${minutes < 0 ? '−' : '+'}${twoDigits(Math.floor(length / 60))}:${twoDigits(length % 60)}`;
}

export const zoneLabel = ({ label }) => label?.[i18next.language];

// So that "new york" finds New_York, and "utc-5" finds UTC−05:00.
const searchKey = text =>
  matchKey(text)
    .replace(/_/g, '')
    .replace(/−/g, '-')
    .replace(/([+-])0(\d)/g, '$1$2');

export const matchesZone = ({ id, label, keywords, utcOffsetMinutes }, typed) =>
  searchKey([id, label.en, label.zh, keywords, formatOffset(utcOffsetMinutes)].join('|')).includes(
    searchKey(typed),
  );
