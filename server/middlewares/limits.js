// Request limits. Each is a function of the runtime, whose Redis, if any, holds the counts of
// all servers. Without its counts a limited route refuses, rather than letting guesses through.
import { finished } from 'node:stream';
import { setTimeout as pause } from 'node:timers/promises';
import { ipKeyGenerator, MemoryStore, rateLimit } from 'express-rate-limit';
import random from 'lodash/random.js';
import { RedisStore } from 'rate-limit-redis';
import { Refusal } from '../../rules/errors/index.js';
import { logFailure } from '../config/logger.js';
import { keyedHash } from '../services/accounts/secrets.js';

const MINUTE = 60000;

export const byAddress = request => `address ${ipKeyGenerator(request.ip ?? '')}`;
export const byCaller = request => `caller ${request.scope.callerId}`;
export const byField = name => request => `${name} ${request.input.body[name]}`;

const refusalUntil = resetTime =>
  new Refusal('too_many_requests', {
    minutes: Math.max(1, Math.ceil((resetTime - Date.now()) / MINUTE)),
  });

/** Hashed, so that Redis holds no e-mail address or invite code. */
const keyOf = (request, by) =>
  keyedHash(request.scope, 'limit', `${request.method} ${request.route.path} ${by(request)}`);

function createStore({ redis, clinicKey }, name, minutes) {
  const store = redis
    ? new RedisStore({
        prefix: `${clinicKey}:${name}:${minutes}:`,
        sendCommand: (...command) => redis.commands.sendCommand(command),
      })
    : new MemoryStore();
  // Redis's scripts are loaded again when first needed, so a failure here does no harm.
  store.init({ windowMs: minutes * MINUTE })?.catch(() => {});
  const orRefuse = method => key =>
    store[method](key).catch(error => {
      logFailure('counting requests', error);
      throw new Refusal('unavailable');
    });
  return Object.fromEntries(
    ['get', 'increment', 'decrement', 'resetKey'].map(method => [method, orRefuse(method)]),
  );
}

// For each request's scope, the functions that take it off the counts again.
const refunds = new WeakMap();

export const limitRequests =
  ({ by, max, minutes }) =>
  runtime => {
    const store = createStore(runtime, 'requests', minutes);
    const limiter = rateLimit({
      store,
      windowMs: minutes * MINUTE,
      limit: max,
      keyGenerator: request => keyOf(request, by),
      validate: false,
      handler: (request, _response, next) => next(refusalUntil(request.rateLimit.resetTime)),
    });
    return (request, response, next) => {
      const refund = () => store.decrement(keyOf(request, by));
      refunds.set(request.scope, [...(refunds.get(request.scope) ?? []), refund]);
      return limiter(request, response, next);
    };
  };

/**
 * Wraps a route's `handle`, so that a request refused with `code` uses up no `limitRequests`.
 * The limiter's own option for failures would also spare every request whose caller hangs up.
 */
export const uncountedIf = (code, handle) => (scope, input) =>
  handle(scope, input).catch(async error => {
    if (error.code === code) await Promise.all(refunds.get(scope).map(refund => refund()));
    throw error;
  });

/**
 * Counts only guesses that were wrong: a whole hospital shares one address. No more are under
 * way at once than may still be wrong, or a burst would pass before any had been counted.
 */
export const limitWrongGuesses =
  ({ by, max, minutes }) =>
  runtime => {
    const wrongGuesses = createStore(runtime, 'wrong', minutes);
    // The window is short, so that guesses on a server that died soon stop counting.
    const underWay = createStore(runtime, 'guessing', 1);

    async function takePlace(key) {
      for (;;) {
        const { totalHits: place } = await underWay.increment(key);
        const wrong = await wrongGuesses.get(key);
        const left = max - (wrong?.resetTime > Date.now() ? wrong.totalHits : 0);
        if (place <= left) return;
        await underWay.decrement(key);
        if (left <= 0) throw refusalUntil(wrong.resetTime);
        await pause(random(10, 100));
      }
    }

    async function leavePlace(key, { statusCode }) {
      if ([400, 404].includes(statusCode)) await wrongGuesses.increment(key);
      await underWay.decrement(key);
    }

    return async (request, response, next) => {
      const key = keyOf(request, by);
      await takePlace(key);
      // The store has logged its own failure, and the answer has gone.
      finished(response, () => leavePlace(key, response).catch(() => {}));
      next();
    };
  };
