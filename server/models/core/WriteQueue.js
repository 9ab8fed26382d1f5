// Runs a studio's writes one after another, so that services need no locks of their own.
// Writes that wait together share one commit, each inside its own savepoint.

const BATCH_SIZE = 16;

export class WriteQueue {
  #lanes = new Map();
  #draining = new Set();

  constructor(driver, isEmbedded) {
    Object.assign(this, { driver, isEmbedded });
  }

  /** Resolves with the work's result once it is committed. Account writes pass no studio. */
  run(studioId, work) {
    const lane = this.isEmbedded ? null : studioId;
    return new Promise((resolve, reject) => {
      const job = { work, resolve, reject };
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
          await this.#lock(lane, transaction);
          batch = waiting.splice(0, BATCH_SIZE);
          return this.#runBatch(batch, transaction);
        });
        settlers.forEach(settle => settle());
      } catch (error) {
        // If it could not even begin, the rest would only wait their turn to hear the same.
        (batch ?? waiting.splice(0)).forEach(({ reject }) => reject(error));
      }
    }
    this.#lanes.delete(lane);
  }

  /** The row lock extends the queue to other server processes. */
  async #lock(lane, { execute }) {
    if (this.isEmbedded) return;
    await execute(
      lane
        ? `SELECT id FROM studios WHERE id = ${this.driver.sequelize.escape(lane)} FOR UPDATE`
        : 'SELECT id FROM account_lock FOR UPDATE',
    );
  }

  async #runBatch(batch, transaction) {
    const isShared = batch.length > 1;
    const settlers = [];
    for (const [index, { work, resolve, reject }] of batch.entries()) {
      const fail = error => (settlers[index] = () => reject(error));
      if (isShared) await transaction.beginJob();
      try {
        const result = await work(transaction);
        settlers[index] = () => resolve(result);
        if (isShared) await transaction.endJob(fail);
      } catch (error) {
        if (!isShared) throw error;
        await transaction.undoJob();
        fail(error);
      }
    }
    return settlers;
  }
}
