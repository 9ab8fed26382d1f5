import { setTimeout as pause } from 'node:timers/promises';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

/** The status and body of a call that has to be refused. */
export async function refusalOf(call) {
  const outcome = await call.then(
    result => ({ result }),
    error => ({ error }),
  );
  if (!outcome.error) throw new Error(`Expected a refusal, got ${JSON.stringify(outcome.result)}`);
  if (!outcome.error.response) throw outcome.error;
  return { status: outcome.error.response.status, ...outcome.error.response.data };
}

/** Repeats a check until it passes, for what arrives over a socket or on a screen. */
export async function eventually(check, timeoutMs = 30000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(20);
    }
  }
}

/** The error code of a call that has to be refused. */
export const codeOf = async call => (await refusalOf(call)).code;

/** Makes simultaneous calls, and counts their outcomes: `ok`, or the code of the refusal. */
export async function tallyOf(count, call) {
  const outcomes = times(count, index =>
    call(index).then(
      () => 'ok',
      error => error.response.data.code,
    ),
  );
  return countBy(await Promise.all(outcomes));
}
