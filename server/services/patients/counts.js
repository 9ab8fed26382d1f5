// How many patients are `reachable`, `unlinked` and `archived`: in the studio, and with each tag and
// diagnosis. The figures are stored, since counting takes longer as the studio grows.
import { audienceCondition, REACH } from '../audiences.js';
import { EVERYONE, GROUP_COLUMNS, GROUPS, splitIds } from './groups.js';

const NOBODY = { reachable: 0, unlinked: 0, archived: 0 };

const keyOf = ({ type, id }) => (id ? `${type} ${id}` : type);

const storedCounts = async (scope, group) =>
  (await scope.patientCounts.findOne(
    { groupKey: keyOf(group) },
    { columns: Object.keys(NOBODY).join() },
  )) ?? NOBODY;

export async function countPatients(scope) {
  const { reachable, unlinked, archived } = await storedCounts(scope, EVERYONE);
  return { active: reachable + unlinked, archived };
}

/** `group` is {type, id}. */
export async function countMembers(scope, group) {
  const { reachable, unlinked, archived } = await storedCounts(scope, group);
  return reachable + unlinked + archived;
}

/** Several groups may share patients, so such an audience has to be counted. */
export async function countAudience(scope, audience) {
  const { condition, params, soleGroup } = audienceCondition(audience);
  if (soleGroup) return storedCounts(scope, soleGroup);
  const [{ active, linked, total }] = await scope.patients.select({
    columns: `COUNT(*) AS total, COUNT(CASE WHEN status = 'active' THEN 1 END) AS active,
      COUNT(CASE WHEN status = 'active' THEN linkedPatientUserId END) AS linked`,
    where: [condition],
    params,
  });
  return { reachable: linked, unlinked: active - linked, archived: total - active };
}

/** Where these patients are counted now, as a list of {groupKey, reach}. */
export async function placesInCounts(scope, patientIds) {
  const rows = await scope.patients.findAll(
    { id: patientIds },
    { columns: `${REACH} AS reach, ${GROUP_COLUMNS}` },
  );
  const groupsOf = row =>
    Object.entries(GROUPS).flatMap(([type, { field }]) =>
      splitIds(row[field]).map(id => ({ type, id })),
    );
  return rows.flatMap(row =>
    [EVERYONE, ...groupsOf(row)].map(group => ({ groupKey: keyOf(group), reach: row.reach })),
  );
}

/** Inside a write, with the `placesInCounts` of the same patients before and after a change. */
export async function moveInCounts(scope, before, after) {
  const shifts = {};
  const shiftBy = amount => place => {
    shifts[place.groupKey] ??= { ...NOBODY };
    shifts[place.groupKey][place.reach] += amount;
  };
  before.forEach(shiftBy(-1));
  after.forEach(shiftBy(1));
  const keys = Object.keys(shifts).filter(key => Object.values(shifts[key]).some(Boolean));
  if (keys.length === 0) return;
  const stored = await scope.patientCounts.findAll({ groupKey: keys }, { columns: 'groupKey' });
  for (const groupKey of keys) {
    await (stored.some(row => row.groupKey === groupKey)
      ? scope.patientCounts.update({ groupKey }, {}, { add: shifts[groupKey] })
      : scope.patientCounts.create({ groupKey, ...shifts[groupKey] }));
  }
}

/** For a tag or diagnosis that is being deleted. */
export const forgetCounts = (scope, group) =>
  scope.patientCounts.destroy({ groupKey: keyOf(group) });
