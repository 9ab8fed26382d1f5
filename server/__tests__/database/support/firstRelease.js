import { fileURLToPath } from 'node:url';
import * as tar from 'tar';
import { restore } from '../../../backup/restore.js';
import { schemaOf } from '../../../models/migrator/index.js';
import { rowsIn } from '../../support/storedData.js';
import { followedBy } from './followedBy.js';

const fixture = name => fileURLToPath(new URL(`../../releases/0.1.0/${name}`, import.meta.url));

export const FIRST_BACKUP = fixture('backup.tar');

/** Puts the clinic of release 0.1.0 into empty storage, without upgrading it. */
export async function withFirstRelease(settings) {
  if (settings.databaseUrl) await restore(settings, FIRST_BACKUP, followedBy());
  else await tar.extract({ file: fixture('data.tar.gz'), cwd: settings.dataDir });
  return settings;
}

/** `{schema, rows}` by table, without the rows that list the migrations. */
export async function contentsOf(settings) {
  const { migrations, ...rows } = await rowsIn(settings);
  return { schema: await schemaOf(settings), rows };
}
