// Finds the words of many lists in one pass over a text.
import { SPACE } from './units.js';

const newNode = () => ({ next: undefined, listNumbers: [], isHarmless: false });

function child(node, code) {
  node.next ??= new Map();
  if (!node.next.has(code)) node.next.set(code, newNode());
  return node.next.get(code);
}

/** "stool*" also finds "stools", and "can't" also finds "cant". */
function spellings(word, toUnits) {
  const stem = word.replace(/\*$/, '');
  return [stem, stem.replace(/['’]/g, '')].map(spelling => {
    const { codes, letterCount } = toUnits(spelling);
    const isOpen = stem !== word && codes[letterCount - 1] === SPACE;
    return codes.slice(0, isOpen ? letterCount - 1 : letterCount);
  });
}

/** A word inside a harmless one is not found: 心 in 担心, "stroke" in "heat stroke". */
export function buildLexicon(toUnits, lists, harmless = []) {
  const root = newNode();
  const nodesOf = words =>
    new Set(
      words.flatMap(word => spellings(word, toUnits)).map(codes => codes.reduce(child, root)),
    );
  const distinct = [...new Set(lists)];
  distinct.forEach((list, number) => nodesOf(list).forEach(node => node.listNumbers.push(number)));
  for (const node of nodesOf(harmless)) node.isHarmless = true;
  return { root, lists: distinct };
}

/** Maps each list that occurs to its places, in order, as units from `start` to before `end`. */
export function findWords({ root, lists }, units) {
  const { codes, letterCount, unitOf, firstLetter } = units;
  const places = new Map();
  const placesByNumber = Array(lists.length);
  const [nodes, ends] = [[], []];
  let harmlessUntil = 0;
  for (let start = 0; start < units.length; start++) {
    let count = 0;
    let harmlessEnd = 0;
    let node = root;
    for (let at = firstLetter[start]; at < letterCount; at++) {
      node = node.next?.get(codes[at]);
      if (!node) break;
      const end = unitOf[at] + 1;
      if (node.isHarmless && units.inOneClause(start, end - 1)) harmlessEnd = end;
      if (node.listNumbers.length > 0) {
        nodes[count] = node;
        ends[count++] = end;
      }
    }
    // Longest first, since a list keeps no word that lies inside another of its own.
    while (count-- > 0 && ends[count] > harmlessUntil && ends[count] >= harmlessEnd) {
      const place = { start, end: ends[count] };
      const { listNumbers } = nodes[count];
      for (let index = 0; index < listNumbers.length; index++) {
        const number = listNumbers[index];
        const earlier = placesByNumber[number];
        if (!earlier) places.set(lists[number], (placesByNumber[number] = [place]));
        else if (earlier[earlier.length - 1].end < place.end) earlier.push(place);
      }
    }
    if (harmlessEnd > harmlessUntil) harmlessUntil = harmlessEnd;
  }
  return places;
}
