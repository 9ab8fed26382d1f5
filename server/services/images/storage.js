// Image files in the data folder.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { convertImage, IMAGE_SIZES } from './conversion.js';

export const imagePath = (scope, id, size) =>
  path.join(scope.runtime.settings.dataDir, 'images', `${id}.${size}.jpg`);

const removeFiles = (scope, id) =>
  Promise.all(
    Object.keys(IMAGE_SIZES).map(size => fs.rm(imagePath(scope, id, size), { force: true })),
  );

/** A picture that has its patient from the start goes with them even if it is never attached. */
export async function storeImage(scope, bytes, ownerPatientId) {
  const id = randomUUID();
  const jpegs = await convertImage(bytes);
  // Files first, so that no row ever names a file that is missing.
  try {
    for (const [size, jpeg] of Object.entries(jpegs)) {
      await fs.writeFile(imagePath(scope, id, size), jpeg, { mode: 0o600, flush: true });
    }
    await scope.write(async () => {
      if (ownerPatientId) await scope.patients.requireAll([ownerPatientId]);
      await scope.images.create({ id, uploaderId: scope.callerId, ownerPatientId });
    });
  } catch (error) {
    await removeFiles(scope, id);
    throw error;
  }
  return { url: `/images/${id}` };
}

export async function deleteImagesOf(scope, patientId) {
  const images = await scope.images.findAll({ ownerPatientId: patientId });
  scope.afterCommit(() => Promise.all(images.map(({ id }) => removeFiles(scope, id))));
}
