import fc from 'fast-check';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually, tallyOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

async function createTeam() {
  const clinic = await createClinic(server);
  const wu = await clinic.addMember({ pushToken: 'wu' });
  const he = await clinic.addMember({ displayName: 'Dr He', pushToken: 'he' });
  const { id } = await wu.post('/conversations', { memberIds: [he.user.id] });
  return { ...clinic, wu, he, id, room: `/conversations/${id}` };
}

/** A socket keeps order, so whoever has heard this has heard all before it. */
async function hearEverything({ id: studioId }, listeners) {
  server.runtime.realtime.emit({ studioId }, 'end', {});
  await eventually(() => listeners.forEach(live => expect(live.heard('end')).toHaveLength(1)));
}

test('only its members read or hear a conversation: not even the owner', async () => {
  const { owner, studio, wu, he, id, room } = await createTeam();
  await owner.patch('/me', { pushToken: 'owner' });
  const [ownerLive, heLive] = [await server.listen(owner), await server.listen(he)];

  await wu.post(`${room}/messages`, { text: 'Between us' });

  await eventually(() =>
    expect(heLive.heard('push')).toMatchObject([{ data: { conversationId: id } }]),
  );
  await hearEverything(studio, [ownerLive, heLive]);
  expect(heLive.heard('chat:message')).toMatchObject([
    { threadId: id, text: 'Between us', senderName: 'Nurse Wu' },
  ]);
  expect(ownerLive.events.map(({ name }) => name)).toEqual(['end']);
  expect((await owner.get('/conversations')).items).toEqual([]);
  for (const call of [
    () => owner.get(room),
    () => owner.get(`${room}/messages`),
    () => owner.post(`${room}/messages`, { text: 'Hello' }),
    () => owner.post(`${room}/read`, { seq: 1 }),
  ]) {
    expect(await codeOf(call())).toBe('not_found');
  }
});

test('two people have one conversation, and any number of groups', async () => {
  const { owner, wu, he, id } = await createTeam();
  const start = (member, others, title) =>
    member.post('/conversations', { memberIds: others.map(({ user }) => user.id), title });
  expect(await start(he, [wu, he])).toMatchObject({ id, isGroup: false, title: null });
  expect(await start(he, [wu], 'Night shift')).toMatchObject({ isGroup: true });
  expect((await start(he, [wu, owner])).memberIds).toHaveLength(3);
  expect(await tallyOf(4, () => start(owner, [wu]))).toEqual({ ok: 4 });
  expect((await wu.get('/conversations')).items).toHaveLength(4);
  expect(await codeOf(start(he, [he]))).toBe('no_colleague');
});

test('unread is counted per member, and never moves back', async () => {
  const { wu, he, room } = await createTeam();
  const unread = async member => (await member.get('/conversations')).items[0].unreadCount;
  await tallyOf(3, index => wu.post(`${room}/messages`, { text: `Line ${index}` }));
  expect((await he.get(`${room}/messages`)).items.map(({ seq }) => seq)).toEqual([3, 2, 1]);
  expect([await unread(wu), await unread(he)]).toEqual([0, 3]);
  for (const seq of [2, 1]) await he.post(`${room}/read`, { seq });
  expect(await unread(he)).toBe(1);
  await he.post(`${room}/read`, { seq: 99 });
  await wu.post(`${room}/messages`, { text: 'One more' });
  expect(await he.get(room)).toMatchObject({ unreadCount: 1, lastMessage: { text: 'One more' } });
});

test('a link card follows the file, and keeps nothing of a deleted patient', async () => {
  const { owner, addPatient, wu, room } = await createTeam();
  const { id: patientId } = await addPatient();
  const latest = async () => (await wu.get(`${room}/messages`)).items[0];
  await wu.post(`${room}/messages`, { patientId });
  await owner.patch(`/patients/${patientId}`, { name: 'Zhang Weimin' });
  expect((await latest()).patient).toMatchObject({ id: patientId, name: 'Zhang Weimin' });
  await owner.delete(`/patients/${patientId}`, { confirmName: 'Zhang Weimin' });
  expect(await latest()).toMatchObject({ hasPatientCard: true, patientId: null, patient: null });
});

test('a removed member keeps their name in a chat, and rejoining reopens no group', async () => {
  const { owner, wu, he, room } = await createTeam();
  const group = await wu.post('/conversations', { memberIds: [he.user.id, owner.user.id] });
  await owner.delete(`/studio/members/${he.user.id}`);
  await he.patch('/me', { displayName: 'Someone else' });

  expect((await wu.get(room)).members[1]).toMatchObject({ displayName: 'Dr He', hasLeft: true });
  expect(await codeOf(wu.post(`${room}/messages`, { text: 'Hello?' }))).toBe('nobody_left');

  await he.post('/studios/join', await owner.get('/studio'));
  expect(await codeOf(he.get(`/conversations/${group.id}/messages`))).toBe('not_found');
  await wu.post('/conversations', { memberIds: [he.user.id] });
  expect((await he.get(room)).memberIds).toHaveLength(2);
});

test('whatever is sent and read, the unread are the others’ messages after the last one seen', async () => {
  const step = fc.record({
    action: fc.constantFrom('send', 'sendHavingSeen', 'sendHavingSeen', 'read'),
    who: fc.constantFrom(0, 1),
    back: fc.nat(5),
  });
  const { wu, he, room } = await createTeam();
  const members = [wu, he];
  const senders = [];
  const seen = [0, 0];
  const property = fc.asyncProperty(step, async ({ action, who, back }) => {
    const seq = action === 'send' ? senders.length : Math.max(senders.length - back, 0);
    seen[who] = Math.max(seen[who], seq);
    if (action === 'read') await members[who].post(`${room}/read`, { seq });
    else {
      const lastSeenSeq = action === 'send' ? undefined : seq;
      await members[who].post(`${room}/messages`, { text: 'Hello', lastSeenSeq });
      senders.push(who);
    }
    for (const [index, member] of members.entries()) {
      const unread = senders.flatMap((by, at) => (by !== index && at >= seen[index] ? at + 1 : []));
      const expected = { unreadCount: unread.length, unreadFromSeq: unread[0] ?? null };
      expect(await member.get(room)).toMatchObject(expected);
      expect((await member.get('/conversations')).items).toMatchObject([expected]);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 40, endOnFailure: true });
});

test('a range of messages can be asked for by seq', async () => {
  const { wu, room } = await createTeam();
  await tallyOf(5, index => wu.post(`${room}/messages`, { text: `Line ${index}` }));
  const { items } = await wu.get(`${room}/messages?fromSeq=2&toSeq=4`);
  expect(items.map(({ seq }) => seq)).toEqual([4, 3, 2]);
});
