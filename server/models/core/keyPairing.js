// A database remembers which signing key it is used with. A server with another DATA_DIR would
// refuse every device's token and miss every image, so it is stopped before it serves anyone.
import { fingerprintOf } from '../../config/secret.js';
import { SetupError } from '../../config/settings.js';

export async function pairWithKey({ execute }, secret) {
  const fingerprint = fingerprintOf(secret);
  const [paired] = await execute('SELECT fingerprint FROM key_pairing');
  if (!paired) {
    await execute('INSERT INTO key_pairing VALUES (?)', [fingerprint]);
  } else if (paired.fingerprint !== fingerprint) {
    throw new SetupError(
      'This database belongs with another secret.key. Set DATA_DIR to the folder that it was used with, or restore a backup. If the key is lost for good, see "A lost key" in docs/operations.md.',
    );
  }
}
