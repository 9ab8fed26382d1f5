// Cells as clinics' systems and spreadsheets write them.
import uniq from 'lodash/uniq.js';
import { DateTime } from 'luxon';
import { parseDate } from '../../../rules/calendar.js';
import { digitsOf } from '../../../rules/phone.js';
import { compact, matchKey } from '../../../rules/text.js';

// Longer than any value that is let through, and short enough to show.
const MAX_CELL_LENGTH = 2000;
// Joiners stay, since some scripts spell names with them.
const INVISIBLE = /(?!\s|\p{Join_Control})[\p{Cc}\p{Cf}]|\ufeff/gu;
const NOTHING = /^([-—–/\\.]*|无|暂无|不详|未知|#?n\/?a|nan|null|none|unknown)$/;

/** Without invisible characters, the marks that keep digits as text, or a word for "nothing". */
export function cleanCell(cell = '') {
  const text = cell
    .slice(0, MAX_CELL_LENGTH)
    .toWellFormed()
    .replace(INVISIBLE, '')
    .trim()
    .replace(/^="(.*)"$|^['`]\s*(?=[\d+])/, '$1');
  return NOTHING.test(matchKey(text)) ? '' : text;
}

/** A whole number that a program wrote as a decimal, such as 13800001234.0. */
export const withoutZeroFraction = text => text.replace(/^(\d+)\.0{1,2}$/, '$1');

export const isScientific = text => /^\d([.,]\d+)?e\+?\d+$/i.test(compact(text));

const SEXES = {
  M: ['男', '男性', 'm', 'male', 'man'],
  F: ['女', '女性', 'f', 'female', 'woman'],
  other: ['其他', '其它', 'other'],
};

export const readSex = text => Object.keys(SEXES).find(sex => SEXES[sex].includes(matchKey(text)));

// With a zone, only midnight is sure to be on the day that is written.
const TIME_OF_DAY =
  /[\sT](00:00(:00(\.0+)?)?\s*(Z|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?(\s*[AP]M)?)$/i;
const WITH_MONTH_NAME = ['d MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy', 'yyyy MMM d'];

/** Every date that the text can mean: two for 03/05/1950, none for what is no date. */
export function datesMeantBy(text) {
  const day = withoutZeroFraction(text.normalize('NFKC').replace(TIME_OF_DAY, '').trim());
  const yearFirst = parseDate(day);
  if (yearFirst) return [yearFirst];
  const [, one, other, year] = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/.exec(compact(day)) ?? [];
  const words = day.replace(/(?<=\d)(st|nd|rd|th)\b/i, '').replace(/[-/.,\s]+/g, ' ');
  const readings = year
    ? [`${year}-${one}-${other}`, `${year}-${other}-${one}`]
    : WITH_MONTH_NAME.map(format =>
        DateTime.fromFormat(words, format, { locale: 'en', zone: 'utc' }).toISODate(),
      );
  return uniq(readings.map(reading => reading && parseDate(reading)).filter(Boolean));
}

const SHORTEST_PHONE = 7;

/** The numbers in a cell, without remarks such as (daughter). */
export function splitPhones(text) {
  const parts = text
    .normalize('NFKC')
    .replace(/\([^()\d]*\)/g, ' ')
    .replace(/^\d{1,3}(,\d{3})+$/gm, digitsOf)
    .split(/[,、;|\n或]|(?<=[\d\s-]{8})\//);
  return parts
    .flatMap(part => {
      // A space separates two numbers only after a complete one: 138 0000 1234 is a single number.
      const words = part.trim().split(/\s+/);
      const end = words.findIndex(word => digitsOf(word).length >= SHORTEST_PHONE) + 1;
      const rest = words.slice(end).join(' ');
      return end > 0 && digitsOf(rest).length >= SHORTEST_PHONE
        ? [words.slice(0, end).join(' '), rest]
        : [part.trim()];
    })
    .filter(Boolean)
    .map(withoutZeroFraction);
}

const ITEM_NUMBER = /(?:^|(?<=[\s,，;；。]))\d\d?[.．、)）](?!\d(?!型))/g;
// A comma inside brackets, as in 高血压（3级，很高危）, is not a separator.
const LABEL = /(?:[(（][^()（）]*[)）]|[^,，、;；|\r\n])+/g;

/** The diagnoses or tags in a cell, which may be a numbered list. */
export function splitLabels(text) {
  const list = /^1[.．、)）]/.test(text) ? text.replace(ITEM_NUMBER, ';') : text;
  return (list.match(LABEL) ?? [])
    .map(label => cleanCell(label.replace(/。\s*$/, '')))
    .filter(Boolean);
}
