// What a phone needs to keep its own copy of the patient list, and fetch only what has changed.
import { PART_LENGTH } from '../../rules/schemas/patientCopy.js';
import { GROUP_COLUMNS, splitIds } from './patients/groups.js';

const COLUMNS = `id, name, sortName, sex, birthDate, phone, linkedPatientUserId, status, ${GROUP_COLUMNS},
  (SELECT GROUP_CONCAT(CONCAT(:keyStart, searchKey)) FROM patient_search_keys
    WHERE patientId = patients.id) AS searchKeys`;

/** A part's version changes whenever one of its patients is added, edited or deleted. */
export async function getCopyVersions(scope) {
  const parts = await scope.patients.select({
    columns: `SUBSTR(id, 1, ${PART_LENGTH}) AS part, COUNT(*) AS total, MAX(updatedAt) AS latest`,
    groupBy: 'part',
  });
  return {
    versions: Object.fromEntries(
      parts.map(({ part, total, latest }) => [part, `${total} ${latest}`]),
    ),
  };
}

function present(row) {
  row.tagIds = splitIds(row.tagIds);
  row.diagnosisIds = splitIds(row.diagnosisIds);
  // What follows a space in a key only orders the server's matches.
  row.searchKeys = row.searchKeys.replace(/( .*|,)(?=\n)| .*$/g, '');
  return row;
}

export const listCopyRows = (scope, { from, to, ...page }) =>
  scope.patients.page(
    {
      columns: COLUMNS,
      where: ['id BETWEEN :from AND :end'],
      params: { from, end: `${to}g`, keyStart: '\n' },
      orderBy: ['id'],
      present,
    },
    page,
  );
