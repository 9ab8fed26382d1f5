// Kills a real server process while it sends to thousands of patients.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import times from 'lodash/times.js';
import { openDatabase } from '../../models/core/database.js';
import { scopeOpener } from '../../models/core/Scope.js';
import { send } from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createThrowAwayStorage } from '../support/testServer.js';

const PATIENTS = 6000;

const KILL_IN_WRITE = new URL('../support/killInWrite.js', import.meta.url);

let storage, server, database, killOrder;

beforeAll(async () => {
  storage = await createThrowAwayStorage();
  killOrder = path.join(storage.settings.dataDir, 'kill');
  const env = { NODE_OPTIONS: `--import=${KILL_IN_WRITE}`, KILL_ORDER: killOrder };
  server = await startServerProcess(storage.settings, { env });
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
  const scope = scopeOpener({ database, clock: Date.now }, [])({ studio });
  await scope.write(() => scope.patients.createMany(times(PATIENTS, linkedPatient)));

  const outcomes = { before: [undefined, undefined, 0], after: ['sent', PATIENTS, PATIENTS] };
  for (const [round, [moment, outcome]] of Object.entries(outcomes).entries()) {
    const id = randomUUID();
    fs.writeFileSync(killOrder, moment);
    await expect(send(owner, { id })).rejects.toThrow();
    await server.kill();
    expect(fs.existsSync(killOrder)).toBe(false);
    await server.restart();

    const stored = await scope.broadcasts.findOne({ id });
    const rows = await scope.receipts.count({ broadcastId: id });
    expect([stored?.state, stored?.recipientCount, rows]).toEqual(outcome);
    expect((await send(owner, { id })).recipientCount).toBe(PATIENTS);
    expect(await scope.receipts.count({})).toBe(PATIENTS * (round + 1));
  }
});
