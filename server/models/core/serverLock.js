// Keeps a second server off an embedded database, where it would miss the first one's events.
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../../config/settings.js';

/** Returns the function that unlocks. The system drops SQLite's lock if its holder is killed. */
export function lockDataFolder(dataDir) {
  const lock = new Sqlite(path.join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(
      `Another server is using the database in ${dataDir}. Stop it, or set DATA_DIR to another folder. Several servers need DATABASE_URL and REDIS_URL.`,
    );
  }
  return () => lock.close();
}
