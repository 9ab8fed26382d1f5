// Two server processes on one MariaDB, one Redis and one data folder, with a member on each.
import { once } from 'node:events';
import countBy from 'lodash/countBy.js';
import mysql from 'mysql2/promise';
import { addDays } from '../../rules/calendar.js';
import { createClinic, newEmail, signIn } from '../../server/__tests__/support/clinic.js';
import {
  codeOf,
  eventually,
  refusalOf,
  tallyOf,
} from '../../server/__tests__/support/expectations.js';
import { PICTURE } from '../../server/__tests__/support/pictures.js';
import { startServerProcess } from '../../server/__tests__/support/serverProcess.js';
import { rowsIn, runOn, storageForThisFile } from '../../server/__tests__/support/storedData.js';
import { sendHomeCheck } from './support/homeCheck.js';
import { startCable, startRedis } from './support/services.js';

const UNAVAILABLE = { status: 503, code: 'unavailable' };
const RECOVERY_MS = 40000;

const newStorage = storageForThisFile();
let settings, redis, toRedis, toDatabase, first, second;

beforeAll(async () => {
  if (!process.env.TEST_DATABASE_URL) throw new Error('Run this through .ci/with-mariadb.');
  redis = await startRedis();
  settings = { ...(await newStorage()), redisUrl: redis.url };
  toRedis = await startCable(settings.redisUrl);
  toDatabase = await startCable(settings.databaseUrl);
  // Together, so that they also race to create the tables and the key.
  [first, second] = await Promise.all([
    startServerProcess({ ...settings, redisUrl: toRedis.url, databaseUrl: toDatabase.url }),
    startServerProcess(settings),
  ]);
});

afterAll(async () => {
  await Promise.all([first?.close(), second?.close(), redis?.kill()]);
  [toRedis, toDatabase].forEach(cable => cable?.close());
});

const either = (client, index) => [first, second][index % 2].client(client?.getTokens());

/** The owner works on the first server; a nurse and a patient are connected to the second. */
async function createSplitClinic() {
  const clinic = await createClinic(first);
  const member = await clinic.addMember();
  const patient = await clinic.addLinkedPatient();
  const [nurse, app] = [member, patient.app].map(client => second.client(client.getTokens()));
  const { threadId } = await app.post('/companion/messages', { text: 'Hello' });
  const live = {
    owner: await first.listen(clinic.owner),
    nurse: await second.listen(nurse),
    patient: await second.listen(app),
  };
  const reply = (client, text) => client.post(`/consultations/${threadId}/replies`, { text });
  return { ...clinic, nurse, nurseId: member.user.id, app, threadId, live, reply };
}

const textsHeardBy = listener => listener.heard('message:new').map(({ text }) => text);

async function expectEventsToFlow({ owner, nurse, live, reply }) {
  await eventually(async () => {
    expect([live.owner.socket.connected, live.nurse.socket.connected]).toEqual([true, true]);
    const stamp = Date.now();
    await reply(owner, `There ${stamp}`);
    await reply(nurse, `Back ${stamp}`);
    await eventually(() => {
      expect(textsHeardBy(live.nurse)).toContain(`There ${stamp}`);
      expect(textsHeardBy(live.owner)).toContain(`Back ${stamp}`);
    }, 2000);
  }, RECOVERY_MS);
}

const expectHealth = (server, status) =>
  eventually(
    async () => expect((await server.client().get('/health')).status).toBe(status),
    RECOVERY_MS,
  );

test('events, presence and images cross servers, and stay in their studio', async () => {
  const { owner, nurse, app, threadId, live, reply } = await createSplitClinic();
  const stranger = await second.listen((await createClinic(second)).owner);
  await owner.post(`/consultations/${threadId}/presence`, { status: 'typing' });
  await owner.post(`/consultations/${threadId}/notes`, { text: 'Staff only' });
  await reply(owner, 'Please rest.');
  await owner.post('/broadcasts', { audience: { type: 'all', ids: [] }, text: 'Closed Friday' });
  await eventually(() => {
    expect(live.nurse.heard('consultation:presence')).toMatchObject([{ userId: owner.user.id }]);
    expect(textsHeardBy(live.nurse)).toEqual(['Staff only', 'Please rest.']);
    expect(textsHeardBy(live.patient)).toEqual(['Please rest.']);
    expect(live.patient.heard('broadcast:new')).toMatchObject([{ text: 'Closed Friday' }]);
  });
  expect(textsHeardBy(stranger)).toEqual([]);

  const { url } = await owner.upload('/images', PICTURE);
  expect((await nurse.http.get(url)).headers['content-type']).toBe('image/jpeg');

  const send = index => either(app, index).post('/companion/messages', { text: `${index}` });
  expect(await tallyOf(40, send)).toEqual({ ok: 40 });
  const sequence = (await rowsIn(settings)).messages.filter(row => row.threadId === threadId);
  expect(Math.max(...sequence.map(({ seq }) => seq))).toBe(sequence.length);
});

test('a removal on one server cuts the member off on the other', async () => {
  const { owner, nurse, nurseId, live } = await createSplitClinic();
  const disconnected = once(live.nurse.socket, 'disconnect');
  await owner.delete(`/studio/members/${nurseId}`);
  expect((await disconnected)[0]).toBe('io server disconnect');
  expect(await codeOf(nurse.get('/patients'))).toBe('no_studio');
});

