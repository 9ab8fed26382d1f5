import { Refusal } from '../../../rules/errors/index.js';
import { matchKey } from '../../../rules/text.js';
import { endSessions } from '../accounts/sessions.js';
import { deleteNoticesOnlyFor } from '../broadcasts/erasure.js';
import { deleteImagesOf } from '../images/storage.js';
import { eraseFromAudiences } from './erasure.js';
import { emptyLogAfterCommit } from './scrubbing.js';
import { leaveTombstone } from './tombstones.js';

/** The database removes the patient's other rows with them. */
export async function deletePatient(scope, id, { confirmName }) {
  const { name } = await scope.patients.get(id);
  if (matchKey(confirmName) !== matchKey(name)) {
    throw new Refusal('name_mismatch', { field: 'confirmName' });
  }
  await endSessions(scope, { patientId: id });
  await deleteImagesOf(scope, id);
  await deleteNoticesOnlyFor(scope, id);
  await eraseFromAudiences(scope, id);
  await scope.patients.destroy({ id });
  await leaveTombstone(scope, id);
  emptyLogAfterCommit(scope);
  scope.emitToStudio('patient:deleted', { patientId: id });
  scope.changed(['patients', 'consultations', 'chatMessages', 'broadcasts', 'recipients'], id);
}
