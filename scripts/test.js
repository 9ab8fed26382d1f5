// Installs what is missing and runs every check, two at a time. Each one's output is printed whole
// when it ends. It imports no package, as it runs before any is there.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from './commands.js';
import { ensurePackages } from './packages.js';

const AT_ONCE = 2;
const cores = Math.min(os.availableParallelism(), 4);
const halfTheCores = Math.ceil(cores / 2);

const npm = (name, options) => ({ name, command: `npm run --silent ${name}`, ...options });
const ensure = name => ({ name, command: `node scripts/ensure.js ${name}` });

// What needs no database runs while SQLite compiles. Browser and server tests often wait, for a
// frame or the disk, so they take more than their share of workers.
const STEPS = [
  ensure('sqlite'),
  ensure('webApp'),
  ensure('chromium'),
  npm('test:bundles'),
  npm('test:native', { jestWorkers: 1 }),
  npm('test:browser', { needs: ['sqlite', 'webApp', 'chromium'], jestWorkers: cores }),
  npm('test:app', { needs: ['sqlite'], jestWorkers: halfTheCores }),
  npm('test:server', { needs: ['sqlite'], jestWorkers: cores }),
  npm('lint'),
];

// Babel and Jest make much short-lived garbage, for which Node's default leaves too little room.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

async function runStep({ name, command, jestWorkers }, folder) {
  const report = path.join(folder, `${name.replace(':', '-')}.json`);
  const options = jestWorkers
    ? `-- --maxWorkers=${jestWorkers} --json --outputFile="${report}"`
    : '';
  const startedAt = Date.now();
  console.log(`Started ${name}`);
  const child = spawn(`${command} ${options}`, {
    cwd: ROOT,
    env: { ...process.env, NODE_OPTIONS },
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', part => output.push(part));
  const [status] = await once(child, 'close');

  const isPassed = status === 0;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`\n== ${name} ${isPassed ? 'passed' : 'FAILED'} in ${seconds} s ==`);
  console.log(Buffer.concat(output).toString());

  const counts = fs.existsSync(report) ? JSON.parse(fs.readFileSync(report, 'utf8')) : {};
  return {
    name,
    isPassed,
    passed: counts.numPassedTests ?? 0,
    // A step that broke without a failing test counts as one, so "0 failed" can be trusted.
    failed: counts.numFailedTests || Number(!isPassed),
  };
}

/** Starts the first step whose needs have ended, whenever there is room. */
async function runSteps(folder) {
  const waiting = new Set(STEPS);
  const running = new Set();
  const ended = new Map();
  while (ended.size < STEPS.length) {
    const next = [...waiting].find(({ needs = [] }) => needs.every(name => ended.has(name)));
    if (next && running.size < AT_ONCE) {
      waiting.delete(next);
      const run = runStep(next, folder).then(result => {
        ended.set(next.name, result);
        running.delete(run);
      });
      running.add(run);
    } else {
      await Promise.race(running);
    }
  }
  return [...ended.values()];
}

ensurePackages();

const reports = fs.mkdtempSync(path.join(os.tmpdir(), 'afib-tests-'));
const results = await runSteps(reports);
fs.rmSync(reports, { recursive: true });

const broken = results.filter(({ isPassed }) => !isPassed).map(({ name }) => name);
if (broken.length > 0) {
  console.log(`Failed checks: ${broken.join(', ')}`);
  process.exitCode = 1;
}
const total = count => results.reduce((sum, result) => sum + result[count], 0);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
