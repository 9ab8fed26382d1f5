import { randomUUID } from 'node:crypto';
import isEmpty from 'lodash/isEmpty.js';
import pick from 'lodash/pick.js';
import { listsAfter } from '../../../rules/groupEdits.js';
import { parseInput } from '../../../rules/problems/index.js';
import { groupListsSchema } from '../../../rules/schemas/patients.js';
import { refuseFutureDate } from '../common/refuseFutureDate.js';
import { applyEdit } from '../versions/editing.js';
import { listVersions } from '../versions/history.js';
import { refuseBirthAfterEntries } from './birthDate.js';
import { addToGroups, changeGroups, GROUP_COLUMNS, splitIds } from './groups.js';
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

const DETAILS = ['name', 'sex', 'birthDate', 'phone', 'idNumber', 'chadsVasc', 'status'];

/** The patient's row, as the target of versions. */
async function loadTarget(scope, id) {
  const { tagIds, diagnosisIds, ...row } = await scope.patients.get(id, {
    columns: `patients.*, ${GROUP_COLUMNS}`,
  });
  const lists = { tagIds: splitIds(tagIds), diagnosisIds: splitIds(diagnosisIds) };
  return { ...row, patientId: id, content: { ...pick(row, DETAILS), ...lists } };
}

export const listPatientVersions = async (scope, id, page) =>
  listVersions(scope, await loadTarget(scope, id), page);

export async function updatePatient(scope, id, edit) {
  const before = await loadTarget(scope, id);
  const outcome = await applyEdit(scope, before, edit, async ({ changes, fieldTimes }) => {
    refuseFutureDate(scope, edit, 'birthDate');
    if (changes.birthDate) await refuseBirthAfterEntries(scope, id, changes.birthDate);
    const lists = parseInput(groupListsSchema, listsAfter(before.content, changes));
    const patient = await scope.patients.save(before, {
      ...changes,
      fieldTimes,
      sortName: changes.name && sortNameOf(changes.name),
      updatedAt: isEmpty(changes) ? undefined : scope.now(),
    });
    await changeGroups(scope, patient, changes);
    scope.changed(['patients', 'consultations'], id);
    return { ...pick(patient, DETAILS), ...lists };
  });
  return { ...(await getPatient(scope, id)), ...outcome };
}
