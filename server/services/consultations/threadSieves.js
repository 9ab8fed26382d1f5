// Each thread's sieve lets a search skip its messages. Sieves are brought up to date in the
// background, so that no message waits for one; a thread that is ahead of its sieve is just read.
import groupBy from 'lodash/groupBy.js';
import { inSlices } from '../slices.js';
import { probesFor, widenSieve } from './sieve.js';

const THREADS_PER_WRITE = 20;

export const WITH_SIEVE = 'LEFT JOIN thread_sieves ON thread_sieves.threadId = consultations.id';
const IS_AHEAD = 'lastSeq > COALESCE(sievedSeq, 0)';

/** SQL that is false only for a thread, joined `WITH_SIEVE`, in which no message has the needle. */
export function mayContain(needle) {
  const tests = probesFor(needle).map(
    ({ position, digits }) => `INSTR('${digits}', SUBSTR(sieve, ${position}, 1)) > 0`,
  );
  return tests.length > 0 ? `(${IS_AHEAD} OR ${tests.join(' AND ')})` : '1';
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
    where: [IS_AHEAD],
  });
  const ids = ahead.map(({ id }) => id);
  await inSlices(ids, slice => sieveThreads(scope, slice), THREADS_PER_WRITE);
}
