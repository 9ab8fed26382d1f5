import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { explain } from '../../cli/explain.js';
import { readSettings } from '../../config/settings.js';
import { startServer } from '../../index.js';
import { createClinic, newEmail, signIn } from '../support/clinic.js';
import { codeOf, refusalOf, tallyOf } from '../support/expectations.js';
import { runOn, storageForThisFile } from '../support/storedData.js';
import { serverForThisFile, startTestServer } from '../support/testServer.js';

const server = serverForThisFile();
const newStorage = storageForThisFile();

/** What the command would tell the operator about a start with these settings. */
const adviceFor = settings => startServer(settings).then(started => started.close(), explain);

describe('a start that cannot work says what to do', () => {
  test.each([
    ['PORT', 'eighty'],
    ['DATABASE_URL', 'postgres://user@127.0.0.1/afib'],
    ['DATABASE_URL', 'mysql://user@127.0.0.1:3306'],
    ['DATABASE_URL', 'mysql://user:100%@127.0.0.1/afib'],
    ['REDIS_URL', '127.0.0.1:6379'],
    ['SMTP_URL', 'mail.hospital.example'],
    ['PUBLIC_URL', 'af.hospital.example'],
    ['PUBLIC_URL', 'https://af.hospital.example/app/'],
    ['PUSH_URL', 'ftp://127.0.0.1/alerts'],
    ['MAIL_FROM', 'the clinic'],
    ['EMAIL_DOMAINS', 'lin@hospital.example'],
    ['EMAIL_DOMAINS', ','],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
  ])('%s=%s', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name} must be`);
  });

  test('Redis without a shared database', () => {
    expect(() => readSettings({ REDIS_URL: 'redis://127.0.0.1' })).toThrow('Set DATABASE_URL too');
  });

  test('a taken port, in one line and without a stack', async () => {
    const port = new URL(server.url).port;
    expect(await runOn({ ...(await newStorage()), port }, ['serve'])).toEqual({
      code: 1,
      stdout: '',
      stderr: `Port ${port} on 127.0.0.1 is taken. Stop what uses it, or set PORT to another.\n`,
    });
  });

  test('a second server on the embedded database, until the first has stopped', async () => {
    const settings = await newStorage({ isEmbedded: true });
    const first = await startServer(settings);
    const { code, stderr } = await runOn(settings, ['serve']).finally(first.close);
    expect([code, stderr]).toEqual([1, expect.stringMatching(/^Another server is using .*\n$/)]);
    expect(await adviceFor(settings)).toBeUndefined();
  });

  test('an unusable folder, and a database that is damaged or not there', async () => {
    const settings = await newStorage({ isEmbedded: true });
    const file = path.join(settings.dataDir, 'clinic.sqlite');
    fs.writeFileSync(file, 'This is no database. '.repeat(50));
    expect(await adviceFor({ ...settings, dataDir: file })).toMatch('Set DATA_DIR to a folder');
    expect(await adviceFor(settings)).toMatch('damaged. Restore a backup');

    const hangingUp = http.createServer().on('connection', socket => socket.destroy());
    await once(hangingUp.listen(0, '127.0.0.1'), 'listening');
    const databaseUrl = `mysql://afib:hidden@127.0.0.1:${hangingUp.address().port}/afib`;
    const advice = await adviceFor({ ...settings, databaseUrl }).finally(() => hangingUp.close());
    expect(advice).toMatch('DATABASE_URL');
    expect(advice).not.toMatch('hidden');
  });

  test('another folder’s key, and a newer release’s tables', async () => {
    const settings = await newStorage();
    const running = await startServer(settings);
    await running.close();
    const key = path.join(settings.dataDir, 'secret.key');
    fs.renameSync(key, `${key}.right`);
    expect(await adviceFor(settings)).toMatch('another secret.key');

    fs.renameSync(`${key}.right`, key);
    const { runtime, close } = await startServer(settings);
    await runtime.database.writes.run(null, ({ execute }) =>
      execute("INSERT INTO migrations VALUES ('99-later')"),
    );
    await close();
    expect(await adviceFor(settings)).toMatch('A newer release');
  });
});

