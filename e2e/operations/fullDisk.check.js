// A limit on the size of a process's files stands in for a full disk.
import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import times from 'lodash/times.js';
import mysql from 'mysql2/promise';
import sharp from 'sharp';
import { createClinic } from '../../server/__tests__/support/clinic.js';
import { refusalOf } from '../../server/__tests__/support/expectations.js';
import {
  environmentFor,
  startServerProcess,
  THIS_CHECKOUT,
} from '../../server/__tests__/support/serverProcess.js';
import { rowsIn, storageForThisFile } from '../../server/__tests__/support/storedData.js';
import { databaseFile } from '../../server/config/dataFolder.js';

// Just above its system files, so that the messages table is the first to meet it.
const MARIADB_FILE_BYTES = 13 * 2 ** 20;
const FULL = { status: 507, code: 'storage_full' };

const newStorage = storageForThisFile();
let settings, server, owner, threadId;

beforeAll(async () => {
  settings = await newStorage();
  server = await startServerProcess(settings);
  const clinic = await createClinic(server);
  const { app } = await clinic.addLinkedPatient();
  ({ owner } = clinic);
  ({ threadId } = await app.post('/companion/messages', { text: 'Hello' }));
});
afterAll(() => server.close());

const limitFiles = (bytes, pid = server.pid()) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:unlimited`]);

const embedded = {
  fill: () => limitFiles(fs.statSync(`${databaseFile(settings.dataDir)}-wal`).size + 500000),
  makeRoom: () => limitFiles('unlimited'),
  check() {
    const database = new Sqlite(databaseFile(settings.dataDir));
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
    database.close();
  },
};

async function onMySql(sql) {
  const connection = await mysql.createConnection(settings.databaseUrl);
  return (await connection.query(sql).finally(() => connection.end()))[0];
}

async function limitMariaDb(bytes) {
  const [{ pidFile, logBytes }] = await onMySql(
    'SELECT @@pid_file AS pidFile, @@innodb_log_file_size AS logBytes',
  );
  if (logBytes > MARIADB_FILE_BYTES) throw new Error('Start MariaDB as .ci/operations does.');
  limitFiles(bytes, fs.readFileSync(pidFile, 'utf8').trim());
}

const mariaDb = {
  fill: () => limitMariaDb(MARIADB_FILE_BYTES),
  makeRoom: () => limitMariaDb('unlimited'),
  async check() {
    const results = await onMySql('CHECK TABLE messages, consultations, idempotency_keys');
    expect(results.map(result => result.Msg_text)).toEqual(['OK', 'OK', 'OK']);
  },
};

test('a full database refuses writes whole, still reads, and recovers once there is room', async () => {
  const disk = settings.databaseUrl ? mariaDb : embedded;
  const reply = id =>
    owner.post(`/consultations/${threadId}/replies`, { id, text: '心'.repeat(2000) });
  const saved = [];
  const refused = [];
  await disk.fill();
  // Several at once, so that the failure meets writes that share a commit.
  await Promise.all(
    times(6, async () => {
      for (;;) {
        const id = randomUUID();
        const failure = await reply(id).then(
          () => null,
          error => error,
        );
        (failure ? refused : saved).push(id);
        if (failure) return expect(await refusalOf(Promise.reject(failure))).toMatchObject(FULL);
      }
    }),
  );
  const replyIds = async () =>
    (await owner.getAll(`/consultations/${threadId}/messages`))
      .filter(({ senderKind }) => senderKind === 'staff')
      .map(({ id }) => id)
      .sort();
  expect(await replyIds()).toEqual(saved.toSorted());

  await disk.makeRoom();
  await Promise.all(refused.map(reply));
  await server.kill();
  await server.restart();
  expect(await replyIds()).toEqual([...saved, ...refused].sort());
  await disk.check();
});

test('an image that does not fit is refused, and leaves no row', async () => {
  const raw = { width: 800, height: 800, channels: 3 };
  const photo = await sharp(randomBytes(800 * 800 * 3), { raw })
    .jpeg()
    .toBuffer();
  // Not even the log can be written.
  limitFiles(100);
  expect(await refusalOf(owner.upload('/images', photo))).toMatchObject(FULL);
  limitFiles('unlimited');
  expect((await rowsIn(settings)).images).toEqual([]);
  expect(await owner.upload('/images', photo)).toHaveProperty('url');
});

test('a backup that does not fit says so, and leaves no file', async () => {
  const folder = fs.mkdtempSync(path.join(settings.dataDir, 'backups-'));
  const { status, stderr } = spawnSync(
    'prlimit',
    ['--fsize=100000', ...THIS_CHECKOUT, 'backup', path.join(folder, 'clinic.tar')],
    { env: { ...process.env, ...environmentFor(settings) }, encoding: 'utf8' },
  );
  expect([status, stderr]).toEqual([1, 'The disk is full. Make room, and try again.\n']);
  expect(fs.readdirSync(folder)).toEqual([]);
});
