// Work for many patients, such as sending or stopping a form. The write that accepts it only stores
// it, in slices. Each slice is then done and removed in a write of its own, so the studio's other
// writes get their turn, nothing is done twice, and a job finishes whatever a crash interrupts.
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { givingWay } from '../slices.js';
import { PATIENTS_PER_WRITE } from './bulk.js';
import { awaitStartDates, dismissStartDates, startSeries } from './scheduling.js';
import { stopOpenForms } from './stopping.js';

// Each takes (scope, patientIds, detail). Stored slices name them, so they cannot be renamed.
const WORK = { startSeries, awaitStartDates, dismissStartDates, stopOpenForms };

/** Inside a write that began with `clearBacklog`, so that slices can be done in any order. */
export const addToBacklog = (scope, work, patientIds, detail) =>
  scope.backlogSlices.createMany(
    // In the order of the patients' index, each slice touches few of its pages.
    chunk(patientIds.toSorted(), PATIENTS_PER_WRITE).map(ids => ({
      work,
      patientIds: ids,
      detail,
    })),
  );

// Found again inside the write, since another request or server may have been quicker.
const doSlice = (scope, query) =>
  scope.write(async () => {
    const slice = await scope.backlogSlices.findOne({}, query);
    if (!slice) return;
    await WORK[slice.work](scope, slice.patientIds, slice.detail);
    await scope.backlogSlices.destroy({ id: slice.id });
  });

export async function clearBacklog(scope, query) {
  while (await scope.backlogSlices.findOne({}, { ...query, columns: 'id' })) {
    await givingWay(scope, () => doSlice(scope, query));
  }
}

/** Before a change that the stored work did not foresee, such as archiving one of its patients. */
export const clearBacklogOf = (scope, patientId) =>
  clearBacklog(scope, { where: ['INSTR(patientIds, :patientId) > 0'], params: { patientId } });

/** For a route that adds to the backlog: it waits its turn, and answers when the work is done. */
export async function withBacklog(scope, accept) {
  await clearBacklog(scope);
  const result = await accept();
  await clearBacklog(scope);
  return result;
}

export const patientsInBacklog = async scope =>
  uniq((await scope.backlogSlices.findAll({})).flatMap(({ patientIds }) => patientIds));
