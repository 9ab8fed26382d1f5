import { createHmac, createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { secretFile } from './dataFolder.js';

/** A short hash that identifies a key without revealing it. */
export const fingerprintOf = secret =>
  createHmac('sha256', secret).update('fingerprint').digest('hex').slice(0, 16);

/** The key that signs tokens and hashes codes, generated on first start. */
export function loadSecret(dataDir) {
  const file = secretFile(dataDir);
  if (!fs.existsSync(file)) {
    // A hard link is atomic, so servers that start together end up with the same key.
    const draft = `${file}.${randomUUID()}`;
    fs.writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true });
    try {
      fs.linkSync(draft, file);
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
    } finally {
      fs.rmSync(draft);
    }
  }
  return createSecretKey(fs.readFileSync(file));
}
