// What happens after a broadcast has gone out.
import { jest } from '@jest/globals';
import times from 'lodash/times.js';
import { receiveNotice } from '../../cli/patient/notices.js';
import {
  addLinked,
  archive,
  erase,
  namesIn,
  noticesOf,
  report,
  send,
  unlink,
} from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually, tallyOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const HOUR_MS = 3600000;

const server = serverForThisFile();

/** A broadcast that Ai has read, Bo has received, Cai has not, and Du has no app for. */
async function partlyReached() {
  const clinic = await createClinic(server);
  const [ai, bo, cai] = await addLinked(clinic, ['Ai', 'Bo', 'Cai']);
  const du = await clinic.addPatient({ name: 'Du' });
  const broadcast = await send(clinic.owner);
  await Promise.all([report(ai, broadcast, 'read'), report(bo, broadcast, 'delivered')]);
  return { ...clinic, ai, bo, cai, du, broadcast, path: `/broadcasts/${broadcast.id}` };
}

test('a receipt only moves forward, and counts once', async () => {
  const { owner, cai, broadcast, path } = await partlyReached();
  await tallyOf(6, index => report(cai, broadcast, ['confirmed', 'read', 'delivered'][index % 3]));
  expect((await report(cai, broadcast, 'delivered')).status).toBe('confirmed');
  expect(await owner.get(path)).toMatchObject({
    recipientCount: 3,
    deliveredCount: 3,
    readCount: 2,
    confirmedCount: 1,
  });
  const moment = expect.any(String);
  expect(await owner.getAll(`${path}/recipients?status=confirmed`)).toMatchObject([
    { patientId: cai.id, deliveredAt: moment, readAt: moment, confirmedAt: moment },
  ]);
});

test('a patient who was offline gets the notice on connecting, until it is delivered', async () => {
  const { bo, cai, broadcast } = await partlyReached();
  const [hasIt, wasOffline] = [await server.listen(bo.app), await server.listen(cai.app)];
  await eventually(() =>
    expect(wasOffline.heard('broadcast:new')).toMatchObject([{ id: broadcast.id }]),
  );
  expect(hasIt.heard('broadcast:new')).toEqual([]);
});

test('the terminal patient confirms a notice only when told to', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const patient = await addLinkedPatient();
  await send(owner, { asksConfirmation: true });
  const printed = jest.spyOn(console, 'log').mockImplementation(() => {});
  for (const [confirm, status, mark] of [
    [false, 'read', '[please confirm]'],
    [true, 'confirmed', '[confirmed]'],
  ]) {
    await receiveNotice(patient.app, (await noticesOf(patient))[0], { confirm });
    expect(printed).toHaveBeenLastCalledWith(expect.stringContaining(mark));
    expect(await noticesOf(patient)).toMatchObject([{ status }]);
  }
  printed.mockRestore();
});

test('progress comes in batches, and ends on the true counts', async () => {
  const clinic = await createClinic(server);
  const patients = await addLinked(clinic, times(20, String));
  const live = await server.listen(clinic.owner);
  const broadcast = await send(clinic.owner);
  // Holds the batch open until every receipt is in, however long that takes.
  const { deferred } = server.runtime;
  const schedule = deferred.schedule.bind(deferred);
  const holding = jest
    .spyOn(deferred, 'schedule')
    .mockImplementation((key, _ms, task) => schedule(key, HOUR_MS, task));
  await Promise.all(patients.map(patient => report(patient, broadcast, 'delivered')));
  holding.mockRestore();
  await deferred.runWaiting();
  await eventually(() =>
    expect(live.heard('broadcast:progress')).toMatchObject([{ deliveredCount: 20 }]),
  );
});

test('"Not reached" holds the unlinked, undelivered and unread until they read or are told', async () => {
  const { owner, addMember, bo, du, broadcast, path } = await partlyReached();
  const nurse = await addMember();
  const notReached = () => namesIn(owner, broadcast, 'notReached');
  expect(await notReached()).toEqual(['Du unlinked', 'Cai sent', 'Bo delivered']);
  const first = await owner.get(`${path}/recipients?status=notReached&limit=2`);
  expect(
    (await owner.get(`${path}/recipients?status=notReached&cursor=${first.nextCursor}`)).items,
  ).toMatchObject([{ patientId: bo.id }]);
  expect(await owner.getAll(`${path}/recipients?q=du`)).toMatchObject([{ patientId: du.id }]);

  const told = `${path}/recipients/${du.id}/told`;
  await nurse.post(told);
  expect((await owner.post(told)).toldByName).toBe('Nurse Wu');
  await report(bo, broadcast, 'read');
  expect(await notReached()).toEqual(['Cai sent']);
  expect(await owner.get(path)).toMatchObject({ notReachedCount: 1, toldCount: 1 });
  expect(await owner.getAll(`/patients/${du.id}/notices`)).toMatchObject([
    { status: 'unlinked', toldByName: 'Nurse Wu' },
  ]);

  expect(await codeOf(owner.delete(told))).toBe('told_by_colleague');
  await nurse.delete(told);
  expect(await notReached()).toEqual(['Du unlinked', 'Cai sent']);
});

