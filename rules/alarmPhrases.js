// Words in a patient's message that move it up the queue. They are no triage.
import { hasChinese, matchKey } from './text.js';

export const STARTER_ALARM_PHRASES = [
  '胸痛',
  '黑便',
  '晕倒',
  '口齿不清',
  'chest pain',
  'black stool',
  'fainted',
  'slurred speech',
];

const BETWEEN_WORDS = /[\s!-/:-@[-`{-~\u2000-\u206f\u3000-\u9fff]+/;

const spacedWords = text =>
  ['', ...text.normalize('NFKC').toLowerCase().split(BETWEEN_WORDS).filter(Boolean)].join(' ');

/** A Chinese phrase counts anywhere. Any other must begin a word, so "stool" finds "stools". */
export function alarmsIn(text, phrases) {
  const [unspaced, spaced] = [matchKey(text), spacedWords(text)];
  return phrases.filter(phrase =>
    hasChinese(phrase) ? unspaced.includes(matchKey(phrase)) : spaced.includes(spacedWords(phrase)),
  );
}

/** Punctuation alone would be found in every message. */
export const isFindable = phrase => hasChinese(phrase) || spacedWords(phrase) !== '';
