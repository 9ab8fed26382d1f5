// What is kept in DATA_DIR.
import fs from 'node:fs';
import path from 'node:path';
import { SetupError } from './settings.js';

export const imagesFolder = dataDir => path.join(dataDir, 'images');
export const secretFile = dataDir => path.join(dataDir, 'secret.key');
export const databaseFile = dataDir => path.join(dataDir, 'clinic.sqlite');

export function prepareDataFolder(dataDir) {
  try {
    fs.mkdirSync(imagesFolder(dataDir), { recursive: true, mode: 0o700 });
    for (const folder of [dataDir, imagesFolder(dataDir)]) fs.accessSync(folder, fs.constants.W_OK);
  } catch (error) {
    throw new SetupError(
      `Cannot write in ${dataDir} (${error.code}). Set DATA_DIR to a folder that this user owns.`,
    );
  }
}

/** For commands that work on a server's data, and must not start an empty clinic by mistake. */
export function requireDataFolder({ dataDir, databaseUrl }) {
  const needed = [secretFile(dataDir), ...(databaseUrl ? [] : [databaseFile(dataDir)])];
  const missing = needed.find(file => !fs.existsSync(file));
  if (missing) {
    throw new SetupError(
      `Cannot find ${missing}. Run this as the server's user, with its DATA_DIR and DATABASE_URL.`,
    );
  }
}