test.each([
  [undefined, 'too_many_requests'],
  ['10.0.0.0/24', 'too_many_requests'],
  ['127.0.0.1', 'wrong_link_details'],
])('with TRUST_PROXY=%s, a new forwarded address gets %s', async (TRUST_PROXY, expected) => {
  const { trustedProxies } = readSettings({ TRUST_PROXY });
  const proxied = await startTestServer({ settings: { trustedProxies } });
  const guessFrom = (address, index) =>
    proxied
      .client()
      .http.post(
        '/companion/link',
        { inviteCode: `A${10000 + index}`, birthDate: '1950-03-05' },
        { headers: { 'X-Forwarded-For': address } },
      );
  try {
    expect((await tallyOf(51, index => guessFrom('192.0.2.1', index))).too_many_requests).toBe(1);
    expect(await codeOf(guessFrom('192.0.2.2', 99))).toBe(expected);
  } finally {
    await proxied.close();
  }
});

test('EMAIL_DOMAINS keeps others from signing in, and from staying signed in', async () => {
  const limited = await startTestServer();
  try {
    const outsider = await signIn(limited);
    const { app } = await (await createClinic(limited)).addLinkedPatient();
    limited.runtime.settings.emailDomains = readSettings({
      EMAIL_DOMAINS: ' @Hospital.example， school.example ',
    }).emailDomains;

    const insider = await signIn(limited, { email: 'lin@hospital.example' });
    for (const email of ['a@nothospital.example', 'a@hospital.example.org', outsider.user.email]) {
      expect(await refusalOf(limited.client().post('/auth/code', { email }))).toMatchObject({
        code: 'email_not_allowed',
        fields: { email: expect.stringContaining('@hospital.example / @school.example') },
      });
    }
    expect(await codeOf(outsider.get('/me'))).toBe('not_signed_in');
    const refresh = limited.client().post('/auth/refresh', outsider.getTokens());
    expect(await codeOf(refresh)).toBe('not_signed_in');
    limited.passTime({ minutes: 16 });
    expect((await insider.get('/me')).email).toBe('lin@hospital.example');
    expect(await app.getAll('/companion/messages')).toEqual([]);
  } finally {
    await limited.close();
  }
});

test('the operator names a new owner while the server runs', async () => {
  const { owner, studio, addMember } = await createClinic(server);
  const [nurse, newcomer, other] = [
    await addMember(),
    await signIn(server),
    await createClinic(server),
  ];
  const run = (...args) => runOn(server.settings, args);
  const roles = () =>
    Promise.all([owner, nurse, newcomer].map(async user => (await user.get('/me')).role));

  const [listed, named, ...refused] = await Promise.all([
    run('studios'),
    run('owner', nurse.user.email.toUpperCase()),
    run('owner', newEmail()),
    run('owner', newcomer.user.email),
    run('owner', other.owner.user.email, '--studio', studio.id),
  ]);
  expect(listed.stdout).toMatch(`${studio.id}  "Heart Team"`);
  expect(named.stdout).toBe(`${nurse.user.email} now owns "Heart Team".\n`);
  expect(refused).toMatchObject(
    ['Nobody has signed in', 'Add --studio', 'in another studio'].map(advice => ({
      code: 1,
      stderr: expect.stringContaining(advice),
    })),
  );
  expect(await roles()).toEqual(['member', 'owner', 'member']);

  await run('owner', newcomer.user.email, '--studio', studio.id);
  expect(await roles()).toEqual(['member', 'member', 'owner']);
});

test('shutdown answers a request in flight, and saves it', async () => {
  const { owner } = await createClinic(server);
  const request = http.request(`${server.url}/tags`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${owner.getTokens().accessToken}`, Expect: '100-continue' },
  });
  await once(request, 'continue');
  const stopped = server.pause();
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
  request.end(JSON.stringify({ name: 'Late' }));
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(201);
  await stopped;
  await server.resume();
  expect(await owner.getAll('/tags')).toMatchObject([{ name: 'Late' }]);
});
