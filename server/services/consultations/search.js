// Finds threads by the text of their messages. No index serves "any part of a Chinese sentence"
// on both databases, so the threads that pass their Bloom filters are read in inbox order, a few
// at a time, until a page is full.
import { setImmediate as nextTurn } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import { excerptAround } from '../../../rules/excerpt.js';
import { CONTAINS_NEEDLE } from './messages.js';
import { ruledOutUpTo, WITH_SEARCH_FILTER } from './searchFilters.js';

const THREADS_PER_READ = 25;
const THREADS_PER_SCAN = 200;

/** An SQL condition, with its params: the message is in one of these threads, relative to its `seq`. */
const atPlaces = (places, comparison) => ({
  condition: places
    .map((_, at) => `(threadId = :thread${at} AND seq ${comparison} :seq${at})`)
    .join(' OR '),
  params: Object.fromEntries(
    places.flatMap(({ threadId, seq }, at) => [
      [`thread${at}`, threadId],
      [`seq${at}`, seq],
    ]),
  ),
});

async function hitsIn(scope, threads, needle) {
  const starts = threads.map(({ id, ruledOutSeq }) => ({ threadId: id, seq: ruledOutSeq }));
  const { condition, params } = atPlaces(starts, '>');
  const hits = await scope.messages.select({
    columns: 'threadId, MAX(seq) AS seq, COUNT(*) AS total',
    where: [condition, CONTAINS_NEEDLE],
    params: { ...params, needle },
    groupBy: 'threadId',
  });
  return keyBy(hits, 'threadId');
}

/** A map from thread id to its newest hit, if it has one, with more than `limit` entries if there are. */
export async function searchThreads(scope, { threads, needle, byPatient }, { cursor, limit }) {
  const query = {
    ...threads,
    columns: `id, inboxKey, lastSeq, ${byPatient ? byPatient.condition : 0} AS isOfPatient,
      ${ruledOutUpTo(needle)} AS ruledOutSeq`,
    join: WITH_SEARCH_FILTER,
    params: { ...threads.params, ...byPatient.params },
  };
  const found = new Map();
  // A common word fills its page from the first slice, so that one is short.
  let paging = { cursor, limit: THREADS_PER_READ };
  for (;;) {
    const { items, nextCursor } = await scope.consultations.page(query, paging);
    const candidates = items.filter(one => one.isOfPatient || one.lastSeq > one.ruledOutSeq);
    for (const some of chunk(candidates, THREADS_PER_READ)) {
      const hits = await hitsIn(scope, some, needle);
      for (const { id, isOfPatient } of some) if (isOfPatient || hits[id]) found.set(id, hits[id]);
      if (found.size > limit) return found;
      await nextTurn();
    }
    if (!nextCursor) return found;
    paging = { cursor: nextCursor, limit: THREADS_PER_SCAN };
    await nextTurn();
  }
}

/** Gives each row its newest matching message as `hit`, and the number of them as `hitCount`. */
export async function withHits(scope, rows, found, query) {
  const hits = rows.map(({ id }) => found.get(id)).filter(Boolean);
  if (hits.length === 0) return rows;
  const { condition, params } = atPlaces(hits, '=');
  const messages = await scope.messages.select({
    columns: 'id, threadId, seq, internal, senderKind, senderName, text, withdrawnAt, sentAt',
    where: [condition],
    params,
  });
  const byThread = keyBy(messages, 'threadId');
  return rows.map(row => {
    const hit = byThread[row.id];
    if (!hit) return row;
    const text = excerptAround(hit.text, query).join('');
    return { ...row, hit: { ...hit, text }, hitCount: found.get(row.id).total };
  });
}
