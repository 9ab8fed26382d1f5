import { backUp } from '../backup/backUp.js';
import { checkBackup, restore } from '../backup/restore.js';
import { SetupError } from '../config/settings.js';

export async function backUpTo(settings, file) {
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => interruption.abort());
  const { rows, images, missingFiles } = await backUp(settings, file, interruption.signal).catch(
    error => {
      throw interruption.signal.aborted ? new SetupError('Stopped. No backup was written.') : error;
    },
  );
  for (const missing of missingFiles) console.error(`Left out, as it is missing: ${missing}`);
  console.log(`Wrote ${file} (rows: ${rows}, images: ${images}). It is not encrypted.`);
}

export async function restoreFrom(settings, file, { check }) {
  if (check) {
    console.log(`${file} is a whole backup, made at ${(await checkBackup(file)).createdAt}.`);
    return;
  }
  const { rows, createdAt } = await restore(settings, file);
  console.log(`Restored the backup of ${createdAt} (rows: ${rows}). Start or restart the server.`);
}
