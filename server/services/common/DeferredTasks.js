import { logFailure } from '../../config/logger.js';

/** Runs a task shortly, once for however many times it is asked for in the meantime. */
export class DeferredTasks {
  #waiting = new Map();
  #running = new Set();
  #isFinished = false;

  schedule(key, delayMs, task) {
    if (this.#isFinished || this.#waiting.has(key)) return;
    this.#waiting.set(key, { task, timer: setTimeout(() => this.#start(key), delayMs) });
  }

  #start(key) {
    const { task, timer } = this.#waiting.get(key);
    clearTimeout(timer);
    this.#waiting.delete(key);
    const run = task()
      .catch(error => logFailure('a deferred task', error))
      .then(() => this.#running.delete(run));
    this.#running.add(run);
  }

  cancelAll() {
    this.#waiting.forEach(({ timer }) => clearTimeout(timer));
    this.#waiting.clear();
  }

  async runWaiting() {
    for (const key of [...this.#waiting.keys()]) this.#start(key);
    await Promise.all(this.#running);
  }

  /** For shutdown: runs what is waiting now, and takes no more. */
  finish() {
    this.#isFinished = true;
    return this.runWaiting();
  }
}
