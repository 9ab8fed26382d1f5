import { randomUUID } from 'node:crypto';
import range from 'lodash/range.js';
import { codeOf, eventually, refusalOf, tallyOf } from '../support/expectations.js';
import { PICTURE } from '../support/pictures.js';
import { serverForThisFile } from '../support/testServer.js';
import { openThread } from '../support/threads.js';

const server = serverForThisFile();

test('only messages, replies and closing change the state', async () => {
  const { owner, write, thread } = await openThread(server);
  const act = action => () => owner.post(`${thread}/${action}`, { text: 'Text' });
  for (const [step, state] of [
    [act('notes'), 'open'],
    [act('claim'), 'open'],
    [act('replies'), 'answered'],
    [() => write('Again'), 'open'],
    [act('close'), 'closed'],
    [act('notes'), 'closed'],
    [() => write('Once more'), 'open'],
  ]) {
    await step();
    expect((await owner.get(thread)).state).toBe(state);
  }
});

test('unread is per member, and a message not yet seen stays unread', async () => {
  const { owner, nurse, write, first, thread } = await openThread(server);
  const second = await write('Still racing.');
  await owner.post(`${thread}/read`, { seq: second.seq });
  const { unread } = await nurse.post(`${thread}/read`, { seq: first.seq });
  expect(Object.keys(unread)).toEqual([nurse.user.id]);
  expect((await nurse.get('/consultations/counts')).unread).toBe(1);
});

test('a claim warns, can be taken over, stops no reply and ends on closing', async () => {
  const { owner, nurse, thread } = await openThread(server);
  await nurse.post(`${thread}/claim`);
  expect(await codeOf(owner.post(`${thread}/claim`))).toBe('already_claimed');
  expect(await owner.post(`${thread}/claim`, { takeOverFrom: nurse.user.id })).toMatchObject({
    claimedByName: 'Dr Lin',
  });
  expect((await nurse.post(`${thread}/replies`, { text: 'Hello' })).senderName).toBe('Nurse Wu');
  expect((await nurse.post(`${thread}/close`)).claimedBy).toBeNull();
});

test('of two simultaneous replies to one message, the second is held', async () => {
  const { owner, nurse, first, thread } = await openThread(server);
  const reply = { text: 'Please rest.', lastSeenMessageId: first.id };
  expect(await tallyOf(2, index => [owner, nurse][index].post(`${thread}/replies`, reply))).toEqual(
    { ok: 1, thread_changed: 1 },
  );
});

test('simultaneous messages get one sequence without gaps', async () => {
  const { owner, write, thread } = await openThread(server);
  await tallyOf(20, index => write(`Message ${index}`));
  expect((await owner.getAll(`${thread}/messages`)).map(({ seq }) => seq)).toEqual(range(21, 0));
});

test('notes, claims, marks and filing never reach the patient', async () => {
  const { owner, nurse, patient, first, thread } = await openThread(server);
  const live = await server.listen(patient.app);
  const note = await owner.post(`${thread}/notes`, { text: '@Nurse Wu SECRET' });
  await owner.post(`${thread}/claim`);
  await owner.patch(thread, { isUrgent: true, needsDoctor: true });
  await owner.post(`${thread}/presence`, { status: 'typing' });
  await owner.post(`${thread}/handover`, { toUserId: nurse.user.id, note: 'SECRET' });
  expect((await owner.get(thread)).lastMessage.text).toBe(first.text);
  expect(await codeOf(owner.post(`/messages/${note.id}/withdraw`))).toBe('not_own_reply');
  const replay = patient.app.post('/companion/messages', { id: note.id, text: 'Mine' });
  expect(await codeOf(replay)).toBe('id_in_use');
  await owner.post(`${thread}/close`, { record: { summary: 'SECRET', messageIds: [note.id] } });
  const { id } = await owner.post(`${thread}/replies`, { text: 'We will call.' });

  await eventually(() => expect(live.events).toMatchObject([{ payload: { id } }]));
  expect(await patient.app.getAll('/companion/messages')).toMatchObject([{ id }, { id: first.id }]);
});

