// Notices that were written for one patient are part of that patient's file.
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import { deleteUnusedImages } from '../images/storage.js';
import { deleteSnapshots } from './audienceSnapshots.js';

/** Others who were picked may have been deleted before. */
async function isOnlyFor(scope, { type, ids, exclude }, patientId) {
  if (type !== 'list') return false;
  const picked = difference(ids, exclude?.patientIds ?? []);
  return picked.includes(patientId) && (await scope.patients.count({ id: picked })) === 1;
}

/** Whatever their state. A correction has its original's audience, so the two go together. */
export async function deleteNoticesOnlyFor(scope, patientId) {
  const naming = await scope.broadcasts.select({
    columns: 'id, audience, imageUrl',
    where: ['INSTR(audience, :patientId) > 0'],
    params: { patientId },
  });
  const own = [];
  for (const broadcast of naming) {
    if (await isOnlyFor(scope, broadcast.audience, patientId)) own.push(broadcast);
  }
  if (own.length === 0) return;
  await scope.broadcasts.destroy({ id: map(own, 'id') });
  await deleteSnapshots(scope, map(own, 'id'));
  await deleteUnusedImages(scope, map(own, 'imageUrl'));
}
