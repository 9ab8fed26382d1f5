// Plain negation. It travels only over words that it knows, so any doubt raises the alarm.
import { findWording, firstFrom, listsOf } from './wording.js';

// As on a checklist: "胸痛：无", "Chest pain: no".
const ANSWERED_NO = / ?[:：] ?(无|無|没有|沒有|否|no|none) ?($|[\r\n,.;，。；])/iy;

export const negationLists = ({ lookAlikes, ...lists }) => [
  ...Object.values(lists),
  ...lookAlikes.flatMap(listsOf),
];

const perUnit = units => new Int32Array(units.length + 1);

/** For each unit, where a word of the list that starts there ends; otherwise 0. */
function endsOf(list, { units, places }) {
  const ends = perUnit(units);
  for (const { start, end } of places.get(list) ?? []) {
    if (units.inOneClause(start, end - 1)) ends[start] = end;
  }
  return ends;
}

/** For each unit that a negation covers, 1 + the unit where that negation starts; otherwise 0. */
function coverage(negation, reading) {
  const { units } = reading;
  const [ofList, ofWord, filler, symptom, joiner, closer] = [
    negation.ofList,
    negation.ofWord,
    negation.fillers,
    negation.symptoms,
    negation.joiners,
    negation.closers,
  ].map(list => endsOf(list, reading));

  const [isLookAlike, reachesCloser] = [perUnit(units), perUnit(units)];
  for (const lookAlike of negation.lookAlikes) {
    findWording(lookAlike, reading, match => {
      const { start, end } = match.at(-1);
      for (let unit = start; unit < end; unit++) isLookAlike[unit] = 1;
      return true;
    });
  }
  for (let unit = units.length - 1; unit >= 0; unit--) {
    const end = symptom[unit] || filler[unit];
    const goesOn = end && reachesCloser[end] && units.inOneSentence(unit, end);
    if (closer[unit] || goesOn) reachesCloser[unit] = 1;
  }

  const [covered, afterSymptom] = [perUnit(units), perUnit(units)];
  for (let unit = 0; unit < units.length; unit++) {
    if (unit > 0 && !units.inOneClause(unit - 1, unit)) {
      // A comma continues a list only if the list closes: "no fever, chest pain or fainting".
      const continues = reachesCloser[unit] && units.inOneSentence(unit - 1, unit);
      covered[unit] = continues ? afterSymptom[unit] : 0;
      if (!continues) afterSymptom[unit] = 0;
    }
    const negationEnd = Math.max(ofList[unit], ofWord[unit]);
    if (negationEnd) {
      covered[unit] = 0;
      if (!isLookAlike[negationEnd - 1]) covered[negationEnd] = unit + 1;
      continue;
    }
    const by = covered[unit] || afterSymptom[unit];
    if (!by) continue;
    if (afterSymptom[unit] && joiner[unit]) covered[joiner[unit]] = by;
    if (filler[unit]) (covered[unit] ? covered : afterSymptom)[filler[unit]] = by;
    if (!symptom[unit]) continue;
    if (covered[unit]) for (let inner = unit; inner < symptom[unit]; inner++) covered[inner] = by;
    if (ofList[by - 1]) afterSymptom[symptom[unit]] = by;
  }
  return covered;
}

/** Gives the test of whether a match, as the places of its words, is denied in this text. */
export function denialIn(text, negation, reading) {
  const { units, places } = reading;
  const hasNegation = places.has(negation.ofList) || places.has(negation.ofWord);
  const assertions = places.get(negation.assertions);
  const returns = places.get(negation.returns);
  const nextOf = (found, unit) => found?.[firstFrom(found, unit)];
  let covered;

  // "Never had chest pain like this"; "no chest pain for years, and now it's back".
  function isAsserted(from, end) {
    const assertion = nextOf(assertions, from);
    if (assertion && assertion.start <= end && units.inOneClause(end - 1, assertion.end - 1)) {
      return true;
    }
    const itReturns = nextOf(returns, end);
    return itReturns !== undefined && units.inOneSentence(end - 1, itReturns.start);
  }

  // Before the match, as in 没有胸痛, or between its words, as in 胸口不疼.
  function isNegated(match, start, end) {
    covered ??= coverage(negation, reading);
    if (covered[start] && units.inOneClause(start, end - 1) && !isAsserted(start, end)) return true;
    for (let index = 1; index < match.length; index++) {
      if (covered[match[index].start] > match[index - 1].end) return !isAsserted(end, end);
    }
    return false;
  }

  return match => {
    const { end } = match[match.length - 1];
    if (hasNegation && isNegated(match, match[0].start, end)) return true;
    ANSWERED_NO.lastIndex = units.to[end - 1];
    return ANSWERED_NO.test(text);
  };
}