test('a patient who links later can neither see, report nor answer an earlier notice', async () => {
  const { du, broadcast } = await partlyReached();
  const { inviteCode, birthDate } = du;
  du.app = server.client(await server.client().post('/companion/link', { inviteCode, birthDate }));
  expect(await noticesOf(du)).toEqual([]);
  expect(await codeOf(report(du, broadcast, 'read'))).toBe('not_found');
  const answer = { text: 'Why?', broadcastId: broadcast.id };
  expect(await codeOf(du.app.post('/companion/messages', answer))).toBe('not_found');
});

test('an answer opens the patient’s own consultation, and counts as reading', async () => {
  const { owner, cai, broadcast, path } = await partlyReached();
  expect(await owner.getAll('/consultations')).toEqual([]);
  await cai.app.post('/companion/messages', { text: 'All day?', broadcastId: broadcast.id });
  expect(await owner.getAll('/consultations')).toMatchObject([
    { patientId: cai.id, state: 'open' },
  ]);
  expect((await owner.get(path)).readCount).toBe(2);
});

test('the one reminder goes to the unread who are still active and linked', async () => {
  const { owner, ai, bo, cai, path } = await partlyReached();
  await archive(owner, cai);
  const live = await server.listen(bo.app);
  expect(await tallyOf(3, () => owner.post(`${path}/remind`))).toEqual({
    ok: 1,
    already_reminded: 2,
  });
  const { remindedAt, remindedCount } = await owner.get(path);
  expect(remindedCount).toBe(1);
  await eventually(() => expect(live.heard('broadcast:new')).toMatchObject([{ remindedAt }]));
  for (const other of [ai, cai]) {
    expect(await noticesOf(other)).toMatchObject([{ remindedAt: null }]);
  }

  const allRead = await send(owner, { audience: { type: 'list', ids: [ai.id] } });
  await report(ai, allRead, 'read');
  expect(await codeOf(owner.post(`/broadcasts/${allRead.id}/remind`))).toBe('nobody_to_remind');
});

test('a withdrawn notice is hidden from patients, and stays on record for staff', async () => {
  const { owner, ai, bo, du, broadcast, path } = await partlyReached();
  const live = await server.listen(ai.app);
  const { withdrawnAt } = await owner.post(`${path}/withdraw`);
  const withdrawn = [{ withdrawnAt, text: expect.stringContaining('has been withdrawn') }];
  await eventually(() => expect(live.heard('broadcast:new')).toMatchObject(withdrawn));
  expect(await noticesOf(bo)).toMatchObject(withdrawn);
  expect((await report(bo, broadcast, 'read')).status).toBe('delivered');
  expect(await owner.post(`${path}/withdraw`)).toMatchObject({ withdrawnAt, text: broadcast.text });
  expect(await codeOf(owner.post(`${path}/remind`))).toBe('notice_withdrawn');
  expect(await codeOf(owner.post(`${path}/recipients/${du.id}/told`))).toBe('notice_withdrawn');
});

test('a correction goes to the recipients still active and linked; the others are not reached', async () => {
  const { owner, addLinkedPatient, ai, bo, cai, broadcast, path } = await partlyReached();
  await Promise.all([archive(owner, bo), unlink(owner, cai)]);
  const newcomer = await addLinkedPatient({ name: 'En' });
  const body = { correctsId: broadcast.id, text: 'Closed on Monday.' };
  expect(await owner.post('/broadcasts/preview', body)).toMatchObject({
    recipientCount: 1,
    excluded: { archived: 1, unlinked: 2 },
  });
  expect(await tallyOf(2, () => owner.post('/broadcasts', body))).toEqual({
    ok: 1,
    already_corrected: 1,
  });

  const { state, correctionId } = await owner.get(path);
  expect(state).toBe('withdrawn');
  expect(await namesIn(owner, { id: correctionId }, 'notReached')).toEqual([
    'Cai unlinked',
    'Du unlinked',
    'Ai sent',
    'Bo archived',
  ]);
  expect((await noticesOf(ai))[0]).toMatchObject(body);
  expect(await noticesOf(bo)).toHaveLength(1);
  expect(await noticesOf(newcomer)).toEqual([]);
});

test('a deleted patient leaves the lists and the counts', async () => {
  const { owner, ai, du, broadcast, path } = await partlyReached();
  await Promise.all([erase(owner, ai), erase(owner, du)]);
  expect(await namesIn(owner, broadcast)).toEqual(['Cai sent', 'Bo delivered']);
  expect(await owner.get(path)).toMatchObject({
    recipientCount: 2,
    readCount: 0,
    notReachedCount: 2,
  });
});
