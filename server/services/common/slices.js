// Work on many rows at once, without holding up other requests.
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';

const SLICE = 500;
const ROWS_PER_PAGE = 200;
const LONGEST_PAUSE_MS = 50;

export const PATIENTS_PER_WRITE = 200;

/** Does one step of a long task. If other requests came meanwhile, they then get as much time. */
export async function withYield({ runtime, isWriting }, step) {
  if (isWriting) throw new Error('A write must not pause: it holds the studio’s lock.');
  const { callCount } = runtime;
  const startedAt = performance.now();
  const result = await step();
  const stepMs = performance.now() - startedAt;
  await nextTurn();
  if (runtime.callCount > callCount) {
    await pause(Math.min(stepMs, LONGEST_PAUSE_MS));
  }
  return result;
}

export async function inSlices(list, work, size = SLICE) {
  for (const [index, slice] of chunk(list, size).entries()) {
    if (index > 0) await nextTurn();
    await work(slice);
  }
}

/** Walks a table's `page` query to its end. */
export async function inPages(table, query, work) {
  let cursor;
  async function takePage() {
    const page = await table.page(query, { cursor, limit: ROWS_PER_PAGE });
    await work(page.items);
    return page.nextCursor;
  }
  do cursor = await withYield(table.scope, takePage);
  while (cursor);
}
