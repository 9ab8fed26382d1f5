// Makes a create safe to repeat, for a client that never heard the answer.
import { createHash } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import { Refusal } from '../../rules/errors/index.js';

/** Resolves with the earlier request under this id, if there is one. Most are new, so it inserts first. */
async function claim(scope, row) {
  await scope.flush();
  try {
    await scope.requests.create(row);
    await scope.flush();
    return null;
  } catch (error) {
    if (error.code !== 'id_in_use') throw error;
    const earlier = await scope.requests.findOne({ id: row.id });
    if (earlier?.fingerprint !== row.fingerprint) throw new Refusal('id_in_use');
    return earlier;
  }
}

/**
 * Runs `create` once per client id. A repeat gets what `replay` reads back; without `replay`
 * the first result is stored, so use that only for results that hold no patient data.
 */
export function createOnce(scope, { id, request, create, replay }) {
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([scope.callerId, request]))
    .digest('base64url');
  return scope.write(async () => {
    const earlier = await claim(scope, { id, fingerprint, result: { id } });
    if (earlier) return replay ? replay(scope, earlier.result.id) : earlier.result;
    const result = await create();
    const kept = replay ? { id: result.id } : (result ?? null);
    if (!isEqual(kept, { id })) await scope.requests.update({ id }, { result: kept });
    return result;
  });
}