test('limits are counted across servers, also in a burst', async () => {
  const email = newEmail();
  expect(await tallyOf(14, index => either(null, index).post('/auth/code', { email }))).toEqual({
    ok: 10,
    too_many_requests: 4,
  });

  const guesser = await signIn(first);
  const guess = index => either(guesser, index).post('/studios/join', { inviteCode: 'AAAAAAAA' });
  expect(await tallyOf(30, guess)).toEqual({ wrong_invite_code: 10, too_many_requests: 20 });

  const { owner } = await createSplitClinic();
  const broadcast = index =>
    either(owner, index).post('/broadcasts', {
      audience: { type: 'all', ids: [] },
      text: `Notice ${index}`,
    });
  expect(await tallyOf(14, broadcast)).toEqual({ ok: 10, broadcast_limit: 4 });
});

test('scheduled work is done once', async () => {
  const clinic = await createSplitClinic();
  const { owner, studio, live, today } = clinic;
  await sendHomeCheck(clinic);
  const { id } = await owner.post('/broadcasts', {
    audience: { type: 'all', ids: [] },
    text: 'Later',
    sendAt: new Date(Date.now() + 3600000).toISOString(),
  });

  // Both fall due while the servers are down, and each catches up as it starts.
  await Promise.all([first.kill('SIGTERM'), second.kill('SIGTERM')]);
  const database = await mysql.createConnection(settings.databaseUrl);
  const [past, yesterday] = [new Date(Date.now() - 1000).toISOString(), addDays(today(), -1)];
  await database.query('UPDATE broadcasts SET sendAt = ?, listedAt = ? WHERE id = ?', [
    past,
    past,
    id,
  ]);
  await database.query('UPDATE assignments SET dueDate = ?, opensOn = ? WHERE studioId = ?', [
    yesterday,
    yesterday,
    studio.id,
  ]);
  await database.end();
  await Promise.all([first.restart(), second.restart()]);

  await eventually(async () => {
    const { assignments, receipts } = await rowsIn(settings);
    expect(countBy(assignments, 'state')).toEqual({ overdue: 1, pending: 1 });
    expect(receipts.filter(({ broadcastId }) => broadcastId === id)).toHaveLength(1);
    expect(live.patient.heard('broadcast:new')).toContainEqual(expect.objectContaining({ id }));
  }, RECOVERY_MS);
  expect(first.output() + second.output()).not.toMatch('"level":"error"');
});

test('without Redis, work is saved, apps know they are not live, and all recovers', async () => {
  const clinic = await createSplitClinic();
  const { owner, nurse, live, reply, threadId } = clinic;
  await redis.kill();
  await eventually(() =>
    expect([live.owner.socket.connected, live.nurse.socket.connected]).toEqual([false, false]),
  );
  await expectHealth(first, 'redis_lost');
  const { id } = await reply(owner, 'While Redis was away');
  expect((await nurse.get(`/consultations/${threadId}/messages`)).items[0].id).toBe(id);
  expect(await refusalOf(signIn(first))).toMatchObject(UNAVAILABLE);
  expect((await runOn(settings, ['serve'])).stderr).toMatch(/^Cannot reach Redis .* REDIS_URL/);

  await redis.start();
  await expectEventsToFlow(clinic);
  expect((await signIn(first)).user.displayName).toBe('Dr Lin');
});

test('a Redis that only falls silent is noticed too', async () => {
  const clinic = await createSplitClinic();
  redis.signal('SIGSTOP');
  try {
    expect(await refusalOf(signIn(second))).toMatchObject(UNAVAILABLE);
    await expectHealth(first, 'redis_lost');
  } finally {
    redis.signal('SIGCONT');
  }
  await expectEventsToFlow(clinic);
});

test('a removal that Redis missed still cuts the member off on the other server', async () => {
  const { owner, nurseId, live } = await createSplitClinic();
  toRedis.cut();
  await expectHealth(first, 'redis_lost');
  const disconnected = once(live.nurse.socket, 'disconnect');
  await owner.delete(`/studio/members/${nurseId}`);
  expect((await disconnected)[0]).toBe('io server disconnect');
  expect(live.patient.socket.connected).toBe(true);
  toRedis.mend();
  await expectHealth(first, 'ok');
});

test('without its database a server says so, signs nobody out, and recovers', async () => {
  const clinic = await createSplitClinic();
  const { owner, nurse, reply, threadId, live } = clinic;
  const saved = [];
  const underWay = tallyOf(30, async index => {
    saved.push((await reply(owner, `Reply ${index}`)).id);
    toDatabase.cut();
  });
  expect(Object.keys(await underWay).sort()).toEqual(['ok', 'unavailable']);
  for (const path of ['/health', '/patients']) {
    expect(await refusalOf(owner.get(path))).toMatchObject(UNAVAILABLE);
  }
  await reply(nurse, 'The other server goes on');
  await once(live.owner.socket.disconnect().connect().io, 'close');

  toDatabase.mend();
  await expectEventsToFlow(clinic);
  const ids = (await owner.getAll(`/consultations/${threadId}/messages`)).map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(saved));
});

test('a server stops cleanly under load, and even without Redis', async () => {
  const { owner, nurse, reply, threadId } = await createSplitClinic();
  const saved = [];
  let stopped;
  const keepReplying = async () => {
    for (;;) {
      saved.push((await reply(owner, 'Again')).id);
      if (saved.length === 20) stopped = first.kill('SIGTERM');
    }
  };
  const endings = await Promise.allSettled(Array.from({ length: 8 }, keepReplying));
  expect(endings.filter(({ reason }) => reason.response)).toEqual([]);
  expect(await stopped).toBe(0);
  // Whatever it had begun was answered: no reply is stored that its sender did not hear of.
  const stored = await nurse.getAll(`/consultations/${threadId}/messages`);
  expect(stored.flatMap(({ id, text }) => (text === 'Again' ? id : [])).sort()).toEqual(
    saved.sort(),
  );

  await redis.kill();
  await expectHealth(second, 'redis_lost');
  expect(await second.kill('SIGTERM')).toBe(0);
});
