// Work for many patients, such as sending or stopping a form. The write that accepts it only stores
// it, in slices. Each slice is then done and removed in a write of its own, so the studio's other
// writes get their turn, nothing is done twice, and a job finishes whatever a crash interrupts.
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { PATIENTS_PER_WRITE, withYield } from '../common/slices.js';
import { awaitStartDates, dismissStartDates, startSeries } from './scheduling.js';
import { stopOpenForms } from './stopping.js';

// Each takes (scope, patientIds, detail). Stored slices name them, so they cannot be renamed.
const WORK = { startSeries, awaitStartDates, dismissStartDates, stopOpenForms };

// The scopes whose write began with an empty backlog, so that slices can be done in any order.
const accepting = new WeakSet();

export function addToBacklog(scope, work, patientIds, detail) {
  if (!accepting.has(scope)) throw new Error('This route must be declared WITH_BACKLOG.');
  // In the order of the patients' index, each slice touches few of its pages.
  const slices = chunk(patientIds.toSorted(), PATIENTS_PER_WRITE);
  return scope.backlogSlices.createMany(slices.map(ids => ({ work, patientIds: ids, detail })));
}

async function doSlice(scope, { id, work, patientIds, detail }) {
  // One of its patients may just have been deleted.
  await WORK[work](scope, await scope.patients.distinct('id', { id: patientIds }), detail);
  await scope.backlogSlices.destroy({ id });
}

const hasBacklog = scope => scope.backlogSlices.findOne({}, { columns: 'id' });

export async function drainBacklog(scope) {
  const doNextSlice = async () => {
    // Found again inside the write, since another request or server may have been quicker.
    const slice = await scope.backlogSlices.findOne({});
    if (slice) await doSlice(scope, slice);
  };
  while (await hasBacklog(scope)) await withYield(scope, () => scope.write(doNextSlice));
}

/** Does, in the current write, the slices that hold any of these patients. */
export async function finishBacklogOf(scope, patientIds) {
  const wanted = new Set(patientIds);
  for (const slice of await scope.backlogSlices.findAll({})) {
    if (slice.patientIds.some(id => wanted.has(id))) await doSlice(scope, slice);
  }
}

/** A write that sees all earlier bulk work done, and may call `addToBacklog`. */
export async function writeAfterBacklog(scope, work) {
  for (;;) {
    await drainBacklog(scope);
    const outcome = await scope.write(async () => {
      if (await hasBacklog(scope)) return null;
      accepting.add(scope);
      try {
        return { result: await work() };
      } finally {
        accepting.delete(scope);
      }
    });
    if (outcome) return outcome.result;
  }
}

export const patientsInBacklog = async scope =>
  uniq((await scope.backlogSlices.findAll({})).flatMap(({ patientIds }) => patientIds));
