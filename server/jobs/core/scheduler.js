// Runs the jobs of this folder's parent: on their cron schedule, and once at start to catch up.
// A job has `once(scope)` or `eachStudio(scope)`, and must be harmless to run twice. A lone server
// leaves out those marked `isAmongServers`.
import cron from 'node-cron';
import { importFolder } from '../../config/importFolder.js';
import { logFailure, logger } from '../../config/logger.js';

async function runJob(runtime, { name, once, eachStudio }) {
  const report = error => logFailure(name, error);
  const accounts = runtime.openScope();
  if (once) return once(accounts).catch(report);
  for (const studio of (await accounts.unscoped.studios.findAll({}).catch(report)) ?? []) {
    await eachStudio(runtime.openScope({ studio })).catch(report);
  }
}

export async function createScheduler(runtime) {
  const jobs = (await importFolder(new URL('../', import.meta.url)))
    .flatMap(subject => subject.default)
    .filter(job => runtime.redis || !job.isAmongServers);
  const running = new Set();
  let tasks = [];

  async function run(job) {
    const pass = runJob(runtime, job);
    running.add(pass);
    await pass;
    running.delete(pass);
  }

  const runAll = () => Promise.all(jobs.map(run));

  return {
    runAll,
    start() {
      tasks = jobs.map(job =>
        cron.schedule(job.schedule, () => run(job), { noOverlap: true, logger }),
      );
      runAll();
    },
    async stop() {
      await Promise.all([...tasks.map(task => task.destroy()), ...running]);
    },
  };
}
