// Runs a studio's writes one after another, so that services need no locks of their own.
// Writes that wait together share one commit, each inside its own savepoint.
import compact from 'lodash/compact.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { Standings } from './Standings.js';

const BATCH_SIZE = 16;

export class WriteQueue {
  #lanes = new Map();
  #draining = new Set();

  constructor(driver, isEmbedded) {
    Object.assign(this, { driver, isEmbedded });
  }

  /**
   * Resolves with the result of `work(transaction, standings)` once it is committed. Account writes
   * pass no studio. The standings hold that of `sessionId`.
   */
  run(studioId, work, sessionId) {
    const lane = this.isEmbedded ? null : studioId;
    return new Promise((resolve, reject) => {
      const job = { work, sessionId, resolve, reject };
      if (this.#lanes.has(lane)) {
        this.#lanes.get(lane).push(job);
      } else {
        this.#lanes.set(lane, [job]);
        const drained = this.#drain(lane).then(() => this.#draining.delete(drained));
        this.#draining.add(drained);
      }
    });
  }

  async whenIdle() {
    while (this.#draining.size > 0) await Promise.all(this.#draining);
  }

  async #drain(lane) {
    const waiting = this.#lanes.get(lane);
    while (waiting.length > 0) {
      let batch;
      try {
        const settlers = await this.driver.transaction(async transaction => {
          const next = waiting.slice(0, BATCH_SIZE);
          const standings = await this.#begin(lane, transaction, next);
          batch = waiting.splice(0, next.length);
          return this.#runBatch(batch, transaction, standings);
        });
        settlers.forEach(settle => settle());
      } catch (error) {
        // If it could not even begin, the rest would only wait their turn to hear the same.
        (batch ?? waiting.splice(0)).forEach(({ reject }) => reject(error));
      }
    }
    this.#lanes.delete(lane);
  }

  /** The row lock extends the queue to other server processes. It shares the standings' round trip. */
  async #begin(lane, transaction, jobs) {
    if (!this.isEmbedded) {
      await (lane
        ? transaction.change('SELECT id FROM studios WHERE id = ? FOR UPDATE', [lane])
        : transaction.change('SELECT id FROM account_lock FOR UPDATE'));
    }
    const sessionIds = uniq(compact(map(jobs, 'sessionId')));
    const standings = new Standings(this.driver, transaction, sessionIds);
    await standings.load();
    await transaction.flush();
    return standings;
  }

  /** Gives the functions that settle each job's promise, to be called after the commit. */
  async #runBatch(batch, transaction, standings) {
    const isShared = batch.length > 1;
    const settlers = [];
    for (const { work, resolve, reject } of batch) {
      if (isShared) await transaction.change('SAVEPOINT job');
      try {
        const result = await work(transaction, standings);
        await transaction.flush();
        settlers.push(() => resolve(result));
      } catch (error) {
        if (!isShared) throw error;
        // The job's savepoint may not have been sent yet, and an earlier job's must not be used.
        await transaction.flush().catch(() => {});
        // After a deadlock or a full disk the savepoint is gone, and so is the whole batch.
        await transaction.execute('ROLLBACK TO SAVEPOINT job').catch(() => Promise.reject(error));
        settlers.push(() => reject(error));
      }
    }
    return settlers;
  }
}
