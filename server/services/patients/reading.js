// Patients as the API shows them.
import { GROUP_COLUMNS, inGroup, splitIds } from './groups.js';
import { matchingPatients } from './search.js';

const COLUMNS = `id, studioId, name, sortName, sex, birthDate, phone, idNumber, chadsVasc, linkedPatientUserId,
  inviteCode, status, createdAt, updatedAt, ${GROUP_COLUMNS}`;

function present(row) {
  row.tagIds = splitIds(row.tagIds);
  row.diagnosisIds = splitIds(row.diagnosisIds);
  return row;
}

export const getPatient = async (scope, id) =>
  present(await scope.patients.get(id, { columns: COLUMNS }));

export function listPatients(scope, { q, tag, diagnosis, status, ...page }) {
  const search = q && matchingPatients('patients.id', q);
  return scope.patients.page(
    {
      columns: COLUMNS,
      match: { status: status ?? 'active' },
      where: [
        search?.condition,
        tag && inGroup('tag', 'tag'),
        diagnosis && inGroup('diagnosis', 'diagnosis'),
      ],
      params: { ...search?.params, tag, diagnosis },
      orderBy: ['sortName', 'id'],
      present,
    },
    page,
  );
}

export async function countPatients(scope) {
  const rows = await scope.patients.select({
    columns: 'status, COUNT(*) AS total',
    groupBy: 'status',
  });
  return {
    active: 0,
    archived: 0,
    ...Object.fromEntries(rows.map(({ status, total }) => [status, total])),
  };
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
