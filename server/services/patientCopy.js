// What a phone needs to keep its own copy of the patient list, and fetch only what has changed.
import { randomBytes } from 'node:crypto';
import uniq from 'lodash/uniq.js';
import { PART_LENGTH } from '../../rules/schemas/patientCopy.js';
import { perPatient } from './common/perPatient.js';
import { GROUP_COLUMNS, splitIds } from './patients/groups.js';

const COLUMNS = `id, name, sortName, sex, birthDate, phone, linkedPatientUserId, status, ${GROUP_COLUMNS},
  (SELECT GROUP_CONCAT(CONCAT(:keyStart, searchKey)) FROM patient_search_keys
    WHERE patientId = patients.id) AS searchKeys`;

export async function getCopyVersions(scope) {
  const parts = await scope.patientCopyParts.select({ columns: 'part, version' });
  return { versions: Object.fromEntries(parts.map(({ part, version }) => [part, version])) };
}

/** A version is random, since a counter could repeat itself after a restore. */
export const copyVersions = perPatient(
  { patients: 'any', patientTags: 'any', patientDiagnoses: 'any' },
  async (scope, patientIds) => {
    const parts = uniq(patientIds.map(id => id.slice(0, PART_LENGTH)));
    const version = randomBytes(6).toString('base64url');
    await scope.patientCopyParts.destroy({ part: parts });
    await scope.patientCopyParts.createMany(parts.map(part => ({ part, version })));
  },
);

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
