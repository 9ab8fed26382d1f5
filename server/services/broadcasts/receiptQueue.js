// A broadcast sets off thousands of receipts at once. They are saved in batches and answered one
// by one, with a short pause after each so that other requests are not held up.
// None is answered before it is saved.
import { setTimeout as pause } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import { Refusal } from '../../../rules/errors/index.js';
import { advanceReceipts } from './receipts.js';

const BATCH_SIZE = 250;
const REST_MS = 1;

const queuesByRuntime = new WeakMap();

async function saveBatch(scope, batch) {
  for (const alike of Object.values(groupBy(batch, ({ id, status }) => status + id))) {
    const [{ id, status }] = alike;
    const patientIds = alike.map(({ patientId }) => patientId);
    const statuses = await advanceReceipts(scope, id, patientIds, status);
    alike.forEach(report => (report.outcome = statuses.get(report.patientId)));
  }
}

async function drain(scope, queues) {
  const waiting = queues.get(scope.studioId);
  while (waiting.length > 0) {
    const batch = waiting.splice(0, BATCH_SIZE);
    await scope
      .write(() => saveBatch(scope, batch))
      .catch(error => batch.forEach(({ reject }) => reject(error)));
    for (const { resolve, outcome } of batch) {
      resolve(outcome);
      await pause(REST_MS);
    }
  }
  queues.delete(scope.studioId);
}

export async function recordReceipt({ runtime, studio, patient }, id, body) {
  if (!queuesByRuntime.has(runtime)) queuesByRuntime.set(runtime, new Map());
  const queues = queuesByRuntime.get(runtime);
  const status = await new Promise((resolve, reject) => {
    const report = { id, status: body.status, patientId: patient.id, resolve, reject };
    if (queues.has(studio.id)) {
      queues.get(studio.id).push(report);
    } else {
      queues.set(studio.id, [report]);
      drain(runtime.openScope({ studio }), queues);
    }
  });
  if (!status) throw new Refusal('not_found');
  return { id, status };
}
