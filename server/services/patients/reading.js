// Patients as the API shows them.
import { EVERYONE, GROUP_COLUMNS, inGroup, pageOfGroup, splitIds } from './groups.js';
import { matchesInKeyOrder } from './search.js';

const COLUMNS = `id, patients.studioId, name, sortName, sex, birthDate, phone, idNumber, chadsVasc, linkedPatientUserId,
  inviteCode, status, createdAt, updatedAt, ${GROUP_COLUMNS}`;

function present(row) {
  row.tagIds = splitIds(row.tagIds);
  row.diagnosisIds = splitIds(row.diagnosisIds);
  return row;
}

export const getPatient = async (scope, id) =>
  present(await scope.patients.get(id, { columns: COLUMNS }));

const presentMatch = ({ searchKey, patientId, ...row }) => present(row);

export async function listPatients(scope, { q, tag, diagnosis, status, ...page }) {
  const filters = [
    tag && { type: 'tag', id: tag },
    diagnosis && { type: 'diagnosis', id: diagnosis },
  ].filter(Boolean);
  const conditionsFor = groups => groups.map(({ type }) => inGroup(type, type));
  const params = { status: status ?? 'active', tag, diagnosis };
  if (!q) {
    const [group = EVERYONE, ...others] = filters;
    const query = { columns: COLUMNS, where: conditionsFor(others), params, present };
    return pageOfGroup(scope, group, { ...query, status: params.status }, page);
  }
  const search = await matchesInKeyOrder(scope, q);
  return scope.patientSearchKeys.page(
    {
      ...search,
      columns: `${COLUMNS}, ${search.orderBy.join()}`,
      where: [...search.where, 'patients.status = :status', ...conditionsFor(filters)],
      params: { ...search.params, ...params },
      present: presentMatch,
    },
    page,
  );
}

/** Select these from a joined `patients`, then let `withPatientCard` fold them into `patient`. */
export const PATIENT_CARD_COLUMNS = `CONCAT('', JSON_OBJECT('id', patients.id, 'name', patients.name, 'sex', patients.sex,
  'birthDate', patients.birthDate, 'phone', patients.phone, 'status', patients.status,
  'linkedPatientUserId', patients.linkedPatientUserId)) AS patient`;

/** What tells two patients of the same name apart, wherever one is shown or addressed. */
export function withPatientCard(row) {
  row.patient = JSON.parse(row.patient);
  return row;
}
