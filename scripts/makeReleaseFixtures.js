// Keeps a small fictional clinic as this release stores it, for every later release to open.
// Run it once for each release, and never change a folder that it has made.
import fs from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import * as tar from 'tar';
import { createFullWorld } from '../server/__tests__/support/samples.js';
import { imagesIn, rowsIn } from '../server/__tests__/support/storedData.js';
import { startTestServer } from '../server/__tests__/support/testServer.js';
import { backUp } from '../server/backup/backUp.js';
import { ROOT, runOrExit } from './commands.js';

const { version } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json')));
const folder = path.join(ROOT, 'server/__tests__/releases', version);
if (fs.existsSync(folder)) throw new Error(`${folder} already exists.`);

/** What outside programs rely on, and so what later releases must still answer. */
async function listsOf(world) {
  const patient = await world.patient();
  const { threadId } = await patient.app.post('/companion/messages', { text: '今早心慌 💓' });
  await world.owner.post(`/consultations/${threadId}/replies`, { text: 'Please rest.' });
  const fields = {
    '/patients': ['name', 'sex', 'birthDate', 'phone'],
    '/tags': ['name', 'color'],
    '/consultations': ['state', 'patientId'],
    [`/consultations/${threadId}/messages`]: ['text', 'senderName', 'sentAt'],
    [`/patients/${patient.id}/records`]: ['date', 'type', 'title', 'body'],
    [`/patients/${patient.id}/readings`]: ['systolic', 'diastolic', 'spo2', 'flagged'],
    '/assignments': ['state', 'dueDate', 'answers'],
    '/broadcasts': ['text', 'recipientCount'],
  };
  const lists = {};
  for (const [route, names] of Object.entries(fields)) {
    lists[route] = (await world.owner.getAll(route)).map(item => pick(item, 'id', ...names));
  }
  return lists;
}

const server = await startTestServer({ settings: { databaseUrl: undefined } });
try {
  const world = await createFullWorld(server);
  const lists = await listsOf(world);
  await server.pause();
  const settings = { dataDir: server.settings.dataDir };
  const expected = {
    madeAt: new Date().toISOString(),
    // They open nothing but this fictional clinic.
    ownerTokens: pick(world.owner.getTokens(), 'accessToken', 'refreshToken'),
    patientTokens: pick((await world.patient()).app.getTokens(), 'accessToken', 'refreshToken'),
    rowCounts: mapValues(await rowsIn(settings), 'length'),
    images: imagesIn(settings),
    lists,
  };
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);
  await backUp(settings, path.join(folder, 'backup.tar'));
  await tar.create(
    { file: path.join(folder, 'data.tar.gz'), cwd: settings.dataDir, gzip: true, portable: true },
    ['clinic.sqlite', 'secret.key', 'images'],
  );
  runOrExit(`npx prettier --write --log-level warn "${folder}"`);
  console.log(`Wrote ${folder}`);
} finally {
  await server.close();
}
