import { logFailure } from '../config/logger.js';

/** Runs a task shortly, once for however many times it is asked for in the meantime. */
export class SoonTasks {
  #timers = new Map();

  schedule(key, delayMs, task) {
    if (this.#timers.has(key)) return;
    const run = () => {
      this.#timers.delete(key);
      task().catch(error => logFailure('a deferred task', error));
    };
    this.#timers.set(key, setTimeout(run, delayMs));
  }

  cancelAll() {
    this.#timers.forEach(clearTimeout);
  }
}
