// Each thread's sieve lets a search skip its messages. Sieves are brought up to date in the
// background, so that no message waits for one; messages newer than their sieve are just read.
import groupBy from 'lodash/groupBy.js';
import { inSlices } from '../slices.js';
import { probesFor, widenSieve } from './sieve.js';

const THREADS_PER_WRITE = 20;

export const WITH_SIEVE = 'LEFT JOIN thread_sieves ON thread_sieves.threadId = consultations.id';

/** SQL for a thread joined `WITH_SIEVE`: the seq up to which no message can contain the needle. */
export function ruledOutUpTo(needle) {
  const tests = probesFor(needle).map(
    ({ position, digits }) => `INSTR('${digits}', SUBSTR(sieve, ${position}, 1)) > 0`,
  );
  return `CASE WHEN NOT (${['1', ...tests].join(' AND ')}) THEN sievedSeq ELSE 0 END`;
}

const sieveThreads = (scope, ids) =>
  scope.write(async () => {
    const threads = await scope.consultations.findAll(
      { id: ids },
      { columns: 'id, lastSeq, sieve', join: WITH_SIEVE },
    );
    const unsieved = await scope.consultations.findAll(
      { id: ids },
      {
        columns: 'consultations.id, searchText',
        join: `${WITH_SIEVE} JOIN messages
          ON messages.threadId = consultations.id AND seq > COALESCE(sievedSeq, 0)`,
      },
    );
    const byThread = groupBy(unsieved, 'id');
    const textsOf = id => byThread[id]?.map(({ searchText }) => searchText) ?? [];
    await scope.threadSieves.destroy({ threadId: ids });
    await scope.threadSieves.createMany(
      threads.map(({ id, lastSeq, sieve }) => ({
        threadId: id,
        sievedSeq: lastSeq,
        sieve: widenSieve(sieve, textsOf(id)),
      })),
    );
  });

export async function updateSieves(scope) {
  const ahead = await scope.consultations.select({
    columns: 'id',
    join: WITH_SIEVE,
    where: ['lastSeq > COALESCE(sievedSeq, 0)'],
  });
  const ids = ahead.map(({ id }) => id);
  await inSlices(ids, slice => sieveThreads(scope, slice), THREADS_PER_WRITE);
}
