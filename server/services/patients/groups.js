// A patient's tags and diagnoses.
import uniq from 'lodash/uniq.js';
import { GROUP_EDITS } from '../../../rules/groupEdits.js';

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

/** The group that has all of a studio's patients. */
export const EVERYONE = { type: 'all' };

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

// Each link repeats these, so that a group's patients can be read in order from one index.
const placeInGroup = ({ status, sortName }) => ({
  patientStatus: status,
  patientSortName: sortName,
});

/** Links each patient to the groups in their `tagIds` and `diagnosisIds`, none of which they are in. */
export async function addToGroups(scope, patients) {
  for (const { field, column, table, links } of Object.values(GROUPS)) {
    const rows = patients.flatMap(patient =>
      uniq(patient[field]).map(id => ({
        patientId: patient.id,
        [column]: id,
        ...placeInGroup(patient),
      })),
    );
    await scope[table].requireAll(uniq(rows.map(row => row[column])), field);
    await scope[links].createMany(rows);
  }
}

/** `id` may be a list of groups. */
export const memberIdsOf = (scope, { type, id }) =>
  scope[GROUPS[type].links].distinct('patientId', { [GROUPS[type].column]: id });

/** `changes` add only groups that the patient is not in. */
export async function changeGroups(scope, patient, changes) {
  const joined = {};
  for (const { field, column, links } of Object.values(GROUPS)) {
    const { added, removed } = GROUP_EDITS[field];
    joined[field] = changes[added];
    if (changes[removed]) {
      await scope[links].destroy({ patientId: patient.id, [column]: changes[removed] });
    }
  }
  await addToGroups(scope, [{ ...patient, ...joined }]);
}

export const groupOrder = {
  sources: { patients: { reads: ['id', 'status', 'sortName'], columns: ['status', 'sortName'] } },
  async update(scope, changes) {
    for (const { after } of changes.filter(change => change.before && change.after)) {
      for (const { links } of Object.values(GROUPS)) {
        await scope[links].update({ patientId: after.id }, placeInGroup(after));
      }
    }
  },
};

/**
 * A page, by name, of the patients with a status in one `group`, which is {type, id}. It costs the
 * same whatever the sizes of the group and the studio. The query may name columns of `patients`.
 */
export function pageOfGroup(scope, { type, id }, { status, present = row => row, ...query }, page) {
  if (type === 'all') {
    const orderBy = ['sortName', 'id'];
    return scope.patients.page({ ...query, match: { status }, orderBy, present }, page);
  }
  const { links, linkTable, column } = GROUPS[type];
  return scope[links].page(
    {
      ...query,
      columns: `${query.columns}, patientSortName, patientId`,
      join: `CROSS JOIN patients ON patients.id = ${linkTable}.patientId`,
      match: { [column]: id, patientStatus: status },
      orderBy: ['patientSortName', 'patientId'],
      present: ({ patientSortName, patientId, ...row }) => present(row),
    },
    page,
  );
}
