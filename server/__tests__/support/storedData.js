import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash/sortBy.js';
import { imagesFolder } from '../../config/dataFolder.js';
import { connect } from '../../models/core/database.js';
import { tableNamesIn } from '../../models/migrator/index.js';
import { startCommand } from './command.js';
import { environmentFor } from './serverProcess.js';
import { createThrowAwayStorage } from './testServer.js';

/** Runs afib-doctor on these settings, and resolves with {code, stdout, stderr}. */
export const runOn = (settings, args, env) =>
  startCommand(args, { env: { ...environmentFor(settings), ...env } }).ended;

/** Returns a function that gives settings for new, empty storage, removed after the file's tests. */
export function storageForThisFile() {
  const made = [];
  afterAll(() => Promise.all(made.map(storage => storage.remove())));
  return async ({ isEmbedded } = {}) => {
    const storage = await createThrowAwayStorage();
    made.push(storage);
    return { ...storage.settings, ...(isEmbedded && { databaseUrl: undefined }) };
  };
}

/** Every row of every table that the database has, known to the models or not. */
export async function rowsIn(settings) {
  const { driver, close } = await connect(settings, { isBesideServer: true });
  const tables = {};
  for (const name of await tableNamesIn(settings)) {
    const rows = await driver.execute(`SELECT * FROM \`${name}\``);
    tables[name] = sortBy(
      rows.map(row => ({ ...row })),
      JSON.stringify,
    );
  }
  await close();
  return tables;
}

export function imagesIn({ dataDir }) {
  const folder = imagesFolder(dataDir);
  const hashOf = name =>
    createHash('sha256')
      .update(fs.readFileSync(path.join(folder, name)))
      .digest('hex');
  return Object.fromEntries(fs.readdirSync(folder).map(name => [name, hashOf(name)]));
}
