import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../cli/index.js', import.meta.url));

/** Starts the real afib-doctor. `output` grows as it runs; `ended` adds its exit `code`. */
export function startCommand(args, { env, input = '' }) {
  const child = spawn(process.execPath, [COMMAND, ...args], { env: { ...process.env, ...env } });
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) {
    child[stream].setEncoding('utf8').on('data', text => (output[stream] += text));
  }
  child.stdin.end(input);
  return { child, output, ended: once(child, 'close').then(([code]) => ({ ...output, code })) };
}
