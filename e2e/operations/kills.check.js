import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { createClinic } from '../../server/__tests__/support/clinic.js';
import { startServerProcess } from '../../server/__tests__/support/serverProcess.js';
import { rowsIn, storageForThisFile } from '../../server/__tests__/support/storedData.js';
import { ANSWERS, sendHomeCheck } from './support/homeCheck.js';

const KILLS = 20;
const PATIENTS = 24;
const BROADCASTS_A_DAY = 10;
const EVERYONE = { type: 'all', ids: [] };

const newStorage = storageForThisFile();
let settings, server, clinic, patients;

beforeAll(async () => {
  settings = await newStorage();
  server = await startServerProcess(settings);
  clinic = await createClinic(server);
  patients = [];
  for (let number = 0; number < PATIENTS; number += 1) {
    const patient = await clinic.addLinkedPatient({ name: `Patient ${number}` });
    const { threadId } = await patient.app.post('/companion/messages', { text: 'Hello' });
    patients.push({ ...patient, threadId });
  }
});
afterAll(() => server.close());

/** Lists of writes, each to be sent by a client of its own. A write's `send` can be repeated. */
async function planRound(round) {
  const member = await clinic.addMember();
  const template = await sendHomeCheck(clinic, `Round ${round}`);
  const forms = (await rowsIn(settings)).assignments.filter(
    ({ templateId }) => templateId === template.id,
  );
  const creating = (kind, path, body) => {
    const id = randomUUID();
    return { kind, id, send: () => member.post(path, { ...body, id, text: id }) };
  };
  const replies = () =>
    times(200, index =>
      creating('reply', `/consultations/${patients[index % 3].threadId}/replies`),
    );
  const submissions = forms.map(({ id, patientId }) => ({
    kind: 'submission',
    id,
    send: () =>
      patients
        .find(patient => patient.id === patientId)
        .app.post(`/companion/assignments/${id}/submit`, { answers: ANSWERS }),
  }));
  return [
    times(BROADCASTS_A_DAY, () => creating('broadcast', '/broadcasts', { audience: EVERYONE })),
    submissions.slice(0, PATIENTS / 2),
    submissions.slice(PATIENTS / 2),
    replies(),
    replies(),
  ];
}

/** Kills the server while all lists are being sent, at another point in each round. */
async function sendUntilKilled(lists, round) {
  const acknowledged = [];
  const interrupted = [];
  let killed;
  await Promise.all(
    lists.map(async writes => {
      for (const write of writes) {
        try {
          await write.send();
        } catch (error) {
          if (error.response || !killed) throw error;
          interrupted.push(write);
          return;
        }
        acknowledged.push(write);
        if (write === lists[0][round % 4]) killed = pause(round * 1.5).then(() => server.kill());
      }
    }),
  );
  await killed;
  return { acknowledged, interrupted };
}

function expectWhole(rows, acknowledged) {
  const copiesOf = {
    reply: countBy(rows.messages, 'text'),
    broadcast: countBy(rows.broadcasts, 'text'),
    submission: countBy(rows.assignments, ({ id, state }) => state === 'submitted' && id),
  };
  expect(acknowledged.filter(({ kind, id }) => copiesOf[kind][id] !== 1)).toEqual([]);

  const messageCounts = countBy(rows.messages, 'threadId');
  for (const { id, lastSeq } of rows.consultations) expect(messageCounts[id]).toBe(lastSeq);

  const receiptCounts = countBy(rows.receipts, 'broadcastId');
  for (const { id, recipientCount } of rows.broadcasts) {
    expect([recipientCount, receiptCounts[id]]).toEqual([PATIENTS, PATIENTS]);
  }

  const notes = countBy(rows.records, ({ origin }) => JSON.parse(origin).assignmentId);
  const readings = countBy(rows.readings, 'assignmentId');
  const series = countBy(rows.assignments, 'seriesId');
  for (const { id, state, seriesId, archivedRecordId, answers } of rows.assignments) {
    const filed = [notes[id], readings[id], Boolean(archivedRecordId), JSON.parse(answers)];
    if (state === 'submitted') {
      expect([...filed, series[seriesId]]).toEqual([1, 2, true, ANSWERS, 2]);
    } else expect(filed).toEqual([undefined, undefined, false, null]);
  }
  const finished = rows.assignments.filter(({ state }) => state !== 'pending');
  expect(rows.assignments.length - finished.length).toBe(Object.keys(series).length);
}

test(`after each of ${KILLS} kills, what was acknowledged is there once, and nothing is half done`, async () => {
  const allAcknowledged = [];
  const interruptedKinds = new Set();
  for (let round = 0; round < KILLS; round += 1) {
    const { acknowledged, interrupted } = await sendUntilKilled(await planRound(round), round);
    await server.restart();
    allAcknowledged.push(...acknowledged);
    expectWhole(await rowsIn(settings), allAcknowledged);

    // As an app does, not knowing whether they went through.
    await Promise.all(interrupted.map(write => write.send()));
    allAcknowledged.push(...interrupted);
    interrupted.forEach(({ kind }) => interruptedKinds.add(kind));
  }
  expectWhole(await rowsIn(settings), allAcknowledged);
  expect([...interruptedKinds].sort()).toEqual(['broadcast', 'reply', 'submission']);
});
