import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** The key that signs tokens and hashes codes, generated on first start. */
export function loadSecret(dataDir) {
  const file = path.join(dataDir, 'secret.key');
  if (!fs.existsSync(file)) {
    // A link appears whole or not at all, and servers that start together agree on one.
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
