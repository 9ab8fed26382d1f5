// Runs a studio's writes one after another, so that services need no locks of their own.
// Writes that wait together share one commit, each inside its own savepoint.

const BATCH_SIZE = 16;

export class WriteQueue {
  #lanes = new Map();

  constructor(sequelize, isEmbedded) {
    Object.assign(this, { sequelize, isEmbedded });
  }

  /** Resolves with the work's result once it is committed. Account writes pass no studio. */
  run(studioId, work) {
    const lane = this.isEmbedded ? null : studioId;
    return new Promise((resolve, reject) => {
      const isIdle = !this.#lanes.has(lane);
      if (isIdle) this.#lanes.set(lane, []);
      this.#lanes.get(lane).push({ work, resolve, reject });
      if (isIdle) this.#drain(lane);
    });
  }

  async #drain(lane) {
    const waiting = this.#lanes.get(lane);
    while (waiting.length > 0) {
      const batch = waiting.splice(0, BATCH_SIZE);
      try {
        const settlers = await this.sequelize.transaction(transaction =>
          this.#runBatch(lane, batch, transaction),
        );
        settlers.forEach(settle => settle());
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    this.#lanes.delete(lane);
  }

  async #runBatch(lane, batch, transaction) {
    const execute = sql => this.sequelize.query(sql, { transaction, replacements: { lane } });
    if (!this.isEmbedded) {
      // The row lock extends the queue to other server processes.
      await execute(
        lane
          ? 'SELECT id FROM studios WHERE id = :lane FOR UPDATE'
          : 'SELECT id FROM account_lock FOR UPDATE',
      );
    }
    const settlers = [];
    for (const { work, resolve, reject } of batch) {
      if (batch.length > 1) await execute('SAVEPOINT job');
      try {
        const result = await work(transaction);
        settlers.push(() => resolve(result));
      } catch (error) {
        if (batch.length === 1) throw error;
        await execute('ROLLBACK TO SAVEPOINT job');
        settlers.push(() => reject(error));
      }
    }
    return settlers;
  }
}
