// A text as a row of units: characters for Chinese, words for languages written with spaces.
import { Converter } from 'opencc-js/t2cn';
import { BETWEEN_WORDS } from './phrases.js';

const simplify = Converter({ from: 't', to: 'cn' });

// OpenCC keeps 著, which Taiwan writes for 着.
const VARIANTS = { 著: '着', ʼ: "'", ʻ: "'", ʹ: "'", '´': "'" };

const BLANK = /[\s\u200b-\u200f\u202a-\u202e]/;
const LETTER = /[\p{L}\p{N}\p{M}]/u;
const ENDS_SENTENCE = /[.。!?;\n\r]/;
const ENDS_CLAUSE = /[,、:()[\]~\u2012-\u2015]/;

const [NO_BREAK, CLAUSE_BREAK, SENTENCE_BREAK] = [0, 1, 2];
export const SPACE = 32;
const HYPHEN = 45;
const LIST_COMMA = '、'.codePointAt(0);
// A few ligatures spell whole sentences, which would multiply a message's length.
const MOST_LETTERS = 3;
// Rarer characters are folded afresh each time, which bounds the cache.
const CACHED_BELOW = 0x20000;

function describe(letter) {
  const clauseBreak = ENDS_CLAUSE.test(letter) ? CLAUSE_BREAK : NO_BREAK;
  return {
    code: letter.toLowerCase().codePointAt(0),
    isBlank: BLANK.test(letter),
    partsWords: BETWEEN_WORDS.test(letter),
    isLetter: LETTER.test(letter),
    breaks: ENDS_SENTENCE.test(letter) ? SENTENCE_BREAK : clauseBreak,
  };
}

const folded = Array(CACHED_BELOW);

/** Folds width, case and traditional forms. One character can become a few letters. */
function fold(code) {
  if (folded[code]) return folded[code];
  const character = String.fromCodePoint(code);
  const plain = (VARIANTS[character] ?? character).normalize('NFKD').toUpperCase();
  const letters = Array.from(plain.length > MOST_LETTERS ? character : simplify(plain), describe);
  if (code < CACHED_BELOW) folded[code] = letters;
  return letters;
}

function eachLetter(text, visit) {
  for (let from = 0; from < text.length;) {
    const code = text.codePointAt(from);
    const to = from + (code > 0xffff ? 2 : 1);
    const letters = fold(code);
    for (let index = 0; index < letters.length; index++) visit(letters[index], from, to);
    from = to;
  }
}

// The arrays start at the text's size, since growing them is slow on a long message.
class Units {
  length = 0;
  letterCount = 0;
  nextBreak = NO_BREAK;

  constructor(size) {
    // The folded letters as code points, and the unit that each belongs to.
    this.codes = Array(size);
    this.unitOf = Array(size);
    // For each unit: its first letter, its place in the text, and its clause and sentence.
    this.firstLetter = Array(size);
    this.from = Array(size);
    this.to = Array(size);
    this.clause = Array(size);
    this.sentence = Array(size);
  }

  noteBreak(strength) {
    if (strength > this.nextBreak) this.nextBreak = strength;
  }

  beginUnit(from) {
    const unit = this.length++;
    this.firstLetter[unit] = this.letterCount;
    this.from[unit] = from;
    this.clause[unit] = unit && this.clause[unit - 1] + Number(this.nextBreak !== NO_BREAK);
    this.sentence[unit] =
      unit && this.sentence[unit - 1] + Number(this.nextBreak === SENTENCE_BREAK);
    this.nextBreak = NO_BREAK;
  }

  addLetter(code, to = this.to[this.length - 1]) {
    this.codes[this.letterCount] = code;
    this.unitOf[this.letterCount++] = this.length - 1;
    this.to[this.length - 1] = to;
  }

  inOneClause(first, last) {
    return this.clause[first] === this.clause[last];
  }

  inOneSentence(first, last) {
    return this.sentence[first] === this.sentence[last];
  }
}

/** Every character but a space is a unit. People use a space as a comma, so it ends a clause. */
export function toCharacters(text) {
  const units = new Units(text.length);
  eachLetter(text, (letter, from, to) => {
    // 、 joins the items of a list, which one negation can cover.
    if (letter.code !== LIST_COMMA) units.noteBreak(letter.breaks);
    if (letter.isBlank) return units.noteBreak(CLAUSE_BREAK);
    units.beginUnit(from);
    units.addLetter(letter.code, to);
  });
  return units;
}

/** Every word is a unit, spelt with a closing space. An emoji is a word of its own. */
export function toWords(text) {
  const units = new Units(text.length);
  let previous;
  eachLetter(text, (letter, from, to) => {
    if (letter.partsWords) {
      const isDash = letter.code === HYPHEN && previous?.partsWords;
      units.noteBreak(isDash || letter.isLetter ? CLAUSE_BREAK : letter.breaks);
    } else {
      if (!(letter.isLetter && previous?.isLetter && !previous.partsWords)) {
        if (units.length > 0) units.addLetter(SPACE);
        units.beginUnit(from);
      }
      units.addLetter(letter.code, to);
    }
    previous = letter;
  });
  if (units.length > 0) units.addLetter(SPACE);
  return units;
}
