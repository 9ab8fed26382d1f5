// Kills a real server process while it sends to thousands of patients.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import times from 'lodash/times.js';
import { openDatabase } from '../models/core/database.js';
import { scopeOpener } from '../models/core/Scope.js';
import { send } from './support/broadcasts.js';
import { createClinic } from './support/clinic.js';
import { startServerProcess } from './support/serverProcess.js';
import { createThrowAwayStorage } from './support/testServer.js';

const PATIENTS = 6000;

let storage, server, database;

beforeAll(async () => {
  storage = await createThrowAwayStorage();
  server = await startServerProcess(storage.settings);
  database = await openDatabase(storage.settings, { isBesideServer: true });
});
afterAll(async () => {
  await database.close();
  await server.close();
  await storage.remove();
});

const linkedPatient = index => ({
  name: `Patient ${index}`,
  sortName: `patient ${index}`,
  sex: 'F',
  birthDate: '1950-03-05',
  phone: '13800001234',
  inviteCode: String(index).padStart(6, '0'),
  linkedPatientUserId: randomUUID(),
  updatedAt: new Date().toISOString(),
});

test('a server killed in mid-send leaves no broadcast or a whole one, and a retry sends once', async () => {
  const { owner, studio } = await createClinic(server);
  const scope = scopeOpener({ database, clock: Date.now })({ studio });
  await scope.patients.createMany(times(PATIENTS, linkedPatient));

  // Aimed by how long a send takes on this machine. Wherever the kill lands, the same must hold.
  const startedAt = performance.now();
  await send(owner);
  const sendMs = performance.now() - startedAt;

  for (const [round, share] of [0.3, 0.6].entries()) {
    const id = randomUUID();
    const answer = send(owner, { id }).catch(() => null);
    await pause(sendMs * share);
    await server.kill();
    const wasAnswered = Boolean(await answer);
    await server.restart();

    const stored = await scope.broadcasts.findOne({ id });
    const rows = await scope.receipts.count({ broadcastId: id });
    expect([stored?.state, stored?.recipientCount, rows]).toEqual(
      stored || wasAnswered ? ['sent', PATIENTS, PATIENTS] : [undefined, undefined, 0],
    );
    expect((await send(owner, { id })).recipientCount).toBe(PATIENTS);
    expect(await scope.receipts.count({})).toBe(PATIENTS * (round + 2));
  }
});
