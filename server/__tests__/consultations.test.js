import range from 'lodash/range.js';
import { createClinic } from './support/clinic.js';
import { codeOf, eventually, tallyOf } from './support/expectations.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

async function openThread() {
  const clinic = await createClinic(server);
  const nurse = await clinic.addMember();
  const patient = await clinic.addLinkedPatient();
  const write = text => patient.app.post('/companion/messages', { text });
  const first = await write('My heart is racing.');
  return { ...clinic, nurse, patient, write, first, thread: `/consultations/${first.threadId}` };
}

test('only messages, replies and closing change the state', async () => {
  const { owner, write, thread } = await openThread();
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
  const { owner, nurse, write, first, thread } = await openThread();
  const second = await write('Still racing.');
  await owner.post(`${thread}/read`, { seq: second.seq });
  const { unread } = await nurse.post(`${thread}/read`, { seq: first.seq });
  expect(Object.keys(unread)).toEqual([nurse.user.id]);
  expect((await nurse.get('/consultations/counts')).unread).toBe(1);
});

test('a claim warns, can be taken over, stops no reply and ends on closing', async () => {
  const { owner, nurse, thread } = await openThread();
  await nurse.post(`${thread}/claim`);
  expect(await codeOf(owner.post(`${thread}/claim`))).toBe('already_claimed');
  expect(await owner.post(`${thread}/claim`, { takeOverFrom: nurse.user.id })).toMatchObject({
    claimedByName: 'Dr Lin',
  });
  expect((await nurse.post(`${thread}/replies`, { text: 'Hello' })).senderName).toBe('Nurse Wu');
  expect((await nurse.post(`${thread}/close`)).claimedBy).toBeNull();
});

test('of two simultaneous replies to one message, the second is held', async () => {
  const { owner, nurse, first, thread } = await openThread();
  const reply = { text: 'Please rest.', lastSeenMessageId: first.id };
  expect(await tallyOf(2, index => [owner, nurse][index].post(`${thread}/replies`, reply))).toEqual(
    { ok: 1, thread_changed: 1 },
  );
});

test('simultaneous messages get one sequence without gaps', async () => {
  const { owner, write, thread } = await openThread();
  await tallyOf(20, index => write(`Message ${index}`));
  expect((await owner.getAll(`${thread}/messages`)).map(({ seq }) => seq)).toEqual(range(21, 0));
});

test('notes and claims never reach the patient', async () => {
  const { owner, patient, first, thread } = await openThread();
  const live = await server.listen(patient.app);
  await owner.post(`${thread}/notes`, { text: 'Anxious; call her.' });
  await owner.post(`${thread}/claim`);
  const { id } = await owner.post(`${thread}/replies`, { text: 'We will call.' });
  await eventually(() => expect(live.events).toMatchObject([{ payload: { id } }]));
  expect(await patient.app.getAll('/companion/messages')).toMatchObject([{ id }, { id: first.id }]);
});

test('an archived patient still reaches the inbox, marked as such', async () => {
  const { owner, patient, write } = await openThread();
  await owner.patch(`/patients/${patient.id}`, { status: 'archived' });
  await write('Are you there?');
  expect(await owner.getAll('/consultations')).toMatchObject([
    { lastMessage: { text: 'Are you there?' }, patient: { status: 'archived' } },
  ]);
});
