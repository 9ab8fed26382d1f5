// Leaving a studio, deleting one, and signing devices out.
import { createClinic, signIn, TIME_ZONE } from '../support/clinic.js';
import { codeOf, eventually } from '../support/expectations.js';
import { createFullWorld } from '../support/samples.js';
import { imagesIn, rowsIn } from '../support/storedData.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const tomorrow = () => new Date(server.runtime.clock() + 86400000).toISOString();

describe('leaving a studio', () => {
  test('gives up what a removal does, and frees the member to join another', async () => {
    const { owner, studio, addMember, addLinkedPatient } = await createClinic(server);
    const nurse = await addMember();
    const { app } = await addLinkedPatient();
    const { threadId } = await app.post('/companion/messages', { text: 'I passed out' });
    const [concern] = (await nurse.get('/concerns')).items;
    await nurse.post(`/consultations/${threadId}/claim`);
    await nurse.post('/concerns/take', { ids: [concern.id] });
    await owner.post('/duty/periods', {
      userId: nurse.user.id,
      days: [1],
      from: '08:00',
      to: '17:00',
    });
    const notice = await nurse.post('/broadcasts', {
      audience: { type: 'all', ids: [] },
      text: 'Closed on Friday',
      sendAt: tomorrow(),
    });
    const { socket } = await server.listen(nurse);

    await nurse.post('/studio/leave');
    await server.runJobs();

    expect(await codeOf(nurse.get('/patients'))).toBe('no_studio');
    await eventually(() => expect(socket.connected).toBe(false));
    expect((await owner.get(`/consultations/${threadId}`)).claimedBy).toBeNull();
    expect((await owner.get(`/concerns/${concern.id}`)).takenBy).toBeNull();
    expect((await owner.get('/duty')).periods).toEqual([]);
    expect((await owner.get(`/broadcasts/${notice.id}`)).cancelReason).toBe('sender_removed');
    expect(await codeOf(nurse.post('/studios/join', studio))).toBe('wrong_invite_code');
    const other = (await createClinic(server)).studio;
    expect((await nurse.post('/studios/join', other)).id).toBe(other.id);
  });

  test('brings back the owner whom the member was covering for', async () => {
    const { owner, addMember, today } = await createClinic(server);
    const nurse = await addMember();
    await owner.post('/duty/away', { until: today(), coverId: nurse.user.id });
    await nurse.post('/studio/leave');
    expect((await owner.get('/studio')).members).toMatchObject([{ away: null }]);
  });

  test('is not for its owner', async () => {
    const { owner, addMember } = await createClinic(server);
    await addMember();
    expect(await codeOf(owner.post('/studio/leave'))).toBe('owner_cannot_leave');
  });
});

describe('deleting a studio', () => {
  test('is refused while it has another member, or even an archived patient', async () => {
    const { owner, addMember, addPatient } = await createClinic(server);
    const nurse = await addMember();
    expect(await codeOf(owner.delete('/studio'))).toBe('studio_has_members');
    await nurse.post('/studio/leave');
    await owner.patch(`/patients/${(await addPatient()).id}`, { status: 'archived' });
    expect(await codeOf(owner.delete('/studio'))).toBe('studio_has_patients');
  });

  test('leaves only tombstones, touches no other studio, and lets its owner join one', async () => {
    const other = await createFullWorld(server);
    const rowsOf = async ({ id }) =>
      Object.entries(await rowsIn(server.settings)).flatMap(([table, rows]) =>
        rows.filter(row => [row.id, row.studioId].includes(id)).map(() => table),
      );
    const pictures = imagesIn(server.settings);
    const { owner, studio } = await createFullWorld(server);
    for (const { id, name } of await owner.getAll('/patients')) {
      await owner.delete(`/patients/${id}`, { confirmName: name });
    }
    for (const { id, role } of (await owner.get('/studio')).members) {
      if (role !== 'owner') await owner.delete(`/studio/members/${id}`);
    }
    const { socket } = await server.listen(owner);
    await server.runtime.deferred.runWaiting();
    const othersRows = await rowsOf(other.studio);

    await owner.delete('/studio');

    expect(new Set(await rowsOf(studio))).toEqual(new Set(['tombstones']));
    expect(await rowsOf(other.studio)).toEqual(othersRows);
    await eventually(() => expect(imagesIn(server.settings)).toEqual(pictures));
    await eventually(() => expect(socket.connected).toBe(false));
    const team = await other.owner.get('/studio');
    expect((await owner.post('/studios/join', team)).id).toBe(team.id);
  });

  test('and joining it at the same moment never both succeed', async () => {
    for (let round = 0; round < 10; round++) {
      const [{ owner, studio }, nurse] = [await createClinic(server), await signIn(server)];
      const calls = [() => owner.delete('/studio'), () => nurse.post('/studios/join', studio)];
      const outcomes = await Promise.allSettled(
        (round % 2 ? calls : calls.toReversed()).map(call => call()),
      );
      expect(outcomes.map(({ reason }) => reason?.response.data.code ?? 'ok').sort()).toEqual([
        'ok',
        expect.stringMatching(/^(studio_has_members|wrong_invite_code)$/),
      ]);
    }
  });
});

describe('signing out', () => {
  const revoke = ({ refreshToken }) => server.client().post('/auth/revoke', { refreshToken });

  test('other devices ends their tokens and sockets, and nobody else’s', async () => {
    const { owner, addMember } = await createClinic(server);
    const [lost, nurse] = [await signIn(server, { email: owner.user.email }), await addMember()];
    const [own, lostOne] = [await server.listen(owner), await server.listen(lost)];

    await owner.post('/auth/sign-out-others');

    await eventually(() => expect(lostOne.socket.connected).toBe(false));
    expect(await codeOf(lost.get('/me'))).toBe('not_signed_in');
    await nurse.post('/tags', { name: 'Warfarin' });
    await eventually(() => expect(own.heard('data:changed')).not.toEqual([]));
    expect((await owner.get('/tags')).items).toHaveLength(1);
  });

  test('by refresh token works days later, after a lost refresh, and twice', async () => {
    const user = await signIn(server);
    const held = user.getTokens();
    const unheard = await server.client().post('/auth/refresh', held);
    server.passTime({ days: 3 });
    await revoke(held);
    await revoke(held);
    expect(await codeOf(server.client().post('/auth/refresh', unheard))).toBe('not_signed_in');
  });

  test('takes the whole refresh token', async () => {
    const user = await signIn(server);
    await revoke({ refreshToken: `${user.getTokens().refreshToken.split('.')[0]}.wrong` });
    expect(await user.post('/studios', { name: 'Team', timeZone: TIME_ZONE })).toHaveProperty('id');
  });
});