test('an archived patient still reaches the inbox, marked as such', async () => {
  const { owner, patient, write } = await openThread(server);
  await owner.patch(`/patients/${patient.id}`, { status: 'archived' });
  await write('Are you there?');
  expect(await owner.getAll('/consultations')).toMatchObject([
    { lastMessage: { text: 'Are you there?' }, patient: { status: 'archived' } },
  ]);
});

test('of two simultaneous claims one holds, and the other is told who', async () => {
  const { owner, nurse, thread } = await openThread(server);
  const outcomes = await Promise.all(
    [owner, nurse].map(member =>
      member.post(`${thread}/claim`).catch(error => error.response.data),
    ),
  );
  const { claimedBy, claimedByName } = await owner.get(thread);
  expect(outcomes).toMatchObject(range(2).map(() => ({ claimedBy, claimedByName })));
  expect(outcomes.map(({ code }) => code).sort()).toEqual(['already_claimed', undefined]);
});

test('a handover gives the claim and the note to a colleague, who alone can release it', async () => {
  const { owner, nurse, first, thread } = await openThread(server);
  await nurse.post(`${thread}/read`, { seq: first.seq });
  await nurse.patch('/me', { pushToken: 'local-nurse' });
  const live = await server.listen(nurse);
  await owner.post(`${thread}/handover`, { toUserId: nurse.user.id, note: 'Please call.' });

  await eventually(() => expect(live.heard('push')).toHaveLength(1));
  await nurse.post(`${thread}/read`, { seq: first.seq });
  expect(await nurse.getAll('/consultations?mine=true')).toMatchObject([
    { unreadCount: 1, mentionSeq: 2 },
  ]);
  expect(await codeOf(owner.post(`${thread}/release`))).toBe('already_claimed');
  expect(await codeOf(owner.post(`${thread}/handover`, { toUserId: owner.user.id }))).toBe(
    'already_claimed',
  );
  expect((await nurse.post(`${thread}/release`)).claimedBy).toBeNull();
  expect((await owner.getAll(`${thread}/messages?events=true`)).slice(0, 3)).toMatchObject([
    { event: { type: 'released' } },
    { internal: true, text: 'Please call.', mentionIds: [nurse.user.id] },
    { event: { type: 'handedOver', name: 'Nurse Wu' } },
  ]);
});

test('a reply or close is held by a message or note, and by nothing else', async () => {
  const { owner, nurse, write, thread } = await openThread(server);
  const reply = lastSeenSeq => owner.post(`${thread}/replies`, { text: 'Rest.', lastSeenSeq });
  expect(await codeOf(reply(0))).toBe('thread_changed');
  await nurse.post(`${thread}/claim`);
  await reply(1);
  await reply(1);
  const note = await nurse.post(`${thread}/notes`, { text: 'Wait.' });
  expect(await codeOf(reply(1))).toBe('thread_changed');
  await write('Worse now.');
  const close = { lastSeenSeq: note.seq, record: { summary: 'Fine.' } };
  expect(await codeOf(owner.post(`${thread}/close`, close))).toBe('thread_changed');
  expect((await owner.get(thread)).state).toBe('open');
});

