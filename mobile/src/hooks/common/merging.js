// Brings a colleague's changes into a form that is being edited.
import difference from 'lodash/difference';
import isEqualWith from 'lodash/isEqualWith';
import isObject from 'lodash/isObject';
import union from 'lodash/union';

export const CONFLICT = Symbol('conflict');

const asTyped = value => String(value ?? '');

/** As a field shows them: 120 is "120", and null is blank. */
export const isSameInput = (one, other) =>
  isEqualWith(one, other, (a, b) =>
    isObject(a) || isObject(b) ? undefined : asTyped(a) === asTyped(b),
  );

export const haveSameItems = (...lists) =>
  lists.every(
    list =>
      Array.isArray(list) &&
      list.length === lists[0].length &&
      list.every((item, at) => item.id && item.id === lists[0][at].id),
  );

/**
 * One part of a form, given the `base` that the user started from, `mine` as typed and `theirs` as
 * now saved. Gives the value to show, or CONFLICT. Each member of a set is a part of its own, as is
 * each item of a list whose ids and order are untouched. Without a base, any difference is a
 * conflict. One that `wasSent` counts as changed even if it has been put back.
 */
export function mergePart({ base, mine, theirs, wasSent, isSet }) {
  const isTheirs = value => isSameInput(value, theirs);
  if (isTheirs(mine)) return mine;
  if (base === undefined) return CONFLICT;
  if (isTheirs(base)) return mine;
  if (isSet) return union(difference(theirs, difference(base, mine)), difference(mine, base));
  if (wasSent) return CONFLICT;
  if (isSameInput(mine, base)) return theirs;
  if (!haveSameItems(base, mine, theirs)) return CONFLICT;
  const items = mine.map((item, at) =>
    mergePart({ base: base[at], mine: item, theirs: theirs[at] }),
  );
  return items.includes(CONFLICT) ? CONFLICT : items;
}
