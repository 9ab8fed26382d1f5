// Request limits. Each is a function of the runtime, so that every server counts for itself.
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

/** Counts only guesses that were wrong: a whole hospital shares one address. */
export const limitWrongGuesses =
  ({ by, max, minutes }) =>
  () => {
    const store = new MemoryStore();
    store.init({ windowMs: minutes * MINUTE });
    return async (request, response, next) => {
      const key = by(request);
      const wrong = await store.get(key);
      if (wrong?.totalHits >= max && wrong.resetTime > Date.now())
        {throw refusalUntil(wrong.resetTime);}
      response.once(
        'finish',
        () => [400, 404].includes(response.statusCode) && store.increment(key),
      );
      next();
    };
  };
