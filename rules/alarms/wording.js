// How a vocabulary puts word lists together, and how the result is found in a text.

/** Every way to take one word from each list, as one list. */
export const combine = (...lists) =>
  lists.reduce((heads, tails) => heads.flatMap(head => tails.map(tail => head + tail)));

/** Up to `most` units may stand here, with no comma and no word of the `barriers` lists. */
export const inClause = (most, ...barriers) => ({ most, barriers, within: 'clause' });

/** The same, but commas may stand here too. */
export const inSentence = (most, ...barriers) => ({ most, barriers, within: 'sentence' });

const NEXT_TO = { most: 0, barriers: [] };

/** A word of each list, in order. Two lists with no gap between them must touch. */
export const wording = (...parts) =>
  parts.flatMap((words, index) => {
    if (!Array.isArray(words)) return [];
    const before = parts[index - 1];
    return { words, gap: before?.within ? before : NEXT_TO };
  });

export const listsOf = steps => steps.flatMap(({ words, gap }) => [words, ...gap.barriers]);

/** The index of the first place that starts at `unit` or later. */
export function firstFrom(places, unit) {
  let [low, high] = [0, places.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (places[middle].start < unit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Cuts `reach`, the last unit at which the next word may start, at the first barrier. */
function beforeBarriers(from, reach, barriers) {
  for (const places of barriers) {
    const next = places[firstFrom(places, from)];
    if (next && next.end <= reach) reach = next.end - 1;
  }
  return reach;
}

/** The places of the first match that `skips` lets through, one for each list. */
export function findWording(steps, { units, places }, skips) {
  if (!steps.every(({ words }) => places.has(words))) return undefined;
  const placesOf = steps.map(({ words }) => places.get(words));
  const barriersOf = steps.map(({ gap }) => gap.barriers.map(list => places.get(list) ?? []));
  const sectionsOf = steps.map(({ gap }) => units[gap.within]);
  const match = Array(steps.length);

  function continues(index, limit = units.length) {
    if (index === steps.length) return !skips(match);
    const candidates = placesOf[index];
    const from = match[index - 1].end;
    let reach = Math.min(from + steps[index].gap.most, limit);
    let at = firstFrom(candidates, from);
    if (at === candidates.length || candidates[at].start > reach) return false;
    reach = beforeBarriers(from, reach, barriersOf[index]);
    for (; at < candidates.length && candidates[at].start <= reach; at++) {
      const { start } = candidates[at];
      if (start > from && sectionsOf[index][start] !== sectionsOf[index][from - 1]) break;
      match[index] = candidates[at];
      if (continues(index + 1)) return true;
    }
    return false;
  }

  // A second word belongs to the nearest first word: in 胸闷，没有胸口疼, to 胸口.
  const firsts = placesOf[0];
  for (let at = 0; at < firsts.length; at++) {
    match[0] = firsts[at];
    const hasRival = at + 1 < firsts.length && firsts[at + 1].start >= firsts[at].end;
    if (continues(1, hasRival ? firsts[at + 1].end - 1 : units.length)) return match;
  }
  return undefined;
}
