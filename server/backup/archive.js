// A backup is a tar file. Its last entry is a SHA-256 of the names and contents of all the others.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Header, Parser } from 'tar';
import { SetupError } from '../config/settings.js';

const CHECKSUM = 'checksum';
const BLOCK = 512;

const addTo = (hash, { name, bytes }) => hash.update(`${name}\0${bytes.length}\0`).update(bytes);

function blocksOf({ name, bytes }) {
  const size = bytes.length;
  const header = new Header({ path: name, size, type: 'File', mode: 0o600, mtime: new Date() });
  header.encode();
  return [header.block, bytes, Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK)];
}

async function* asTar(entries) {
  const hash = createHash('sha256');
  for await (const entry of entries) {
    addTo(hash, entry);
    yield* blocksOf(entry);
  }
  yield* blocksOf({ name: CHECKSUM, bytes: Buffer.from(hash.digest('hex')) });
  yield Buffer.alloc(2 * BLOCK);
}

/** Writes a file that appears whole or not at all, for its owner alone. */
export async function writeWhole(file, chunks, signal) {
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    await pipeline(chunks, fs.createWriteStream(draft, { mode: 0o600, flush: true }), { signal });
    await fs.promises.rename(draft, file);
  } finally {
    await fs.promises.rm(draft, { force: true });
  }
}

/** `entries` gives `{name, bytes}`. */
export const writeArchive = (file, entries, signal) => writeWhole(file, asTar(entries), signal);

export const notABackup = file =>
  new SetupError(`${file} is damaged, cut short or not a backup. Copy it again, or use another.`);

async function* entriesIn(file) {
  const whole = [];
  let isBroken = false;
  const parser = new Parser({
    strict: true,
    onReadEntry(entry) {
      const chunks = [];
      entry.on('end', () => whole.push({ name: entry.path, bytes: Buffer.concat(chunks) }));
      entry.on('data', chunk => chunks.push(chunk));
    },
  }).on('error', () => (isBroken = true));
  for await (const chunk of fs.createReadStream(file, { highWaterMark: 2 ** 20 })) {
    parser.write(chunk);
    if (isBroken) throw notABackup(file);
    yield* whole.splice(0);
  }
}

/** Gives the entries one at a time, and fails at the end unless they match the checksum. */
export async function* readArchive(file) {
  const hash = createHash('sha256');
  for await (const entry of entriesIn(file)) {
    if (entry.name === CHECKSUM) {
      if (entry.bytes.toString() === hash.digest('hex')) return;
      break;
    }
    addTo(hash, entry);
    yield entry;
  }
  throw notABackup(file);
}
