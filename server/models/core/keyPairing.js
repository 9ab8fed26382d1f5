// A database remembers which signing key it is used with. A server with another DATA_DIR would
// refuse every device's token and miss every image, so it is stopped before it serves anyone.
import { SetupError } from '../../config/settings.js';

export const pairWithKey = ({ writes, sequelize }, fingerprint) =>
  writes.run(null, async ({ execute }) => {
    const [paired] = await execute('SELECT fingerprint FROM key_pairing');
    if (!paired) {
      await execute(`INSERT INTO key_pairing VALUES (${sequelize.escape(fingerprint)})`);
    } else if (paired.fingerprint !== fingerprint) {
      throw new SetupError(
        'This database belongs with another secret.key. Set DATA_DIR to the folder that its other servers use, or restore a backup. If the key is lost for good, see "A lost key" in docs/operations.md.',
      );
    }
  });
