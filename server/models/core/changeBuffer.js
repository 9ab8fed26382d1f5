// Sends a MySQL transaction's changes together with its next read. A studio's writes take turns, so
// each round trip holds up the rest: one trip for each change cost replies a third of their rate.
import sumBy from 'lodash/sumBy.js';

const MOST_BUFFERED_VALUES = 1000;

/** `send(statements)` resolves with the last one's result, and stops at the first that fails. */
export function bufferChanges(send) {
  const buffered = [];
  const flush = async () => buffered.length > 0 && send(buffered.splice(0));
  return {
    flush,
    execute: (sql, values = []) => send([...buffered.splice(0), { sql, values }]),
    async change(sql, values = []) {
      buffered.push({ sql, values });
      if (sumBy(buffered, 'values.length') > MOST_BUFFERED_VALUES) await flush();
    },
  };
}
