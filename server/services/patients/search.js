// Finds patients by any part of the name, its pinyin or initials, or the end of the phone number.
// Each is stored as keys that a query must begin, so that a search is a range of an index.
import { pinyin } from 'pinyin-pro';
import { digitsOf } from '../../../rules/phone.js';
import { cutText, hasChinese, matchKey } from '../../../rules/text.js';

const KEY_LENGTH = 32;
const LAST_CHARACTER = '\u{10FFFF}';

const plain = text =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
const tails = parts => parts.map((_, start) => parts.slice(start).join(''));
// Reversed, so that a suffix is a prefix; marked, so that it matches no name.
const phoneKey = digits => `\t${[...digits].reverse().join('')}`;

const syllablesOf = name =>
  (hasChinese(name)
    ? pinyin(name, {
        type: 'array',
        toneType: 'none',
        surname: 'head',
        v: true,
        nonZh: 'consecutive',
      })
    : name.split(' ')
  )
    .map(plain)
    .filter(Boolean);

export const sortNameOf = name => cutText(syllablesOf(name).join(' '), 80);

export function searchKeysOf({ id, name, phone }) {
  const syllables = syllablesOf(name);
  const keys = [
    ...tails([...plain(name)]),
    ...tails(syllables),
    syllables.map(([initial]) => initial).join(''),
    phoneKey(digitsOf(phone)),
  ];
  return [...new Set(keys.map(key => cutText(key, KEY_LENGTH)))].map(searchKey => ({
    patientId: id,
    searchKey,
  }));
}

/** An SQL condition, with its params, on a column that holds a patient's id. */
export function matchingPatients(column, query) {
  const name = cutText(plain(query), KEY_LENGTH);
  const isPhone = /^[+(]*\d[\d()-]*$/.test(name);
  const prefixes = isPhone ? [name, phoneKey(digitsOf(name.replace(/^\+86/, '')))] : [name];
  const ranges = prefixes.map(
    (_, index) => `(studioId = :studioId AND searchKey BETWEEN :from${index} AND :to${index})`,
  );
  return {
    condition: `${column} IN (SELECT patientId FROM patient_search_keys WHERE ${ranges.join(' OR ')})`,
    params: Object.fromEntries(
      prefixes.flatMap((prefix, index) => [
        [`from${index}`, prefix],
        [`to${index}`, prefix + LAST_CHARACTER],
      ]),
    ),
  };
}
