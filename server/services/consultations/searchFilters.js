// Each thread has a Bloom filter that lets a search skip its messages. The filters are updated in
// the background, so that no message waits for one; a search reads the messages that are newer.
import groupBy from 'lodash/groupBy.js';
import { inSlices } from '../common/slices.js';
import { probesFor, addToFilter } from './bloomFilter.js';

const THREADS_PER_WRITE = 20;

export const WITH_SEARCH_FILTER =
  'LEFT JOIN search_filters ON search_filters.threadId = consultations.id';

/** SQL for a thread joined `WITH_SEARCH_FILTER`: the seq up to which no message can contain the needle. */
export function ruledOutUpTo(needle) {
  const tests = probesFor(needle).map(
    ({ position, digits }) => `INSTR('${digits}', SUBSTR(bits, ${position}, 1)) > 0`,
  );
  return `CASE WHEN NOT (${['1', ...tests].join(' AND ')}) THEN indexedSeq ELSE 0 END`;
}

async function indexThreads(scope, ids) {
  const threads = await scope.consultations.findAll(
    { id: ids },
    { columns: 'id, lastSeq, bits', join: WITH_SEARCH_FILTER },
  );
  const unindexed = await scope.consultations.findAll(
    { id: ids },
    {
      columns: 'consultations.id, searchText',
      join: `${WITH_SEARCH_FILTER} JOIN messages
          ON messages.threadId = consultations.id AND seq > COALESCE(indexedSeq, 0)`,
    },
  );
  const byThread = groupBy(unindexed, 'id');
  const textsOf = id => byThread[id]?.map(({ searchText }) => searchText) ?? [];
  await scope.searchFilters.destroy({ threadId: ids });
  await scope.searchFilters.createMany(
    threads.map(({ id, lastSeq, bits }) => ({
      threadId: id,
      indexedSeq: lastSeq,
      bits: addToFilter(bits, textsOf(id)),
    })),
  );
}

export async function updateSearchFilters(scope) {
  const ahead = await scope.consultations.select({
    columns: 'id',
    join: WITH_SEARCH_FILTER,
    where: ['lastSeq > COALESCE(indexedSeq, 0)'],
  });
  const ids = ahead.map(({ id }) => id);
  await inSlices(ids, slice => scope.write(() => indexThreads(scope, slice)), THREADS_PER_WRITE);
}