test('a withdrawn reply is blank for the patient, kept for the team, and needs a doctor', async () => {
  const { owner, nurse, patient, thread } = await openThread(server);
  const { url: imageUrl } = await owner.upload('/images', PICTURE);
  const { id } = await owner.post(`${thread}/replies`, { text: 'Double it.', imageUrl });
  const live = await server.listen(patient.app);
  expect(await codeOf(nurse.post(`/messages/${id}/withdraw`))).toBe('not_own_reply');
  const { withdrawnAt } = await owner.post(`/messages/${id}/withdraw`);
  await owner.post(`/messages/${id}/withdraw`);

  const blank = { id, text: '', imageUrl: null, withdrawnAt };
  await eventually(() => expect(live.heard('message:new')).toMatchObject([blank]));
  expect((await patient.app.getAll('/companion/messages'))[0]).toMatchObject(blank);
  expect(await codeOf(patient.app.get(imageUrl))).toBe('not_found');
  expect((await nurse.getAll(`${thread}/messages`))[0]).toMatchObject({
    text: 'Double it.',
    withdrawnAt,
  });
  expect(await nurse.get(thread)).toMatchObject({
    state: 'open',
    needsDoctor: true,
    lastMessage: { isWithdrawn: true },
  });
});

test('the patient’s read mark only moves forward, and never past the end', async () => {
  const { owner, patient, thread } = await openThread(server);
  for (const seq of [99, 0]) await patient.app.post('/companion/messages/read', { seq });
  expect((await owner.get(thread)).patientReadSeq).toBe(1);
});

test('filing copies messages and pictures into that patient’s record alone', async () => {
  const { owner, patient, write, first, thread, addThread, today } = await openThread(server);
  const { url: imageUrl } = await patient.app.upload('/companion/images', PICTURE);
  const picture = await write('', { imageUrl });
  const messageIds = [picture.id, first.id];
  const namesake = await addThread('Zhang Wei', 'Hello', { birthDate: '1978-11-21' });
  expect(await codeOf(owner.post(`${namesake}/records`, { messageIds }))).toBe('not_found');
  expect((await refusalOf(owner.post(`${thread}/records`, {}))).fields).toHaveProperty('summary');

  await owner.post(`${thread}/records`, { messageIds, type: 'ecg' });
  expect(await owner.getAll(`/patients/${patient.id}/records`)).toMatchObject([
    {
      type: 'ecg',
      date: today(),
      body: 'Zhang Wei: My heart is racing.\nZhang Wei: [image]',
      attachmentUrl: imageUrl,
      origin: { kind: 'consultation', threadId: first.threadId, seq: 1 },
    },
  ]);
});

test('each closing ends an episode, and a summary is filed once even if a colleague closed first', async () => {
  const { owner, nurse, patient, write, thread } = await openThread(server);
  await owner.post(`${thread}/close`, { record: { summary: 'Settled.' } });
  const { seq } = await write('It is back.');
  await nurse.post(`${thread}/close`);
  const late = { record: { id: randomUUID(), summary: 'Booked an ECG.' } };
  expect(await tallyOf(2, () => owner.post(`${thread}/close`, late))).toEqual({ ok: 2 });

  expect(await owner.getAll(`/patients/${patient.id}/episodes`)).toMatchObject([
    { firstSeq: seq, opening: 'It is back.', closedByName: 'Nurse Wu' },
    { firstSeq: 1, opening: 'My heart is racing.', summary: 'Settled.' },
  ]);
  const records = await owner.getAll(`/patients/${patient.id}/records`);
  expect(records.map(({ body }) => body).sort()).toEqual(['Booked an ECG.', 'Settled.']);
});

test('an answer to a notice carries that notice, as it stands now', async () => {
  const { owner, patient, write, thread } = await openThread(server);
  const { url: imageUrl } = await owner.upload('/images', PICTURE);
  const notice = { audience: { type: 'all' }, text: '{name}, we are closed.', imageUrl };
  const { id: broadcastId } = await owner.post('/broadcasts', notice);
  expect((await patient.app.http.get(imageUrl)).status).toBe(200);
  await write('Until when?', { broadcastId });
  await owner.post(`/broadcasts/${broadcastId}/withdraw`);
  expect((await owner.getAll(`${thread}/messages`))[0]).toMatchObject({
    broadcastId,
    quote: { text: 'Zhang Wei, we are closed.', withdrawnAt: expect.any(String) },
  });
});
