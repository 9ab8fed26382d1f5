// Makes a create safe to repeat, for a client that never heard the answer.
import { createHash } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import { Refusal } from '../../../rules/errors/index.js';
import { inSlices } from './slices.js';

// Twice as long as a member's phone stays signed in without reaching the server.
export const KEY_LIFETIME_DAYS = 180;

const fingerprintOf = (scope, request) =>
  createHash('sha256')
    .update(JSON.stringify([scope.callerId, request]))
    .digest('base64url');

/**
 * Runs `create` under a client's id, and fails the write if that id has been used. A repeat is to get
 * what `replay` reads back; without `replay` the result is stored, so it must hold no patient data.
 */
export async function createUnderKey(scope, { id, request, replay }, create) {
  await scope.idempotencyKeys.create({
    id,
    fingerprint: fingerprintOf(scope, request),
    result: { id },
  });
  const result = await create();
  const kept = replay ? { id: result.id } : (result ?? null);
  if (!isEqual(kept, { id })) await scope.idempotencyKeys.update({ id }, { result: kept });
  return result;
}

/** The answer to a repeat of an earlier create. If the id is new, it is that of `otherwise`. */
export async function replayOr(scope, { id, request, replay }, otherwise) {
  const earlier = await scope.idempotencyKeys.findOne({ id });
  if (!earlier) return otherwise();
  if (earlier.fingerprint !== fingerprintOf(scope, request)) throw new Refusal('id_in_use');
  return replay ? replay(scope, earlier.result.id) : earlier.result;
}

export async function deleteExpiredKeys(scope) {
  const cutOff = scope.localTime().minus({ days: KEY_LIFETIME_DAYS }).toUTC().toISO();
  const expired = await scope.idempotencyKeys.distinct(
    'id',
    {},
    { where: ['createdAt < :cutOff'], params: { cutOff } },
  );
  await inSlices(expired, id => scope.write(() => scope.idempotencyKeys.destroy({ id })));
}
