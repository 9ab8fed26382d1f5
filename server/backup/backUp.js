// Writes every model's rows as of one moment, with their images, while servers go on running.
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { requireDataFolder } from '../config/dataFolder.js';
import { SetupError } from '../config/settings.js';
import { loadMigrations, namesOf } from '../models/migrator/index.js';
import { createRuntime } from '../runtime.js';
import { IMAGE_SIZES } from '../services/images/conversion.js';
import { imagePath } from '../services/images/storage.js';
import { writeArchive } from './archive.js';
import { FORMAT, imageEntry, MANIFEST, pageEntry, SECRET } from './format.js';

// A page is restored by one statement, which has to fit in MySQL's packet.
const PAGE_CHARACTERS = 500000;
const TRIES = 3;

class ImageDeleted extends Error {}

async function* pagesOf(rows, report) {
  let page = [];
  let size = 0;
  for await (const row of rows) {
    const text = JSON.stringify(row);
    page.push(text);
    size += text.length;
    report.rows += 1;
    if (size < PAGE_CHARACTERS) continue;
    yield page;
    [page, size] = [[], 0];
  }
  if (page.length > 0) yield page;
}

async function* tableEntries(tables, read, report) {
  for (const [tableName, columns] of Object.entries(tables)) {
    const rows = read(`SELECT ${columns.map(name => `\`${name}\``)} FROM \`${tableName}\``);
    let number = 0;
    for await (const page of pagesOf(rows, report)) {
      const bytes = await promisify(gzip)(`[${page}]`, { level: 1 });
      yield { name: pageEntry(tableName, (number += 1)), bytes };
    }
  }
}

async function* imageEntries(runtime, read, report) {
  const images = [];
  for await (const row of read('SELECT id, studioId FROM images')) images.push(row);
  for (const [id, studioId] of images) {
    const scope = runtime.openScope({ studio: { id: studioId } });
    for (const size of Object.keys(IMAGE_SIZES)) {
      const file = imagePath(scope, id, size);
      try {
        yield { name: imageEntry(path.basename(file)), bytes: await fs.promises.readFile(file) };
      } catch (error) {
        if (error.code !== 'ENOENT') throw error;
        if (!(await scope.images.findOne({ id }))) throw new ImageDeleted();
        report.missingFiles.push(file);
      }
    }
    report.images += 1;
  }
}

async function* entriesOf(runtime, read, report) {
  const tables = Object.fromEntries(
    Object.values(runtime.database.tables).map(({ tableName, columns }) => [
      tableName,
      Object.keys(columns),
    ]),
  );
  const manifest = {
    format: FORMAT,
    createdAt: new Date().toISOString(),
    migrations: namesOf(await loadMigrations()),
    tables,
  };
  yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) };
  yield { name: SECRET, bytes: runtime.secret.export() };
  yield* tableEntries(tables, read, report);
  yield* imageEntries(runtime, read, report);
}

/** Resolves with `{rows, images, missingFiles}`; those files were already lost from the folder. */
export async function backUp(settings, file, signal) {
  requireDataFolder(settings);
  if (fs.existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
  const runtime = await createRuntime({ ...settings, redisUrl: null }, { isBesideServer: true });
  try {
    for (let tries = 0; tries < TRIES; tries += 1) {
      const report = { rows: 0, images: 0, missingFiles: [] };
      try {
        await runtime.database.driver.snapshot(read =>
          writeArchive(file, entriesOf(runtime, read, report), signal),
        );
        return report;
      } catch (error) {
        // An image was deleted during the backup, so it starts again from a new snapshot.
        if (!(error instanceof ImageDeleted)) throw error;
      }
    }
    throw new SetupError('Images kept being deleted during the backup. Run it again.');
  } finally {
    await runtime.close();
  }
}
