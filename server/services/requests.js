// Makes a create safe to repeat, for a client that never heard the answer.
import { createHash } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import { Refusal } from '../../rules/errors/index.js';

/**
 * Runs `create` once per client id. A repeat gets what `replay` reads back; without `replay`
 * the first result is stored, so use that only for results that hold no patient data.
 */
export async function createOnce(scope, { id, request, create, replay }) {
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([scope.callerId, request]))
    .digest('base64url');

  async function createFirst() {
    await scope.requests.create({ id, fingerprint, result: { id } });
    const result = await create();
    const kept = replay ? { id: result.id } : (result ?? null);
    if (!isEqual(kept, { id })) await scope.requests.update({ id }, { result: kept });
    return result;
  }

  async function repeatOr(otherwise) {
    const earlier = await scope.requests.findOne({ id });
    if (!earlier) return otherwise();
    if (earlier.fingerprint !== fingerprint) throw new Refusal('id_in_use');
    return replay ? replay(scope, earlier.result.id) : earlier.result;
  }

  // A failed try would spoil a larger write. On its own it is the quicker way: most ids are new.
  if (scope.isWriting) return repeatOr(createFirst);
  return scope.write(createFirst).catch(error => {
    if (!(error instanceof Refusal)) throw error;
    return repeatOr(() => Promise.reject(error));
  });
}
