// Image files in the data folder.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import { convertImage, IMAGE_SIZES } from './conversion.js';

// The columns that can hold a picture's URL, smallest table first.
const SHOWN_BY = {
  savedNotices: 'imageUrl',
  broadcasts: 'imageUrl',
  records: 'attachmentUrl',
  messages: 'imageUrl',
};

export const imageIdOf = url => url.split('/').pop();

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

async function deleteImages(scope, ids) {
  await scope.images.destroy({ id: ids });
  scope.afterCommit(() => Promise.all(ids.map(id => removeFiles(scope, id))));
}

export const deleteImagesOf = async (scope, ownerPatientId) =>
  deleteImages(scope, await scope.images.distinct('id', { ownerPatientId }));

/** Deletes those of these notices' pictures that nothing shows any more. */
export async function deleteUnusedImages(scope, urls) {
  let unused = compact(urls);
  for (const [table, column] of Object.entries(SHOWN_BY)) {
    if (unused.length === 0) return;
    unused = difference(unused, await scope[table].distinct(column, { [column]: unused }));
  }
  await deleteImages(scope, unused.map(imageIdOf));
}
