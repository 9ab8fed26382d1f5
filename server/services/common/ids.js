// Ids for many rows at once. They count up from a random prefix, which fills an index in order and so
// spares most of its page writes.
import { randomUUID } from 'node:crypto';

const FIRST = 100000000000;

/** Returns the function that gives the next id. */
export function idCounter() {
  const prefix = randomUUID().slice(0, -String(FIRST).length);
  let next = FIRST;
  return () => `${prefix}${next++}`;
}
