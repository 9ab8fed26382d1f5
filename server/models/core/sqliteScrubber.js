// Takes deleted rows out of the embedded database's files. `secure_delete` zeroes a row where it
// lies, but earlier copies stay in the write-ahead log and, now and then, in a page's unused space.
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

const VACUUM_WORKER = new URL('./vacuumWorker.js', import.meta.url);

export class SqliteScrubber {
  // The last run may have been killed straight after a deletion.
  #isLogDue = true;
  vacuuming = null;

  /** `checkpointer` is a connection that never waits for a lock. */
  constructor(checkpointer, writer) {
    Object.assign(this, { checkpointer, writer });
  }

  /** Empties the log now or, if a backup or a write is using it, at a later `retryLog`. */
  emptyLog() {
    this.#isLogDue = true;
    this.retryLog();
  }

  retryLog() {
    if (!this.#isLogDue) return;
    this.#isLogDue = this.checkpointer.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0;
  }

  /**
   * Rewrites the file in another thread, if a patient has been deleted since the last time: its
   * `user_version` is the number of tombstones then. Reads go on, and writes await `vacuuming`.
   */
  async vacuum() {
    while (this.writer.inTransaction) await nextTurn();
    const deletionCount = this.checkpointer
      .prepare('SELECT COUNT(*) FROM tombstones')
      .pluck()
      .get();
    const doneAt = this.checkpointer.pragma('user_version', { simple: true });
    if (this.vacuuming || doneAt === deletionCount) return;
    const workerData = { file: this.writer.name, deletionCount };
    this.vacuuming = once(new Worker(VACUUM_WORKER, { workerData }), 'exit').finally(() => {
      this.vacuuming = null;
      this.#isLogDue = true;
    });
    await this.vacuuming;
  }
}
