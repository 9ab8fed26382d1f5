// A studio's own alarm phrases, as they are typed in.
import { hasChinese, matchKey } from '../text.js';

/** What separates two words of a language that is written with spaces. */
export const BETWEEN_WORDS = /[\s!-/:-@[-`{-~\u2000-\u206f\u3000-\u9fff]/;

const BETWEEN_PHRASES = /[,，、､;；。|｜\n\r\t\u2028\u2029]/;
const SPACE_WITHIN_CHINESE = /([\u3400-\u9fff])\s+(?=[\u3400-\u9fff])/g;

/** Punctuation alone would be found in every message. */
export const isFindable = phrase =>
  hasChinese(phrase) || Array.from(phrase.normalize('NFKC')).some(c => !BETWEEN_WORDS.test(c));

/** A space splits only where Chinese stands on both sides, so "INR 偏高" stays one phrase. */
export function splitPhrases(typed) {
  const phrases = typed
    .replace(SPACE_WITHIN_CHINESE, '$1,')
    .split(BETWEEN_PHRASES)
    .map(phrase => phrase.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
  const keys = phrases.map(matchKey);
  return phrases.filter((_, index) => keys.indexOf(keys[index]) === index);
}
