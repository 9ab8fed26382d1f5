// Who may attach and see an image.
import fs from 'node:fs/promises';
import { Refusal } from '../../../rules/errors/index.js';
import { hasNoticeWithImage } from '../broadcasts/notices.js';
import { imageIdOf, imagePath } from './storage.js';

/** Makes an upload part of one patient's file or, without a patient, of a notice to many. */
export async function attachImage(scope, url, patientId = null) {
  if (!url) return;
  const image = await scope.images.get(imageIdOf(url));
  if (scope.patient && image.uploaderId !== scope.patient.id) throw new Refusal('not_found');
  if (image.ownerPatientId && image.ownerPatientId !== patientId) {
    throw new Refusal('image_of_other_patient');
  }
  if (!image.isShared) {
    await scope.images.save(image, { ownerPatientId: patientId, isShared: !patientId });
  }
}

const wasSentToPatient = (scope, imageUrl) =>
  scope.messages.findOne(
    { imageUrl, internal: false, withdrawnAt: null },
    {
      where: ['threadId IN (SELECT id FROM consultations WHERE patientId = :patientId)'],
      params: { patientId: scope.patient.id },
    },
  );

export async function readImage(scope, id, size) {
  const image = await scope.images.get(id);
  const isAllowed =
    scope.user ||
    image.uploaderId === scope.patient.id ||
    (image.isShared && (await hasNoticeWithImage(scope, `/images/${id}`))) ||
    (await wasSentToPatient(scope, `/images/${id}`));
  if (!isAllowed) throw new Refusal('not_found');
  return fs.readFile(imagePath(scope, image.id, size)).catch(async error => {
    // It may have been deleted a moment ago, which is a 404 and no fault of the disk.
    await scope.images.get(id);
    throw error;
  });
}
