// Records the opening of files without making a read wait for a write: one entry per member and
// patient in each period, stored in batches. With several servers, each may add one.
import { newEntry } from './entries.js';

const PERIOD_MS = 10 * 60000;
const BATCH_MS = 500;
const RETRY_MS = 10000;

class Openings {
  #period = null;
  #seen = new Set();
  #waiting = [];
  #unconfirmed = [];
  #storing = Promise.resolve();

  constructor(runtime, studio) {
    Object.assign(this, { runtime, studio });
  }

  /** `source` names what was read; `findPatientIds` is spared when that was read lately. */
  async note(scope, source, findPatientIds) {
    const period = Math.floor(this.runtime.clock() / PERIOD_MS);
    if (period !== this.#period) this.#seen.clear();
    this.#period = period;

    const sourceKey = `${scope.user.id} read ${source}`;
    if (this.#seen.has(sourceKey)) return;
    for (const fileId of await findPatientIds()) {
      const fileKey = `${scope.user.id} opened ${fileId}`;
      if (this.#seen.has(fileKey)) continue;
      this.#seen.add(fileKey);
      this.#waiting.push({ ...newEntry(scope, { action: 'opened' }), fileId, fileCount: 1 });
      this.#storeIn(BATCH_MS);
    }
    this.#seen.add(sourceKey);
  }

  /** Resolves once everything noted so far is committed. */
  store() {
    const storeWaiting = () => this.#storeWaiting();
    this.#storing = this.#storing.then(storeWaiting, storeWaiting);
    return this.#storing;
  }

  async #storeWaiting() {
    const scope = this.runtime.openScope({ studio: this.studio });
    const retriedIds = this.#unconfirmed.map(({ id }) => id);
    this.#unconfirmed = [...this.#unconfirmed, ...this.#waiting.splice(0)];
    if (this.#unconfirmed.length === 0) return;
    try {
      await scope.write(async () => {
        // A try that failed here may have been committed all the same.
        if (retriedIds.length > 0) await scope.auditEntries.destroy({ id: retriedIds });
        await scope.auditEntries.createMany(this.#unconfirmed);
      });
      this.#unconfirmed = [];
    } catch (error) {
      this.#storeIn(RETRY_MS);
      throw error;
    }
  }

  #storeIn(delayMs) {
    this.runtime.deferred.schedule(`openings ${this.studio.id}`, delayMs, () => this.store());
  }
}

const byRuntime = new WeakMap();

export function openingsOf({ runtime, studio }) {
  if (!byRuntime.has(runtime)) byRuntime.set(runtime, new Map());
  const byStudio = byRuntime.get(runtime);
  if (!byStudio.has(studio.id)) byStudio.set(studio.id, new Openings(runtime, studio));
  return byStudio.get(studio.id);
}
