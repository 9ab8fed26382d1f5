// The record of the request that created a patient holds their id, so it goes when they do.
// A keyed hash of the id takes its place, to stop a late repeat from bringing them back.
import { Refusal } from '../../../rules/errors/index.js';
import { keyedHash } from '../accounts/secrets.js';

const tombstoneOf = (scope, patientId) =>
  keyedHash(scope, 'deleted', `${scope.studioId} ${patientId}`).slice(0, 36);

export async function leaveTombstone(scope, patientId) {
  await scope.requests.destroy({ id: patientId });
  await scope.requests.create({ id: tombstoneOf(scope, patientId), fingerprint: '' });
}

export async function refuseIfDeleted(scope, patientId) {
  if (await scope.requests.findOne({ id: tombstoneOf(scope, patientId) })) {
    throw new Refusal('not_found');
  }
}
