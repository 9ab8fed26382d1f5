import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../rules/errors/index.js';
import { matchKey } from '../../../rules/text.js';
import { endSessions } from '../accounts/sessions.js';
import { deleteImagesOf } from '../images/storage.js';
import { winningChanges } from '../common/lastWriteWins.js';
import { refuseFutureDate } from '../common/refuseFutureDate.js';
import { eraseFromAudiences } from './erasure.js';
import { addToGroups, replaceGroups } from './groups.js';
import { unusedInviteCodes } from './linking.js';
import { getPatient } from './reading.js';
import { sortNameOf } from './search.js';
import { leaveTombstone, refuseIfDeleted } from './tombstones.js';

/** Adds valid patients in a fixed number of statements. */
export async function insertPatients(scope, inputs) {
  const inviteCodes = await unusedInviteCodes(scope, inputs.length);
  const patients = inputs.map((input, index) => ({
    ...input,
    id: input.id ?? randomUUID(),
    status: input.status ?? 'active',
    sortName: sortNameOf(input.name),
    inviteCode: inviteCodes[index],
    updatedAt: scope.now(),
  }));
  await scope.patients.createMany(patients);
  await addToGroups(scope, patients);
  return patients;
}

export async function createPatient(scope, input) {
  refuseFutureDate(scope, input, 'birthDate');
  if (input.id) await refuseIfDeleted(scope, input.id);
  const [patient] = await insertPatients(scope, [input]);
  scope.changed(['patients'], patient.id);
  return getPatient(scope, patient.id);
}

export async function updatePatient(scope, id, edit) {
  const before = await scope.patients.get(id);
  refuseFutureDate(scope, edit, 'birthDate');
  const changes = winningChanges(scope, before, edit);
  const patient = await scope.patients.save(before, {
    ...changes,
    sortName: changes.name && sortNameOf(changes.name),
    updatedAt: scope.now(),
  });
  await replaceGroups(scope, patient, changes);
  scope.changed(['patients', 'consultations'], id);
  return getPatient(scope, id);
}

/** The database removes the patient's other rows with them. */
export async function deletePatient(scope, id, { confirmName }) {
  const { name } = await scope.patients.get(id);
  if (matchKey(confirmName) !== matchKey(name)) {
    throw new Refusal('name_mismatch', { field: 'confirmName' });
  }
  await endSessions(scope, { patientId: id });
  await deleteImagesOf(scope, id);
  await eraseFromAudiences(scope, id);
  await scope.patients.destroy({ id });
  await leaveTombstone(scope, id);
  scope.emitToStudio('patient:deleted', { patientId: id });
  scope.changed(['patients', 'consultations', 'chatMessages', 'broadcasts', 'recipients'], id);
}
