// The part of a text around what a search found.
import { matchKey } from './text.js';

const BEFORE = 12;
const AFTER = 80;

/** Gives [before, found, after]. The search ignores case, width and spaces, and so does this. */
export function excerptAround(text, query) {
  const characters = Array.from(text);
  const keys = characters.map(matchKey);
  const origins = keys.flatMap((key, index) => Array(key.length).fill(index));
  const needle = matchKey(query);
  const at = keys.join('').indexOf(needle);
  const [start, end] =
    at < 0 || !needle ? [0, 0] : [origins[at], origins[at + needle.length - 1] + 1];
  const part = (from, to) => characters.slice(from, to).join('');
  return [
    start > BEFORE + 1 ? `…${part(start - BEFORE, start)}` : part(0, start),
    part(start, end),
    part(end, end + AFTER) + (characters.length > end + AFTER ? '…' : ''),
  ];
}
