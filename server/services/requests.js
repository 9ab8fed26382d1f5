// Makes a create safe to repeat, for a client that never heard the answer.
import { createHash } from 'node:crypto';
import { Refusal } from '../../rules/errors/index.js';

/**
 * Runs `create` once per client id. A repeat gets what `replay` reads back; without `replay`
 * the first result is stored, so use that only for results that hold no patient data.
 */
export function createOnce(scope, { id, request, create, replay }) {
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([scope.callerId, request]))
    .digest('base64url');
  return scope.write(async () => {
    const earlier = await scope.requests.findOne({ id });
    if (earlier && earlier.fingerprint !== fingerprint) throw new Refusal('id_in_use');
    if (earlier) return replay ? replay(scope, earlier.result.id) : earlier.result;
    const result = await create();
    await scope.requests.create({ id, fingerprint, result: replay ? { id: result.id } : result });
    return result;
  });
}
