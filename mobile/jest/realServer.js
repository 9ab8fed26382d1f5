// The real server, as a process on a throw-away database.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export async function startRealServer() {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'afib-app-test-'));
  const child = spawn(
    process.execPath,
    [path.join(__dirname, '../../server/cli/index.js'), 'serve'],
    {
      env: { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));

  /** The next line of the terminal that matches. */
  async function read(pattern) {
    while (!pattern.test(output)) await once(child.stdout, 'data');
    const [whole, value] = pattern.exec(output);
    output = output.replace(whole, '');
    return value;
  }

  const url = await read(/Open (\S+)\/app\//);

  async function call(method, route, body, token) {
    const headers = {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const response = await fetch(url + route, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(await response.text());
    return response.status === 204 ? null : response.json();
  }

  const nextCode = () => read(/Sign-in code for \S+: (\d{6})/);
  const clientOf =
    ({ accessToken }) =>
    (method, route, body) =>
      call(method, route, body, accessToken);

  /** Resolves with {accessToken, refreshToken, user}. */
  async function signIn(email) {
    await call('POST', '/auth/code', { email });
    return call('POST', '/auth/verify', { email, code: await nextCode() });
  }

  return {
    url,
    nextCode,
    signIn,
    clientOf,

    /** A studio's owner and one linked patient, each as a function (method, route, body). */
    async createClinic(email) {
      const owner = clientOf(await signIn(email));
      await owner('PATCH', '/me', { displayName: 'Dr Lin', title: 'Cardiologist' });
      await owner('POST', '/studios', { name: 'Heart Team', timeZone: 'Asia/Shanghai' });
      const file = await owner('POST', '/patients', {
        name: 'Zhang Wei',
        sex: 'M',
        birthDate: '1950-03-05',
        phone: '13800001234',
      });
      return { owner, file, patient: clientOf(await call('POST', '/companion/link', file)) };
    },

    async stop() {
      child.kill();
      await once(child, 'exit');
      fs.rmSync(dataDir, { recursive: true });
    },
  };
}
