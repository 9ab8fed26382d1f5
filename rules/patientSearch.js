// A patient is found when one of their search keys begins with one of a query's prefixes.
// The server makes the keys; it and the phone's offline copy read a query alike.
import { digitsOf } from './phone.js';
import { cutText, matchKey } from './text.js';

export const KEY_LENGTH = 32;

export const plain = text =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

// The digits are reversed, so that an ending can be found as a prefix. The tab keeps names out.
export const phoneKey = digits => `\t${[...digits].reverse().join('')}`;

export function searchPrefixes(query) {
  const name = cutText(plain(query), KEY_LENGTH);
  const isPhone = /^[+(]*\d[\d()-]*$/.test(name);
  return isPhone ? [name, phoneKey(digitsOf(name.replace(/^\+86/, '')))] : [name];
}

/** Tests a patient's keys, given as one text in which each follows a line break. */
export function searchMatcher(query) {
  const beginnings = searchPrefixes(query).map(prefix => `\n${prefix}`);
  return searchKeys => beginnings.some(beginning => searchKeys.includes(beginning));
}
