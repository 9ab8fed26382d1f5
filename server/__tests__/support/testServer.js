// The real server on a throw-away database, with a clock that tests can move.
// With TEST_DATABASE_URL set, each server gets a database of its own on that MySQL server.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import mapValues from 'lodash/mapValues.js';
import mysql from 'mysql2/promise';
import { createApiClient } from '../../cli/apiClient.js';
import { startServer } from '../../index.js';
import { listen } from './listening.js';

async function onMySql(sql) {
  const connection = await mysql.createConnection(process.env.TEST_DATABASE_URL);
  await connection.query(sql).finally(() => connection.end());
}

/** Settings for an empty data folder and database, and the function that removes both. */
export async function createThrowAwayStorage() {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'afib-test-'));
  const database = process.env.TEST_DATABASE_URL && `afib_${randomUUID().replaceAll('-', '')}`;
  if (database) await onMySql(`CREATE DATABASE ${database}`);
  return {
    settings: {
      host: '127.0.0.1',
      port: 0,
      dataDir,
      databaseUrl: database && new URL(`/${database}`, process.env.TEST_DATABASE_URL).href,
    },
    async remove() {
      if (database) await onMySql(`DROP DATABASE ${database}`);
      await fs.rm(dataDir, { recursive: true });
    },
  };
}

export async function startTestServer({ settings, storage: given, startsAt, ...parts } = {}) {
  const storage = given ?? (await createThrowAwayStorage());
  const codes = new Map();
  const sockets = [];
  let offset = startsAt ? Date.parse(startsAt) - Date.now() : 0;
  const clock = () => Date.now() + offset;
  const start = port =>
    startServer(
      { ...storage.settings, ...settings, port },
      {
        clock,
        ...(!settings?.smtpUrl && { deliverCode: ({ email, code }) => codes.set(email, code) }),
        ...parts,
      },
    );
  let running = await start(0);
  const { url } = running;

  return {
    url,
    settings: storage.settings,
    get runtime() {
      return running.runtime;
    },
    client: tokens => createApiClient(url, tokens),
    codeFor: email => codes.get(email),
    /** Runs `work(scope)` in a write, as a route would. */
    write(caller, work) {
      const scope = running.runtime.openScope(caller);
      return scope.write(() => work(scope));
    },
    /** Every table that `caller` can reach, by name, the unscoped ones too. */
    tablesFor(caller) {
      const scope = running.runtime.openScope(caller);
      return mapValues(
        running.runtime.database.tables,
        (_, name) => scope[name] ?? scope.unscoped[name],
      );
    },
    stopJobs: () => running.scheduler.stop(),
    runJobs: () => running.scheduler.runAll(),

    setTime(isoTime) {
      offset = Date.parse(isoTime) - Date.now();
    },
    passTime({ days = 0, hours = 0, minutes = 0 }) {
      offset += ((days * 24 + hours) * 60 + minutes) * 60000;
    },

    listen: client => listen(client, sockets),

    /** Downtime: the same address and data come back with `resume`. */
    async pause() {
      await running.close();
      running = null;
    },
    async resume() {
      running = await start(Number(new URL(url).port));
    },

    async close() {
      sockets.forEach(socket => socket.close());
      await running?.close();
      await storage.remove();
    },
  };
}

/** One server for a test file. Tests keep apart by each making a studio of their own. */
export function serverForThisFile(options) {
  const server = {};
  beforeAll(async () => Object.setPrototypeOf(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}
