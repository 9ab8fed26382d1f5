import { randomUUID } from 'node:crypto';
import { winningChanges } from '../common/lastWriteWins.js';
import { refuseFutureDate } from '../common/refuseFutureDate.js';
import { addToGroups, replaceGroups } from './groups.js';
import { unusedInviteCodes } from './linking.js';
import { getPatient } from './reading.js';
import { sortNameOf } from './search.js';
import { refuseIfDeleted } from './tombstones.js';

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
