// See sqliteScrubber.js.
import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const handle = new Sqlite(workerData.file);
try {
  handle.pragma('synchronous = FULL');
  handle.exec('VACUUM');
  handle.pragma(`user_version = ${workerData.deletionCount}`);
  // The whole file is now in the log. Copying it back here spares the server's own thread.
  handle.pragma('wal_checkpoint(TRUNCATE)');
} finally {
  handle.close();
}
