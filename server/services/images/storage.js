// Image files in the data folder.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { convertImage, IMAGE_SIZES } from './conversion.js';

export const imagePath = (scope, id, size) =>
  path.join(scope.runtime.settings.dataDir, 'images', `${id}.${size}.jpg`);

export async function storeImage(scope, bytes) {
  const id = randomUUID();
  // Files first, so that no row ever names a file that is missing.
  for (const [size, jpeg] of Object.entries(await convertImage(bytes))) {
    await fs.writeFile(imagePath(scope, id, size), jpeg, { mode: 0o600, flush: true });
  }
  await scope.images.create({ id, uploaderId: scope.callerId, ownerPatientId: scope.patient?.id });
  return { url: `/images/${id}` };
}

export async function deleteImagesOf(scope, patientId) {
  const images = await scope.images.findAll({ ownerPatientId: patientId });
  const files = images.flatMap(({ id }) =>
    Object.keys(IMAGE_SIZES).map(size => imagePath(scope, id, size)),
  );
  scope.afterCommit(() => Promise.all(files.map(file => fs.rm(file, { force: true }))));
}
