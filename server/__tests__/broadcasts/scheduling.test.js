import { addLinked, archive, erase, noticesOf, send } from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually, tallyOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();
const TOMORROW = '2030-03-02T09:00:00';

beforeEach(() => server.setTime('2030-03-01T12:00:00+08:00'));

async function runAt(localTime) {
  server.setTime(`${localTime}+08:00`);
  await Promise.all([server.runJobs(), server.runJobs()]);
}

test('it resolves its audience when it goes out, once under two passes', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  const { id, ...scheduled } = await send(owner, { sendAt: TOMORROW });
  expect(scheduled).toMatchObject({
    state: 'scheduled',
    sendAt: '2030-03-02T01:00:00.000Z',
    localSendAt: '2030-03-02T09:00',
    sentAt: null,
    plannedCount: 2,
  });
  await archive(owner, bo);
  await addLinked(clinic, ['Cai', 'Du']);
  await runAt('2030-03-02T08:58:00');
  expect(await noticesOf(ai)).toEqual([]);

  await runAt(TOMORROW);
  expect(await noticesOf(ai)).toMatchObject([{ id }]);
  expect(await owner.get(`/broadcasts/${id}`)).toMatchObject({
    state: 'sent',
    recipientCount: 3,
    audienceChange: { addedCount: 2, removed: [{ name: 'Bo' }] },
  });
  expect(await codeOf(owner.patch(`/broadcasts/${id}`, { text: 'Late' }))).toBe('not_scheduled');
  expect(await codeOf(owner.post(`/broadcasts/${id}/cancel`))).toBe('not_scheduled');
});

test('it goes out once after downtime, without a patient deleted meanwhile', async () => {
  const clinic = await createClinic(server);
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  await send(clinic.owner, { audience: { type: 'list', ids: [ai.id, bo.id] }, sendAt: TOMORROW });
  await erase(clinic.owner, bo);
  await server.pause();
  server.passTime({ days: 3 });
  await server.resume();
  await eventually(async () => expect(await noticesOf(ai)).toHaveLength(1));
  await server.runJobs();
  expect(await clinic.owner.getAll('/broadcasts')).toMatchObject([{ recipientCount: 1 }]);
});

test('it can be edited, sent at once or cancelled', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  const [nurse, patient] = [await addMember(), await addLinkedPatient()];
  const schedule = async () => `/broadcasts/${(await send(owner, { sendAt: TOMORROW })).id}`;
  const [moved, hurried, cancelled] = [await schedule(), await schedule(), await schedule()];

  await owner.patch(moved, { sendAt: '2030-03-05T01:00:00Z' });
  expect(await nurse.patch(moved, { text: 'Closed on Monday.' })).toMatchObject({
    senderName: 'Nurse Wu',
    localSendAt: '2030-03-05T09:00',
  });
  expect(await owner.patch(hurried, { text: 'Now.', sendAt: null })).toMatchObject({
    state: 'sent',
    recipientCount: 1,
  });
  expect(await codeOf(owner.post(`${cancelled}/withdraw`))).toBe('not_sent');
  expect(await nurse.post(`${cancelled}/cancel`)).toMatchObject({ stoppedByName: 'Nurse Wu' });

  await runAt(TOMORROW);
  expect(await noticesOf(patient)).toMatchObject([{ text: 'Now.' }]);
  await runAt('2030-03-05T09:00:00');
  expect(await noticesOf(patient)).toMatchObject([{ text: 'Closed on Monday.' }, { text: 'Now.' }]);
});

test('it is cancelled, with the reason, when it can no longer go out as meant', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  const nurse = await addMember();
  const [tag, excludedTag] = await Promise.all(
    ['A', 'B'].map(name => owner.post('/tags', { name })),
  );
  const diagnosis = await owner.post('/diagnoses', { label: 'AF' });
  const stays = await addLinkedPatient({ tagIds: [tag.id], diagnosisIds: [diagnosis.id] });
  const leaves = await addLinkedPatient();
  const schedule = (sender, audience) => send(sender, { audience, sendAt: TOMORROW });
  const doomed = [
    ['sender_removed', await schedule(nurse, { type: 'all' })],
    ['group_deleted', await schedule(owner, { type: 'tag', ids: [tag.id] })],
    [
      'group_deleted',
      await schedule(owner, { type: 'all', exclude: { tagIds: [excludedTag.id] } }),
    ],
    ['group_deleted', await schedule(owner, { type: 'diagnosis', ids: [diagnosis.id] })],
    ['nobody_left', await schedule(owner, { type: 'list', ids: [leaves.id] })],
  ];
  await owner.patch('/me', { pushToken: 'local' });
  const live = await server.listen(owner);
  await owner.delete(`/studio/members/${nurse.user.id}`);
  await Promise.all([tag, excludedTag].map(({ id }) => owner.delete(`/tags/${id}`)));
  await owner.delete(`/diagnoses/${diagnosis.id}`);
  await archive(owner, leaves);

  await server.runJobs();
  expect(await owner.getAll('/broadcasts?state=cancelled')).toHaveLength(4);
  await runAt(TOMORROW);
  for (const [cancelReason, { id }] of doomed) {
    expect(await owner.get(`/broadcasts/${id}`)).toMatchObject({
      state: 'cancelled',
      cancelReason,
    });
  }
  expect(await noticesOf(stays)).toEqual([]);
  await eventually(() => expect(live.heard('push')).toHaveLength(5));
});

test('it takes a place on the day it is to go out, and frees it when cancelled', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  await addLinkedPatient();
  const schedule = () => send(owner, { sendAt: TOMORROW });
  expect(await tallyOf(12, schedule)).toEqual({ ok: 10, broadcast_day_full: 2 });
  const [first, second] = await owner.getAll('/broadcasts');
  await owner.patch(`/broadcasts/${first.id}`, { sendAt: '2030-03-02T23:59:00' });
  expect((await send(owner)).state).toBe('sent');
  const other = await send(owner, { sendAt: '2030-03-03T00:00:00' });
  expect(await codeOf(owner.patch(`/broadcasts/${other.id}`, { sendAt: TOMORROW }))).toBe(
    'broadcast_day_full',
  );
  await owner.post(`/broadcasts/${second.id}/cancel`);
  await schedule();
  server.setTime('2030-03-02T08:00:00+08:00');
  expect(await codeOf(send(owner))).toBe('broadcast_limit');
});

test('a time is the studio’s, across a change of its clocks', async () => {
  const { owner, addLinkedPatient } = await createClinic(server, { timeZone: 'America/New_York' });
  await addLinkedPatient();
  const at = sendAt => send(owner, { sendAt });
  expect((await at('2030-03-09T09:00:00')).sendAt).toBe('2030-03-09T14:00:00.000Z');
  expect((await at('2030-03-10T09:00')).sendAt).toBe('2030-03-10T13:00:00.000Z');
  expect(await codeOf(at('2030-03-10T02:30:00'))).toBe('send_time_skipped');
  expect(await codeOf(at('2030-02-28T22:59:00'))).toBe('send_time_past');
  expect(await codeOf(at('2031-04-01T09:00:00'))).toBe('send_time_too_far');
  expect(await codeOf(at('2030-02-30T09:00:00'))).toBe('invalid');
});
