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

/** The last unit at which the next word may start. */
function reachOf(gap, from, places) {
  let reach = from + gap.most;
  for (const barrier of gap.barriers) {
    const found = places.get(barrier);
    const next = found?.[firstFrom(found, from)];
    if (next && next.end <= reach) reach = next.end - 1;
  }
  return reach;
}

/** The places of the first match that `accept` takes, one for each list. */
export function findWording(steps, { units, places }, accept) {
  if (!steps.every(({ words }) => places.has(words))) return undefined;
  const match = [];

  function continues(index) {
    if (index === steps.length) return accept(match);
    const { words, gap } = steps[index];
    const candidates = places.get(words);
    const from = match[index - 1].end;
    let at = firstFrom(candidates, from);
    if (at === candidates.length || candidates[at].start > from + gap.most) return false;
    const reach = reachOf(gap, from, places);
    for (; at < candidates.length && candidates[at].start <= reach; at++) {
      const { start } = candidates[at];
      if (start > from && units[gap.within][start] !== units[gap.within][from - 1]) break;
      match[index] = candidates[at];
      if (continues(index + 1)) return true;
    }
    return false;
  }

  for (const first of places.get(steps[0].words)) {
    match[0] = first;
    if (continues(1)) return match;
  }
  return undefined;
}
