import { setTimeout as pause } from 'node:timers/promises';

// At shutdown, long enough for a healthy mail server to confirm what it has been given.
const GRACE_MS = 2000;

/** The attempts to send that this process has under way. Nothing waits for them but shutdown. */
export class Attempts {
  #underWay = new Map();

  /** `group` is any name under which attempts are counted. */
  idsIn(group) {
    return [...this.#underWay].filter(([, one]) => one.group === group).map(([id]) => id);
  }

  /** `attempt(signal)` must not reject. Its signal aborts after `timeoutMs`, and at shutdown. */
  start({ id, group, timeoutMs }, attempt) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const done = attempt(controller.signal).finally(() => {
      clearTimeout(timer);
      this.#underWay.delete(id);
    });
    this.#underWay.set(id, { group, controller, done });
    return done;
  }

  whenDone() {
    return Promise.all([...this.#underWay.values()].map(({ done }) => done));
  }

  async stop() {
    await Promise.race([this.whenDone(), pause(GRACE_MS, null, { ref: false })]);
    this.#underWay.forEach(({ controller }) => controller.abort());
    await this.whenDone();
  }
}
