import { Refusal } from '../../../rules/errors/index.js';
import { matchKey } from '../../../rules/text.js';
import { endSessions } from '../accounts/sessions.js';
import { uncountReceiptsOf } from '../broadcasts/receipts.js';
import { enrolPatients } from '../followUps/enrolment.js';
import { cancelOpenAssignments } from '../followUps/series.js';
import { leaveWorklist } from '../followUps/worklistRows.js';
import { deleteImagesOf } from '../images/storage.js';
import { winningChanges } from '../lastWriteWins.js';
import { refuseFutureDate } from '../refuseFutureDate.js';
import { forgetPatientCounts } from './counts.js';
import { addToGroups, setGroups } from './groups.js';
import { unusedInviteCodes } from './linking.js';
import { getPatient } from './reading.js';
import { searchKeysOf, sortNameOf } from './search.js';
import { leaveTombstone, refuseIfDeleted } from './tombstones.js';

/** Adds valid patients in a fixed number of statements. Call it inside a write. */
export async function insertPatients(scope, inputs) {
  const inviteCodes = await unusedInviteCodes(scope, inputs.length);
  const patients = await scope.patients.createMany(
    inputs.map((input, index) => ({
      ...input,
      sortName: sortNameOf(input.name),
      inviteCode: inviteCodes[index],
      updatedAt: scope.now(),
    })),
  );
  await scope.patientSearchKeys.createMany(patients.flatMap(searchKeysOf));
  await addToGroups(
    scope,
    inputs.map((input, index) => ({ ...input, id: patients[index].id })),
  );
  await forgetPatientCounts(scope);
  await enrolPatients(
    scope,
    patients.map(({ id }) => id),
  );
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

export const updatePatient = (scope, id, edit) =>
  scope.write(async () => {
    const before = await scope.patients.get(id);
    refuseFutureDate(scope, edit, 'birthDate');
    const changes = winningChanges(scope, before, edit);
    const patient = await scope.patients.save(before, {
      ...changes,
      sortName: changes.name && sortNameOf(changes.name),
      updatedAt: scope.now(),
    });
    if (changes.name || changes.phone) {
      await scope.patientSearchKeys.destroy({ patientId: id });
      await scope.patientSearchKeys.createMany(searchKeysOf(patient));
    }
    await setGroups(scope, id, changes);
    if (changes.status) await forgetPatientCounts(scope);
    if (changes.status === 'archived') await cancelOpenAssignments(scope, id);
    if (changes.status || changes.tagIds || changes.diagnosisIds) await enrolPatients(scope, [id]);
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
    await endSessions(scope, { patientId: id });
    await deleteImagesOf(scope, id);
    await uncountReceiptsOf(scope, id);
    await leaveWorklist(scope, id);
    await scope.patients.destroy({ id });
    await leaveTombstone(scope, id);
    await forgetPatientCounts(scope);
    scope.emitToStudio('patient:deleted', { patientId: id });
    scope.changed(['patients', 'consultations', 'assignments', 'chatMessages'], id);
  });
