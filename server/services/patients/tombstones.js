// Stops a late repeat of a create from bringing a deleted patient back. The idempotency key holds
// the patient's id, so it goes with them, and a keyed hash of the id is kept for good.
import { Refusal } from '../../../rules/errors/index.js';
import { keyedHash } from '../accounts/secrets.js';

const tombstoneOf = (scope, patientId) =>
  keyedHash(scope, 'deleted', `${scope.studioId} ${patientId}`).slice(0, 36);

export async function leaveTombstone(scope, patientId) {
  await scope.idempotencyKeys.destroy({ id: patientId });
  await scope.tombstones.create({ id: tombstoneOf(scope, patientId) });
}

export async function refuseIfDeleted(scope, patientId) {
  if (await scope.tombstones.findOne({ id: tombstoneOf(scope, patientId) })) {
    throw new Refusal('not_found');
  }
}
