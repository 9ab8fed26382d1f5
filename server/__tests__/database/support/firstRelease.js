import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as tar from 'tar';
import { restore } from '../../../backup/restore.js';
import { connect } from '../../../models/core/database.js';
import { schemaOf } from '../../../models/migrator/index.js';
import { rowsIn } from '../../support/storedData.js';
import { createThrowAwayStorage, startTestServer } from '../../support/testServer.js';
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

/**
 * Returns a function that lets `change(transaction, settings)` alter the clinic of 0.1.0 as that
 * release could have, and then starts this release's server on it.
 */
export function firstReleaseForThisFile() {
  const { madeAt, ownerTokens } = JSON.parse(fs.readFileSync(fixture('expected.json')));
  const servers = [];
  afterAll(() => Promise.all(servers.map(server => server.close())));

  return async (change, options) => {
    const storage = await createThrowAwayStorage();
    const { driver, close } = await connect(await withFirstRelease(storage.settings));
    await driver.transaction(transaction => change(transaction, storage.settings)).finally(close);
    const server = await startTestServer({ storage, startsAt: madeAt, ...options });
    servers.push(server);
    const owner = server.client(ownerTokens);
    return { server, owner, studio: await owner.get('/studio') };
  };
}
