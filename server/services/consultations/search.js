// Finds threads by the text of their messages. No index serves "any part of a Chinese sentence"
// on both databases, so threads are read in inbox order, a few at a time, until a page is full.
import { setImmediate as nextTurn } from 'node:timers/promises';
import keyBy from 'lodash/keyBy.js';
import { excerptAround } from '../../../rules/excerpt.js';
import { CONTAINS_NEEDLE } from './messages.js';

const THREADS_PER_SLICE = 50;

async function hitsIn(scope, threads, needle) {
  const hits = await scope.messages.select({
    columns: 'threadId, MAX(seq) AS seq, COUNT(*) AS total',
    match: { threadId: threads.map(({ id }) => id) },
    where: [CONTAINS_NEEDLE],
    params: { needle },
    groupBy: 'threadId',
  });
  return keyBy(hits, 'threadId');
}

/** A map from thread id to its newest hit, if it has one, with more than `limit` entries if there are. */
export async function searchThreads(scope, { threads, needle, byPatient }, { cursor, limit }) {
  const query = {
    ...threads,
    columns: `id, inboxKey, ${byPatient ? byPatient.condition : 0} AS isOfPatient`,
    params: { ...threads.params, ...byPatient.params },
  };
  const found = new Map();
  let slice = { nextCursor: cursor };
  do {
    // Other requests get their turn between slices.
    await nextTurn();
    slice = await scope.consultations.page(query, {
      cursor: slice.nextCursor,
      limit: THREADS_PER_SLICE,
    });
    const hits = await hitsIn(scope, slice.items, needle);
    for (const { id, isOfPatient } of slice.items) {
      if (isOfPatient || hits[id]) found.set(id, hits[id]);
    }
  } while (slice.nextCursor && found.size <= limit);
  return found;
}

/** Gives each row its newest matching message as `hit`, and the number of them as `hitCount`. */
export async function withHits(scope, rows, found, query) {
  const hits = rows.map(({ id }) => found.get(id)).filter(Boolean);
  if (hits.length === 0) return rows;
  const messages = await scope.messages.select({
    columns: 'id, threadId, seq, internal, senderKind, senderName, text, withdrawnAt, sentAt',
    where: [hits.map((_, at) => `(threadId = :thread${at} AND seq = :seq${at})`).join(' OR ')],
    params: Object.fromEntries(
      hits.flatMap(({ threadId, seq }, at) => [
        [`thread${at}`, threadId],
        [`seq${at}`, seq],
      ]),
    ),
  });
  const byThread = keyBy(messages, 'threadId');
  return rows.map(row => {
    const hit = byThread[row.id];
    if (!hit) return row;
    const text = excerptAround(hit.text, query).join('');
    return { ...row, hit: { ...hit, text }, hitCount: found.get(row.id).total };
  });
}
