import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createClinic, signIn, TIME_ZONE } from '../support/clinic.js';
import { codeOf, eventually, tallyOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

test('creating a studio can be repeated, and its id used for no other', async () => {
  const user = await signIn(server);
  const input = { id: randomUUID(), name: 'Heart Team', timeZone: TIME_ZONE };
  const { inviteCode } = await user.post('/studios', input);
  expect(await user.post('/studios', input)).toMatchObject({ ...input, inviteCode });
  expect(await codeOf(user.post('/studios', { ...input, timeZone: 'UTC' }))).toBe(
    'already_in_studio',
  );
  expect(await codeOf((await signIn(server)).post('/studios', input))).toBe('id_in_use');
});

test('an invite code ignores case and spaces, and only the owner sees it', async () => {
  const { studio } = await createClinic(server);
  const inviteCode = [...studio.inviteCode.toLowerCase()].join(' ');
  expect(await (await signIn(server)).post('/studios/join', { inviteCode })).toMatchObject({
    id: studio.id,
    inviteCode: null,
  });
});

test('removing a member ends their access, sockets and claims, but keeps their name', async () => {
  const { owner, studio, addMember, addLinkedPatient } = await createClinic(server);
  const nurse = await addMember();
  const { app } = await addLinkedPatient();
  const thread = `/consultations/${(await app.post('/companion/messages', { text: 'Hello' })).threadId}`;
  await nurse.post(`${thread}/claim`);
  await nurse.post(`${thread}/replies`, { text: 'Hello to you' });
  const { socket } = await server.listen(nurse);

  await owner.delete(`/studio/members/${nurse.user.id}`);

  expect(await codeOf(nurse.get('/patients'))).toBe('no_studio');
  await eventually(() => expect(socket.connected).toBe(false));
  expect((await owner.get(thread)).claimedBy).toBeNull();
  expect((await owner.get(`${thread}/messages`)).items[0].senderName).toBe('Nurse Wu');
  expect(await codeOf(nurse.post('/studios/join', studio))).toBe('wrong_invite_code');
  expect(await codeOf(owner.delete(`/studio/members/${owner.user.id}`))).toBe(
    'owner_not_removable',
  );
});

test('a removed member’s open socket hears nothing more, and cannot come back', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  const nurse = await addMember({ pushToken: 'token' });
  const { app } = await addLinkedPatient();
  const [removed, staying] = [await server.listen(nurse), await server.listen(owner)];

  await owner.delete(`/studio/members/${nurse.user.id}`);
  await app.post('/companion/messages', { text: 'Hello' });

  await eventually(() => expect(staying.heard('message:new')).toHaveLength(1));
  await eventually(() => expect(removed.socket.connected).toBe(false));
  expect(await once(removed.socket.connect(), 'connect_error')).toMatchObject([
    { message: 'no_studio' },
  ]);
  expect(removed.events).toEqual([]);
});

test('the owner hands the studio to one member, who may then remove them', async () => {
  const { owner, addMember } = await createClinic(server);
  const heirs = [await addMember(), await addMember()];
  expect(
    await tallyOf(2, index => owner.post('/studio/owner', { userId: heirs[index].user.id })),
  ).toEqual({ ok: 1, owner_only: 1 });

  const { ownerId, inviteCode } = await owner.get('/studio');
  expect([inviteCode, (await owner.get('/me')).role]).toEqual([null, 'member']);
  await heirs.find(({ user }) => user.id === ownerId).delete(`/studio/members/${owner.user.id}`);
  expect(await codeOf(owner.get('/studio'))).toBe('no_studio');
});

test('a new time zone moves the studio’s clock and no birth date', async () => {
  const { owner, addPatient } = await createClinic(server);
  const file = `/patients/${(await addPatient({ birthDate: '1950-01-01' })).id}`;
  for (const [timeZone, utcOffsetMinutes] of [
    ['Pacific/Kiritimati', 840],
    ['Pacific/Pago_Pago', -660],
  ]) {
    expect(await owner.patch('/studio', { timeZone })).toMatchObject({ utcOffsetMinutes });
    const { birthDate } = await owner.get(file);
    expect((await owner.patch(file, { birthDate })).birthDate).toBe('1950-01-01');
  }
  expect(await codeOf(owner.patch('/studio', { timeZone: 'Beijing' }))).toBe('invalid');
});

test('wrong invite codes are throttled by account, then by address, even when simultaneous', async () => {
  const guess = async count => {
    const user = await signIn(server);
    return tallyOf(count, () => user.post('/studios/join', { inviteCode: 'OOOOOOOO' }));
  };
  await server.pause();
  await server.resume();
  expect(await guess(30)).toEqual({ wrong_invite_code: 10, too_many_requests: 20 });
  for (let account = 0; account < 4; account++) await guess(10);
  expect(await guess(1)).toEqual({ too_many_requests: 1 });
});
