// Runs every check, two at a time, and prints each one's output whole when it ends.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sumBy from 'lodash/sumBy.js';
import { ensureChromium } from './chromium.js';
import { ROOT } from './commands.js';

const AT_ONCE = 2;

// The slowest start first, so that the short ones fill the gaps.
const CHECKS = [
  { script: 'test:browser', isJest: true },
  { script: 'test:server', isJest: true },
  { script: 'test:bundles' },
  { script: 'test:app', isJest: true },
  { script: 'lint' },
];

const jestWorkers = Math.max(1, Math.floor(os.availableParallelism() / AT_ONCE));

async function runCheck({ script, isJest }, folder) {
  const report = path.join(folder, `${script.replace(':', '-')}.json`);
  const options = isJest ? `-- --maxWorkers=${jestWorkers} --json --outputFile="${report}"` : '';
  const startedAt = Date.now();
  console.log(`Started ${script}`);
  const child = spawn(`npm run --silent ${script} ${options}`, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', part => output.push(part));
  const [status] = await once(child, 'close');

  const isPassed = status === 0;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`\n== ${script} ${isPassed ? 'passed' : 'FAILED'} in ${seconds} s ==`);
  console.log(Buffer.concat(output).toString());

  const counts = fs.existsSync(report) ? JSON.parse(fs.readFileSync(report, 'utf8')) : {};
  return {
    script,
    isPassed,
    passed: counts.numPassedTests ?? 0,
    // A check that broke without a failing test counts as one, so "0 failed" can be trusted.
    failed: counts.numFailedTests || Number(!isPassed),
  };
}

ensureChromium();

const reports = fs.mkdtempSync(path.join(os.tmpdir(), 'afib-tests-'));
const waiting = [...CHECKS];
const results = [];
await Promise.all(
  Array.from({ length: AT_ONCE }, async () => {
    while (waiting.length > 0) results.push(await runCheck(waiting.shift(), reports));
  }),
);
fs.rmSync(reports, { recursive: true });

const broken = results.filter(({ isPassed }) => !isPassed).map(({ script }) => script);
if (broken.length > 0) {
  console.log(`Failed checks: ${broken.join(', ')}`);
  process.exitCode = 1;
}
console.log(`${sumBy(results, 'passed')} passed, ${sumBy(results, 'failed')} failed`);
