// `afib-doctor serve` as a process of its own, which a test can kill and start again.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createApiClient } from '../../cli/apiClient.js';
import { eventually } from './expectations.js';
import { listen } from './listening.js';

export const THIS_CHECKOUT = [
  process.execPath,
  fileURLToPath(new URL('../../cli/index.js', import.meta.url)),
];
const START_MS = 50000;

/** The environment that gives a command these settings, and none of the tester's own. */
export const environmentFor = ({ dataDir, databaseUrl, redisUrl, port = 0 }) => ({
  HOST: '127.0.0.1',
  PORT: String(port),
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl ?? '',
  REDIS_URL: redisUrl ?? '',
  SMTP_URL: '',
  PUBLIC_URL: '',
  PUSH_URL: '',
});

/**
 * Serves the `settings` of createThrowAwayStorage, on the real clock. The result works with
 * createClinic. `command` replaces this checkout's afib-doctor, as a program and its arguments.
 */
export async function startServerProcess(settings, { env, command = THIS_CHECKOUT } = {}) {
  // A file, unlike a pipe, holds a sign-in code by the time its request is answered.
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'afib-process-'));
  const terminal = path.join(folder, 'terminal');
  const output = () => fs.readFileSync(terminal, 'utf8');
  const sockets = [];
  let child, exited;

  async function start(port) {
    const file = fs.openSync(terminal, 'w');
    child = spawn(command[0], [...command.slice(1), 'serve'], {
      env: { ...process.env, ...environmentFor({ ...settings, port }), ...env },
      stdio: ['ignore', file, file],
    });
    fs.closeSync(file);
    exited = once(child, 'exit');
    const address = await eventually(() => {
      const found = /Open (\S+)\/app\//.exec(output())?.[1];
      if (found || child.exitCode !== null) return found;
      throw new Error(`The server is not ready: ${output()}`);
    }, START_MS);
    if (!address) throw new Error(`The server stopped: ${output()}`);
    return address;
  }

  /** Resolves with the exit code, once the process has gone. */
  async function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0];
  }

  async function close() {
    sockets.forEach(socket => socket.close());
    await kill();
    fs.rmSync(folder, { recursive: true, force: true });
  }

  const url = await start(0).catch(async error => {
    await close();
    throw error;
  });

  return {
    url,
    settings,
    output,
    kill,
    close,
    pid: () => child.pid,
    runtime: { clock: Date.now },
    client: tokens => createApiClient(url, tokens),

    codeFor: email =>
      output()
        .split('\n')
        .findLast(line => line.startsWith(`Sign-in code for ${email}:`))
        ?.slice(-6),

    /** After `kill`: the same address and data come back. */
    restart: () => start(new URL(url).port),

    listen: client => listen(client, sockets),
  };
}
