// Work on many rows at once, without holding up other requests.
import { setImmediate as nextTurn } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';

export const SLICE = 500;

export async function inSlices(list, work, size = SLICE) {
  for (const [index, slice] of chunk(list, size).entries()) {
    if (index > 0) await nextTurn();
    await work(slice);
  }
}

/** Walks a table's `page` query to its end. */
export async function inPages(table, query, work) {
  let cursor;
  do {
    const page = await table.page(query, { cursor, limit: SLICE });
    await work(page.items);
    cursor = page.nextCursor;
    await nextTurn();
  } while (cursor);
}
