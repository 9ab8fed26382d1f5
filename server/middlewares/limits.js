// Request limits. Each is a function of the runtime, so that every server counts for itself.
import { finished } from 'node:stream';
import { ipKeyGenerator, MemoryStore, rateLimit } from 'express-rate-limit';
import { Refusal } from '../../rules/errors/index.js';

const MINUTE = 60000;

export const byAddress = request => ipKeyGenerator(request.ip ?? '');
export const byCaller = request => request.scope.callerId;
export const byField = name => request => request.input.body[name];

const refusalUntil = resetTime =>
  new Refusal('too_many_requests', {
    minutes: Math.max(1, Math.ceil((resetTime - Date.now()) / MINUTE)),
  });

export const limitRequests =
  ({ by, max, minutes }) =>
  () =>
    rateLimit({
      windowMs: minutes * MINUTE,
      limit: max,
      keyGenerator: by,
      validate: false,
      handler: (request, _response, next) => next(refusalUntil(request.rateLimit.resetTime)),
    });

/**
 * Counts only guesses that were wrong: a whole hospital shares one address. No more are under
 * way at once than may still be wrong, or a burst would pass before any had been counted.
 */
export const limitWrongGuesses =
  ({ by, max, minutes }) =>
  () => {
    const store = new MemoryStore();
    store.init({ windowMs: minutes * MINUTE });
    const underWay = new Set();

    function track(key, response) {
      const guess = { key };
      guess.counted = new Promise(resolve => finished(response, resolve))
        .then(() => [400, 404].includes(response.statusCode) && store.increment(key))
        .then(() => underWay.delete(guess));
      underWay.add(guess);
    }

    return async (request, response, next) => {
      const key = by(request);
      for (;;) {
        const wrong = await store.get(key);
        const left = max - (wrong?.resetTime > Date.now() ? wrong.totalHits : 0);
        if (left <= 0) throw refusalUntil(wrong.resetTime);
        const rivals = [...underWay].filter(guess => guess.key === key);
        if (rivals.length < left) break;
        await Promise.race(rivals.map(({ counted }) => counted));
      }
      track(key, response);
      next();
    };
  };
