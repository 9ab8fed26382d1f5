import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import { readArchive, writeArchive } from '../../backup/archive.js';
import { backUp } from '../../backup/backUp.js';
import { restore } from '../../backup/restore.js';
import { startServer } from '../../index.js';
import { createApiClient } from '../../cli/apiClient.js';
import { createClinic } from '../support/clinic.js';
import { PICTURE } from '../support/pictures.js';
import { createFullWorld } from '../support/samples.js';
import { imagesIn, rowsIn, runOn, storageForThisFile } from '../support/storedData.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();
const newStorage = storageForThisFile();
const newFile = () => path.join(server.settings.dataDir, `${randomUUID()}.tar`);
const AWKWARD = `房颤 💓 'a' "b" \\n \\' ? :studioId $1 \t 007`;
let world, file, original;

const contentsOf = async settings => ({ rows: await rowsIn(settings), images: imagesIn(settings) });

async function copyThroughBackup(from, to) {
  const copy = newFile();
  const report = await backUp(from, copy);
  await restore(to, copy);
  return report;
}

/** A well-formed archive, with `change` applied to each entry of the good one. */
async function rewritten(change) {
  const entries = [];
  for await (const entry of readArchive(file)) entries.push({ ...entry, ...change(entry) });
  const changed = newFile();
  await writeArchive(
    changed,
    entries.filter(({ isDropped }) => !isDropped),
  );
  return changed;
}

const withManifest = change =>
  rewritten(
    ({ name, bytes }) =>
      name === 'backup.json' && { bytes: Buffer.from(JSON.stringify(change(JSON.parse(bytes)))) },
  );

beforeAll(async () => {
  world = await createFullWorld(server);
  await (await world.patient()).app.post('/companion/messages', { text: AWKWARD });
  await server.pause();
  file = newFile();
  expect(await runOn(server.settings, ['backup', file])).toMatchObject({ code: 0, stderr: '' });
  original = await contentsOf(server.settings);
  await server.resume();
});

test('a restore gives equal rows and images, and phones stay signed in', async () => {
  const settings = await newStorage();
  // As on a new machine, where the service was tried before the restore.
  await (await startServer(settings)).close();
  expect(await runOn(settings, ['restore', file])).toMatchObject({ code: 0, stderr: '' });
  expect(await contentsOf(settings)).toEqual(original);
  expect(Object.keys(original.images)).not.toEqual([]);
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);

  const restored = await startServer(settings);
  const phone = createApiClient(restored.url, (await world.patient()).app.getTokens());
  const messages = await phone.getAll('/companion/messages').finally(restored.close);
  expect(messages.map(({ text }) => text)).toContain(AWKWARD);
});

// With TEST_DATABASE_URL, this goes from MySQL to SQLite and back.
test('a backup moves a clinic between databases, also within one data folder', async () => {
  const embedded = await newStorage({ isEmbedded: true });
  await restore(embedded, file);
  expect(await contentsOf(embedded)).toEqual(original);

  const target = await newStorage();
  if (target.databaseUrl) target.dataDir = embedded.dataDir;
  await copyThroughBackup(embedded, target);
  expect(await contentsOf(target)).toEqual(original);
});

test('an older release’s backup is loaded as it was, then upgraded', async () => {
  const isNewer = name => name.includes('audit');
  const older = await rewritten(({ name, bytes }) => {
    if (name !== 'backup.json') return { isDropped: isNewer(name) };
    const manifest = JSON.parse(bytes);
    manifest.migrations = manifest.migrations.filter(migration => !isNewer(migration));
    manifest.tables = omitBy(manifest.tables, (_, table) => isNewer(table));
    return { bytes: Buffer.from(JSON.stringify(manifest)) };
  });
  const settings = await newStorage();
  await restore(settings, older);
  expect(await rowsIn(settings)).toEqual(
    mapValues(original.rows, (rows, table) => (isNewer(table) ? [] : rows)),
  );
});

