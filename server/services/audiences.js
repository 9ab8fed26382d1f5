// Who a broadcast or a follow-up goes to.
import { partsOf } from '../../rules/audiences.js';
import { Refusal } from '../../rules/errors/index.js';
import { EVERYONE, GROUPS, pageOfGroup } from './patients/groups.js';
import { matchingPatients } from './patients/search.js';

// Unlike a test of each patient, this lets a small group be read from its own index.
const membersOf = (type, param) =>
  `(SELECT patientId FROM ${GROUPS[type].linkTable} WHERE ${GROUPS[type].column} IN (:${param}))`;

/**
 * An SQL condition on `patients`, with its params. Ids that name nothing match nobody. An audience
 * that is just everyone, one tag or one diagnosis also has that as its `soleGroup`.
 */
export function audienceCondition({ type, ids, exclude }) {
  const { tagIds = [], patientIds = [] } = exclude ?? {};
  const conditions = [
    'patients.studioId = :studioId',
    type === 'list' && 'patients.id IN (:ids)',
    type in GROUPS && `patients.id IN ${membersOf(type, 'ids')}`,
    tagIds.length > 0 && `patients.id NOT IN ${membersOf('tag', 'tagIds')}`,
    patientIds.length > 0 && 'patients.id NOT IN (:patientIds)',
  ];
  const isOneGroup = type === 'all' || (type in GROUPS && ids.length === 1);
  const hasExclusions = tagIds.length + patientIds.length > 0;
  return {
    soleGroup: isOneGroup && !hasExclusions ? { type, id: ids?.[0] } : null,
    condition: conditions.filter(Boolean).join(' AND '),
    params: { ids, tagIds, patientIds },
  };
}

/** The audience's lists that name something the studio does not have, with its `positions`. */
export async function missingFrom(scope, audience, kinds = ['tag', 'diagnosis', 'patient']) {
  const missing = [];
  for (const { path, kind, ids } of partsOf(audience)) {
    if (ids.length === 0 || !kinds.includes(kind)) continue;
    const table = scope[GROUPS[kind]?.table ?? 'patients'];
    if ((await table.count({ id: ids })) === ids.length) continue;
    const known = new Set((await table.findAll({ id: ids }, { columns: 'id' })).map(row => row.id));
    const positions = [...ids.keys()].filter(position => !known.has(ids[position]));
    missing.push({ path, positions });
  }
  return missing;
}

/** `audienceCondition`, after checking that every id is the studio's. */
export async function resolveAudience(scope, audience) {
  const missing = await missingFrom(scope, audience);
  if (missing.length > 0) {
    const gone = Object.fromEntries(missing.map(({ path, positions }) => [path, positions]));
    throw new Refusal('not_found', { field: 'audience', gone });
  }
  return audienceCondition(audience);
}

/** SQL: `archived`, else `unlinked`, else `reachable`. */
export const REACH = `CASE WHEN patients.status = 'archived' THEN 'archived'
  WHEN patients.linkedPatientUserId IS NULL THEN 'unlinked' ELSE 'reachable' END`;

/** The same three groups as conditions that an index can serve. */
export const HAS_REACH = {
  reachable: "patients.status = 'active' AND patients.linkedPatientUserId IS NOT NULL",
  unlinked: "patients.status = 'active' AND patients.linkedPatientUserId IS NULL",
  archived: "patients.status = 'archived'",
};

/** A page, by name, of those in a resolved audience who meet `where`, which is the test of `group`. */
export function pageOfAudience(scope, audience, { group, where }, { q, ...page }) {
  const { condition, soleGroup } = audience;
  const search = q && matchingPatients('patients.id', q);
  const query = {
    columns: 'id, name, sortName, sex, birthDate, phone, status, linkedPatientUserId',
    status: group === 'archived' ? 'archived' : 'active',
    where: [!soleGroup && condition, where, search?.condition],
    params: { ...audience.params, ...search?.params },
  };
  return pageOfGroup(scope, soleGroup ?? EVERYONE, query, page);
}

export const pageByReach = (scope, audience, reach, page) =>
  pageOfAudience(scope, audience, { group: reach, where: HAS_REACH[reach] }, page);

export const listAudience = async (scope, { audience, group, ...page }) =>
  pageByReach(scope, await resolveAudience(scope, audience), group, page);
