import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { Refusal } from '../../../rules/errors/index.js';
import { createClinic, newEmail, signIn } from '../support/clinic.js';
import { codeOf, tallyOf } from '../support/expectations.js';
import { serverForThisFile, startTestServer } from '../support/testServer.js';

const server = serverForThisFile();
const post = (path, body) => server.client().post(path, body);
const stored = async table => JSON.stringify(await server.tablesFor()[table].findAll({}));

function plainTextOf(mail) {
  const [headers, body] = mail.split(/\r\n\r\n(.*)/s);
  return /Encoding: base64/.test(headers) ? Buffer.from(body, 'base64').toString() : body;
}

async function askForCode(email = newEmail()) {
  const answer = await post('/auth/code', { email });
  const code = server.codeFor(email);
  return {
    email,
    code,
    answer,
    verify: (typed = code) => post('/auth/verify', { email, code: typed }),
  };
}

describe('a sign-in code', () => {
  test('works once, however the address and code are typed', async () => {
    const { email, code } = await askForCode();
    const typed = {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    };
    expect(await tallyOf(3, () => post('/auth/verify', typed))).toEqual({ ok: 1, wrong_code: 2 });
  });

  test('lasts 10 minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()];
    server.passTime({ minutes: 9 });
    expect((await early.verify()).user.email).toBe(early.email);
    server.passTime({ minutes: 1 });
    expect(await codeOf(late.verify())).toBe('wrong_code');
  });

  test.each([
    [4, { ok: 1 }],
    [5, { too_many_wrong_codes: 1 }],
  ])('after %i wrong tries gives %j', async (tries, outcome) => {
    const { code, verify } = await askForCode();
    await tallyOf(tries, () => verify(code === '000000' ? '000001' : '000000'));
    expect(await tallyOf(1, () => verify())).toEqual(outcome);
  });

  test('names five wrong tries as the cause, alike for a known address, until a new one is sent', async () => {
    for (const address of [newEmail(), (await signIn(server)).user.email]) {
      const { code, verify } = await askForCode(address);
      const guess = () => verify(code === '000000' ? '000001' : '000000');
      expect(await tallyOf(4, guess)).toEqual({ wrong_code: 4 });
      expect(await tallyOf(2, guess)).toEqual({ too_many_wrong_codes: 2 });
      expect(await (await askForCode(address)).verify()).toHaveProperty('accessToken');
    }
  });

  test('outlasts failed mails, which do not count towards the 10 an hour', async () => {
    const { email, verify } = await askForCode();
    const { deliverCode } = server.runtime;
    server.runtime.deliverCode = () => Promise.reject(new Refusal('mail_failed'));
    try {
      for (let tries = 0; tries < 12; tries++) {
        expect(await codeOf(post('/auth/code', { email }))).toBe('mail_failed');
      }
    } finally {
      server.runtime.deliverCode = deliverCode;
    }
    expect(await verify()).toHaveProperty('accessToken');
    expect(await tallyOf(10, () => post('/auth/code', { email }))).toEqual({
      ok: 9,
      too_many_requests: 1,
    });
  });

  test('is stored hashed, and its answer tells nothing', async () => {
    const known = await askForCode((await signIn(server)).user.email);
    expect(known.answer).toEqual({ expiresInSeconds: 600 });
    expect((await askForCode()).answer).toEqual(known.answer);
    expect(await stored('signInCodes')).not.toMatch(new RegExp(`\\b${known.code}\\b`));
  });

  test('travels by SMTP, and a mail server that is down is reported', async () => {
    const mails = [];
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, { envelope }, done) {
        mails.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
    const mailing = await startTestServer({ settings: { smtpUrl } });
    try {
      const email = newEmail();
      await mailing.client().post('/auth/code', { email });
      const [, code] = /code is (\d{6})/.exec(plainTextOf(mails[0].source));
      expect(mails[0].to).toBe(email);
      expect(await mailing.client().post('/auth/verify', { email, code })).toHaveProperty(
        'accessToken',
      );
      await new Promise(resolve => smtp.close(resolve));
      expect(await codeOf(mailing.client().post('/auth/code', { email }))).toBe('mail_failed');
    } finally {
      smtp.close();
      await mailing.close();
    }
  });
});

describe('a refresh', () => {
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });

  test('can be repeated until its successor has been used', async () => {
    const first = (await signIn(server)).getTokens();
    const lost = await refresh(first);
    expect((await refresh(first)).refreshToken).toBe(lost.refreshToken);
    expect(await stored('sessions')).not.toContain(lost.refreshToken.split('.')[1]);
    await refresh(lost);
    expect(await codeOf(refresh(first))).toBe('not_signed_in');
  });

  test('is shared by five requests that meet an expired token', async () => {
    const { owner } = await createClinic(server);
    const paths = [];
    owner.http.interceptors.request.use(request => {
      paths.push(request.url);
      return request;
    });
    server.passTime({ minutes: 16 });
    expect(await tallyOf(5, () => owner.get('/patients'))).toEqual({ ok: 5 });
    expect(paths.filter(path => path === '/auth/refresh')).toHaveLength(1);
  });

  test('is refused after signing out', async () => {
    const user = await signIn(server);
    await user.post('/auth/sign-out');
    expect(await codeOf(user.get('/me'))).toBe('not_signed_in');
    expect(await codeOf(refresh(user.getTokens()))).toBe('not_signed_in');
  });
});
