// A patient's tags and diagnoses.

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

/** Replaces whichever of `tagIds` and `diagnosisIds` the input has. */
export async function setGroups(scope, patientId, input) {
  for (const { field, column, table, links } of Object.values(GROUPS)) {
    if (!input[field]) continue;
    await scope[table].requireAll(input[field], field);
    await scope[links].destroy({ patientId });
    await scope[links].createMany(input[field].map(id => ({ patientId, [column]: id })));
  }
}
