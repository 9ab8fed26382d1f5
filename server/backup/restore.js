// Fills an empty database of either kind from a backup. The rows go in as the release that wrote
// them laid them out, and later migrations then upgrade them like any others.
import { createSecretKey } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import difference from 'lodash/difference.js';
import { imagesFolder, prepareDataFolder, secretFile } from '../config/dataFolder.js';
import { SetupError } from '../config/settings.js';
import { connect } from '../models/core/database.js';
import { pairWithKey } from '../models/core/keyPairing.js';
import {
  begunMigrations,
  loadMigrations,
  migrate,
  namesOf,
  tableNamesIn,
} from '../models/migrator/index.js';
import { notABackup, readArchive, writeWhole } from './archive.js';
import { FORMAT, imageOfEntry, MANIFEST, manifestSchema, SECRET, tableOfEntry } from './format.js';

const BOOKKEEPING_TABLES = ['migrations', 'account_lock', 'key_pairing'];

const differsFrom = (file, bytes) => fs.existsSync(file) && !fs.readFileSync(file).equals(bytes);

function parseManifest(file, bytes) {
  try {
    return manifestSchema.parse(JSON.parse(bytes));
  } catch {
    throw notABackup(file);
  }
}

/** Reads the whole backup and changes nothing. Resolves with its manifest. */
export async function checkBackup(file) {
  const found = new Map();
  for await (const { name, bytes } of readArchive(file)) {
    if ([MANIFEST, SECRET].includes(name)) found.set(name, bytes);
    else if (!tableOfEntry(name) && !imageOfEntry(name)) throw notABackup(file);
  }
  const manifest = parseManifest(file, found.get(MANIFEST));
  const known = namesOf(await loadMigrations());
  if (manifest.format > FORMAT || difference(manifest.migrations, known).length > 0) {
    throw new SetupError(`${file} is from a newer release. Install that release to restore it.`);
  }
  if (!found.has(SECRET)) throw notABackup(file);
  return { ...manifest, secret: found.get(SECRET) };
}

async function requireNoRows(tableNames, { execute }) {
  for (const tableName of difference(tableNames, BOOKKEEPING_TABLES)) {
    if ((await execute(`SELECT 1 FROM \`${tableName}\` LIMIT 1`)).length > 0) {
      throw new SetupError(
        'The database already holds data, which a restore never overwrites. Set DATA_DIR to a new folder, and DATABASE_URL, if used, to an empty database.',
      );
    }
  }
}

async function prepareTables(settings, { driver, manifest, migrations }) {
  const begun = await begunMigrations(settings, migrations);
  await requireNoRows(await tableNamesIn(settings), driver);
  if (difference(begun, manifest.migrations).length > 0) {
    throw new SetupError(
      'This backup is from an older release. Restore it into a new database, on which no server has started.',
    );
  }
  await migrate(settings, { migrations, names: manifest.migrations });
}

/** A move to MySQL may keep its DATA_DIR, and then finds every image already there. */
async function placeImage(dataDir, name, bytes) {
  const file = path.join(imagesFolder(dataDir), name);
  if (differsFrom(file, bytes)) {
    throw new SetupError(`${file} differs from the backup's. Set DATA_DIR to a new folder.`);
  }
  if (!fs.existsSync(file)) await writeWhole(file, [bytes]);
}

/** A server that was started before the restore has made a key of its own, which is set aside. */
async function placeSecret(dataDir, secret) {
  const file = secretFile(dataDir);
  if (differsFrom(file, secret)) fs.renameSync(file, `${file}.replaced-${Date.now()}`);
  await writeWhole(file, [secret]);
}

// The files are in place before the rows commit, so an interrupted restore can simply be repeated.
async function load(transaction, { file, manifest, dataDir }) {
  await requireNoRows(Object.keys(manifest.tables), transaction);
  await transaction.suspendForeignKeys();
  let rowCount = 0;
  for await (const { name, bytes } of readArchive(file)) {
    const tableName = tableOfEntry(name);
    if (tableName) {
      const rows = JSON.parse(gunzipSync(bytes));
      await transaction.insertRows(tableName, manifest.tables[tableName], rows);
      rowCount += rows.length;
    } else if (imageOfEntry(name)) {
      await placeImage(dataDir, imageOfEntry(name), bytes);
      // MySQL would end a transaction that stayed silent for as long as many images take.
      await transaction.execute('SELECT 1');
    }
  }
  await placeSecret(dataDir, manifest.secret);
  await transaction.execute('DELETE FROM key_pairing');
  await pairWithKey(transaction, createSecretKey(manifest.secret));
  return rowCount;
}

/** Resolves with `{rows, createdAt}`. `migrations` replaces this release's. */
export async function restore(settings, file, { migrations } = {}) {
  const { dataDir } = settings;
  const manifest = await checkBackup(file);
  prepareDataFolder(dataDir);
  const database = await connect(settings);
  try {
    await prepareTables(settings, { driver: database.driver, manifest, migrations });
    const rows = await database.writes.run(null, transaction =>
      load(transaction, { file, manifest, dataDir }),
    );
    await migrate(settings, { migrations });
    await database.refreshStatistics();
    return { rows, createdAt: manifest.createdAt };
  } finally {
    await database.close();
  }
}
