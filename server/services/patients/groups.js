// A patient's tags and diagnoses.
import uniq from 'lodash/uniq.js';

export const GROUPS = {
  tag: {
    field: 'tagIds',
    column: 'tagId',
    table: 'tags',
    links: 'patientTags',
    linkTable: 'patient_tags',
  },
  diagnosis: {
    field: 'diagnosisIds',
    column: 'diagnosisId',
    table: 'diagnoses',
    links: 'patientDiagnoses',
    linkTable: 'patient_diagnoses',
  },
};

export const GROUP_COLUMNS = Object.values(GROUPS)
  .map(
    ({ field, column, linkTable }) =>
      `(SELECT GROUP_CONCAT(${column}) FROM ${linkTable} WHERE patientId = patients.id) AS ${field}`,
  )
  .join();

export const splitIds = joined => (joined ? joined.split(',') : []);

/** SQL: the patient has one of the tags or diagnoses in the named param. */
export const inGroup = (type, param) =>
  `EXISTS (SELECT 1 FROM ${GROUPS[type].linkTable} WHERE patientId = patients.id AND ${GROUPS[type].column} IN (:${param}))`;

/** Links each {id, tagIds?, diagnosisIds?} to groups that it is not yet in. */
export async function addToGroups(scope, patients) {
  for (const { field, column, table, links } of Object.values(GROUPS)) {
    const rows = patients.flatMap(patient =>
      uniq(patient[field]).map(id => ({ patientId: patient.id, [column]: id })),
    );
    await scope[table].requireAll(uniq(rows.map(row => row[column])), field);
    await scope[links].createMany(rows);
  }
}

/** Replaces whichever of `tagIds` and `diagnosisIds` the input has. */
export async function setGroups(scope, patientId, input) {
  for (const { field, links } of Object.values(GROUPS)) {
    if (input[field]) await scope[links].destroy({ patientId });
  }
  await addToGroups(scope, [{ ...input, id: patientId }]);
}
