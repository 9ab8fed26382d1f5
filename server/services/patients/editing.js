import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../rules/errors/index.js';
import { matchKey } from '../../../rules/text.js';
import { endSessions } from '../accounts/sessions.js';
import { uncountReceiptsOf } from '../broadcasts/receipts.js';
import { clearBacklogOf } from '../followUps/backlog.js';
import { enrolPatients } from '../followUps/enrolment.js';
import { cancelOpenAssignments } from '../followUps/series.js';
import { leaveWorklist } from '../followUps/worklistRows.js';
import { deleteImagesOf } from '../images/storage.js';
import { winningChanges } from '../lastWriteWins.js';
import { refuseFutureDate } from '../refuseFutureDate.js';
import { changePatients } from './changing.js';
import { eraseFromAudiences } from './forgetting.js';
import { addToGroups, updateGroups } from './groups.js';
import { unusedInviteCodes } from './linking.js';
import { getPatient } from './reading.js';
import { searchKeysOf, sortNameOf } from './search.js';
import { leaveTombstone, refuseIfDeleted } from './tombstones.js';

/** Adds valid patients in a fixed number of statements. Call it inside a write. */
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
  const ids = patients.map(({ id }) => id);
  await changePatients(scope, ids, async () => {
    await scope.patients.createMany(patients);
    await scope.patientSearchKeys.createMany(patients.flatMap(searchKeysOf));
    await addToGroups(scope, patients);
  });
  await enrolPatients(scope, ids);
  return patients;
}

export const createPatient = (scope, input) =>
  scope.write(async () => {
    refuseFutureDate(scope, input, 'birthDate');
    if (input.id) await refuseIfDeleted(scope, input.id);
    const [patient] = await insertPatients(scope, [input]);
    scope.changed(['patients'], patient.id);
    return getPatient(scope, patient.id);
  });

async function saveChanges(scope, before, changes) {
  const patient = await scope.patients.save(before, {
    ...changes,
    sortName: changes.name && sortNameOf(changes.name),
    updatedAt: scope.now(),
  });
  if (changes.name || changes.phone) {
    await scope.patientSearchKeys.destroy({ patientId: patient.id });
    await scope.patientSearchKeys.createMany(searchKeysOf(patient));
  }
  await updateGroups(scope, patient, changes);
}

export const updatePatient = (scope, id, edit) =>
  scope.write(async () => {
    const before = await scope.patients.get(id);
    refuseFutureDate(scope, edit, 'birthDate');
    const changes = winningChanges(scope, before, edit);
    const isRegrouped = changes.status || changes.tagIds || changes.diagnosisIds;
    if (isRegrouped) await clearBacklogOf(scope, id);
    await changePatients(scope, [id], () => saveChanges(scope, before, changes));
    if (changes.status === 'archived') await cancelOpenAssignments(scope, id);
    if (isRegrouped) await enrolPatients(scope, [id]);
    scope.changed(['patients', 'consultations'], id);
    return getPatient(scope, id);
  });

/** The database removes the patient's other rows with them. */
export const deletePatient = (scope, id, { confirmName }) =>
  scope.write(async () => {
    const { name } = await scope.patients.get(id);
    if (matchKey(confirmName) !== matchKey(name)) {
      throw new Refusal('name_mismatch', { field: 'confirmName' });
    }
    await clearBacklogOf(scope, id);
    await endSessions(scope, { patientId: id });
    await deleteImagesOf(scope, id);
    await uncountReceiptsOf(scope, id);
    await leaveWorklist(scope, id);
    await eraseFromAudiences(scope, id);
    await changePatients(scope, [id], () => scope.patients.destroy({ id }));
    await leaveTombstone(scope, id);
    scope.emitToStudio('patient:deleted', { patientId: id });
    scope.changed(['patients', 'consultations', 'assignments', 'chatMessages'], id);
  });
