// Work on many rows at once, without holding up other requests.
import { randomUUID } from 'node:crypto';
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

/** SQL: an id for each selected row. They count up from a random stem, which keeps indexes tidy. */
export const newIdColumn = () =>
  `CONCAT('${randomUUID().slice(0, -12)}', 100000000000 + ROW_NUMBER() OVER ())`;

export const idsOf = rows => rows.map(({ id }) => id);

export const patientIdsOf = rows => [...new Set(rows.map(({ patientId }) => patientId))];
