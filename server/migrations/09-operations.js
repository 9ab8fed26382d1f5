import { key, string } from '../models/core/columns.js';

export async function up({ createTable }) {
  await createTable('key_pairing', { fingerprint: key(string(16)) });
}
