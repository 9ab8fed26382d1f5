// A test can reload sooner than any person, before the app has stored what was just typed.
import { eventually } from '../../server/__tests__/support/expectations.js';

/**
 * In every page of a browser context, counts the unfinished steps that storing can wait for:
 * IndexedDB, Web Crypto, and the timers without a delay between one piece and the next. Each step
 * starts the next within the task that ends it, so the count is zero only when all is stored.
 */
export const watchStorage = context =>
  context.addInitScript(() => {
    const pending = (window.pendingStorageSteps = new Set());

    /** Calls `track(result, args)` after each call of the method. */
    function after(owner, method, track) {
      const original = owner[method];
      owner[method] = function (...args) {
        const result = original.apply(this, args);
        track(result, args);
        return result;
      };
    }
    const untilEvent =
      (...events) =>
      step => {
        pending.add(step);
        events.forEach(event => step.addEventListener(event, () => pending.delete(step)));
      };

    after(IDBFactory.prototype, 'open', untilEvent('success', 'error'));
    after(IDBDatabase.prototype, 'transaction', untilEvent('complete', 'abort'));

    const { setTimeout } = window;
    after(window, 'setTimeout', (timer, [, delay]) => {
      if (delay !== undefined) return;
      pending.add(timer);
      // Timers of one delay run in the order they were set.
      setTimeout(() => pending.delete(timer));
    });

    if (!window.isSecureContext) return;
    for (const method of ['encrypt', 'decrypt', 'generateKey']) {
      after(SubtleCrypto.prototype, method, step => {
        const end = () => pending.delete(step);
        pending.add(step);
        step.then(end, end);
      });
    }
  });

export const waitForStorage = page =>
  eventually(async () => {
    const count = await page.evaluate(() => window.pendingStorageSteps?.size);
    if (count > 0) throw new Error(`The page is still storing: ${count} steps are unfinished.`);
  });
