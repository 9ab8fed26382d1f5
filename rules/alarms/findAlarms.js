// Wording in a patient's text that raises an urgent concern. See docs/alarm-wording.md.
import { cutText, hasChinese } from '../text.js';
import { CHINESE } from './chinese.js';
import { ENGLISH } from './english.js';
import { ALARM_KINDS } from './kinds.js';
import { buildLexicon, findWords } from './lexicon.js';
import { denialIn, negationLists } from './negation.js';
import { toCharacters, toWords } from './units.js';
import { findWording, listsOf } from './wording.js';

const MAX_WORDS_LENGTH = 40;
const CACHED_PHRASE_LISTS = 100;

const LANGUAGES = [
  { ...CHINESE, toUnits: toCharacters, ownsPhrase: hasChinese },
  { ...ENGLISH, toUnits: toWords, ownsPhrase: phrase => !hasChinese(phrase) },
].map(language => {
  const { toUnits, wordings, negation, harmless } = language;
  const lists = [...Object.values(wordings).flat().flatMap(listsOf), ...negationLists(negation)];
  return { ...language, lexicon: buildLexicon(toUnits, lists, harmless) };
});

const compiledPhrases = new Map();

/** Each phrase is a list of one word, which may be the start of a longer one. */
function compilePhrases(phrases) {
  const key = JSON.stringify(phrases);
  if (!compiledPhrases.has(key)) {
    if (compiledPhrases.size >= CACHED_PHRASE_LISTS) compiledPhrases.clear();
    const own = [...new Set(phrases)].map(phrase => ({ phrase, list: [`${phrase}*`] }));
    const lexicons = LANGUAGES.map(({ toUnits, ownsPhrase }) =>
      buildLexicon(
        toUnits,
        own.filter(({ phrase }) => ownsPhrase(phrase)).map(({ list }) => list),
      ),
    );
    compiledPhrases.set(key, { own, lexicons });
  }
  return compiledPhrases.get(key);
}

function read(text, { toUnits, lexicon, wordings, negation }, ownLexicon) {
  const units = toUnits(text);
  const reading = { units, places: findWords(lexicon, units) };
  const ownPlaces = findWords(ownLexicon, units);
  const isDenied = denialIn(text, negation, reading);
  return {
    wordsOf(kind) {
      for (const steps of wordings[kind]) {
        const match = findWording(steps, reading, isDenied);
        if (match) return text.slice(units.from[match[0].start], units.to[match.at(-1).end - 1]);
      }
      return undefined;
    },
    hasOwn: list => ownPlaces.get(list)?.some(place => !isDenied([place])),
  };
}

/** Gives [{kind, words}]: the built-in kinds in their order, then the studio's phrases in theirs. */
export function findAlarms(text, { kindsOff = [], phrases = [] } = {}) {
  const { own, lexicons } = compilePhrases(phrases);
  const readings = LANGUAGES.map((language, index) => read(text, language, lexicons[index]));
  const builtIn = ALARM_KINDS.filter(kind => !kindsOff.includes(kind)).flatMap(kind => {
    const words = readings.map(reading => reading.wordsOf(kind)).find(Boolean);
    return words ? { kind, words: cutText(words, MAX_WORDS_LENGTH) } : [];
  });
  const ownFound = own.filter(({ list }) => readings.some(reading => reading.hasOwn(list)));
  return [...builtIn, ...ownFound.map(({ phrase }) => ({ kind: 'phrase', words: phrase }))];
}