test('a backup taken during writes holds one moment', async () => {
  const { app } = await (await createClinic(server)).addLinkedPatient();
  let isWriting = true;
  const writing = (async () => {
    while (isWriting) await app.post('/companion/messages', { text: '心慌'.repeat(900) });
  })();
  const target = await newStorage();
  await copyThroughBackup(server.settings, target).finally(() => (isWriting = false));
  await writing;

  const { consultations, messages } = await rowsIn(target);
  expect(messages.length).toBeLessThan((await rowsIn(server.settings)).messages.length);
  for (const { id, lastSeq } of consultations) {
    expect(messages.filter(({ threadId }) => threadId === id)).toHaveLength(lastSeq);
  }
});

test('a patient deleted during a backup leaves no row without its image', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const { id, name, app } = await addLinkedPatient();
  const imageId = path.basename((await app.upload('/companion/images', PICTURE)).url);
  const { readFile } = fs.promises;
  const reading = jest.spyOn(fs.promises, 'readFile').mockImplementation(async (image, ...rest) => {
    if (String(image).includes(imageId)) {
      await owner.delete(`/patients/${id}`, { confirmName: name });
      fs.rmSync(image, { force: true });
    }
    return readFile(image, ...rest);
  });
  const target = await newStorage();
  const report = await copyThroughBackup(server.settings, target).finally(() =>
    reading.mockRestore(),
  );
  expect(report.missingFiles).toEqual([]);
  expect((await rowsIn(target)).images).toEqual(original.rows.images);
});

test('an image that was already lost is named, and the rest is saved', async () => {
  const settings = await newStorage();
  await restore(settings, file);
  const lost = path.join(settings.dataDir, 'images', Object.keys(original.images)[0]);
  fs.rmSync(lost);
  expect((await backUp(settings, newFile())).missingFiles).toEqual([lost]);
});

test('nothing is overwritten, and no empty clinic is backed up by mistake', async () => {
  const settings = await newStorage();
  await expect(backUp(settings, newFile())).rejects.toThrow(/Cannot find .* DATA_DIR/);
  await expect(backUp(server.settings, file)).rejects.toThrow('already exists');

  await restore(settings, file);
  await expect(restore(settings, file)).rejects.toThrow('already holds data');
  expect(await contentsOf(settings)).toEqual(original);
  await expect(restore(server.settings, file)).rejects.toThrow(/Another server|already holds/);
});

test('a damaged or foreign file is refused before anything is written', async () => {
  const good = fs.readFileSync(file);
  const holding = bytes => {
    const damaged = newFile();
    fs.writeFileSync(damaged, bytes);
    return damaged;
  };
  const flippedAt = at => holding(Buffer.from(good).fill(good[at] ^ 1, at, at + 1));
  const settings = await newStorage();
  for (const damaged of [
    holding(''),
    holding(PICTURE),
    holding(good.subarray(0, good.length >> 1)),
    holding(good.subarray(0, -2048)),
    flippedAt(3),
    flippedAt(600),
    flippedAt(good.lastIndexOf('images/') + 520),
    await rewritten(({ name }) => name.startsWith('images/') && { name: 'images/../stray' }),
    await withManifest(manifest => ({ ...manifest, tables: { 'a b': [] } })),
  ]) {
    await expect(restore(settings, damaged)).rejects.toThrow('damaged, cut short or not a backup');
  }
  const newer = await withManifest(manifest => ({ ...manifest, migrations: ['99-later'] }));
  await expect(restore(settings, newer)).rejects.toThrow('newer release');
  expect(fs.readdirSync(settings.dataDir)).toEqual([]);
});

test('a restore that failed half-way leaves no rows, and can be repeated', async () => {
  const settings = await newStorage();
  const obstacle = path.join(settings.dataDir, 'images', Object.keys(original.images)[0]);
  fs.mkdirSync(path.dirname(obstacle));
  fs.writeFileSync(obstacle, 'another picture');
  await expect(restore(settings, file)).rejects.toThrow('differs from the backup');
  expect((await rowsIn(settings)).patients).toEqual([]);
  fs.rmSync(obstacle);
  await restore(settings, file);
  expect(await contentsOf(settings)).toEqual(original);
});
