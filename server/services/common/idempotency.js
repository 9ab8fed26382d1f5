// Makes a create safe to repeat, for a client that never heard the answer.
import { createHash } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import { inSlices } from './slices.js';

// Twice as long as a member's phone stays signed in without reaching the server.
export const KEY_LIFETIME_DAYS = 180;

/**
 * Runs `create` once per client id. A repeat gets what `replay` reads back; without `replay`
 * the first result is stored, so use that only for results that hold no patient data.
 */
export async function createOnce(scope, { id, request, create, replay }) {
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([scope.callerId, request]))
    .digest('base64url');

  // Most ids are new, so inserting first saves a query.
  try {
    await scope.idempotencyKeys.create({ id, fingerprint, result: { id } });
  } catch (error) {
    const earlier = error.code === 'id_in_use' && (await scope.idempotencyKeys.findOne({ id }));
    if (earlier?.fingerprint !== fingerprint) throw error;
    return replay ? replay(scope, earlier.result.id) : earlier.result;
  }

  const result = await create();
  const kept = replay ? { id: result.id } : (result ?? null);
  if (!isEqual(kept, { id })) await scope.idempotencyKeys.update({ id }, { result: kept });
  return result;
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
