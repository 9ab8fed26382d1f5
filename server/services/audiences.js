// Who a broadcast or a follow-up goes to.
import { partsOf } from '../../rules/audiences.js';
import { Refusal } from '../../rules/errors/index.js';
import { GROUPS } from './patients/groups.js';
import { matchingPatients } from './patients/search.js';

// Unlike a test of each patient, this lets a small group be read from its own index.
const membersOf = (type, param) =>
  `(SELECT patientId FROM ${GROUPS[type].linkTable} WHERE ${GROUPS[type].column} IN (:${param}))`;

/** An SQL condition on `patients`, with its params. Ids that name nothing match nobody. */
export function audienceCondition({ type, ids, exclude }) {
  const { tagIds = [], patientIds = [] } = exclude ?? {};
  const conditions = [
    'patients.studioId = :studioId',
    type === 'list' && 'patients.id IN (:ids)',
    type in GROUPS && `patients.id IN ${membersOf(type, 'ids')}`,
    tagIds.length > 0 && `patients.id NOT IN ${membersOf('tag', 'tagIds')}`,
    patientIds.length > 0 && 'patients.id NOT IN (:patientIds)',
  ];
  return {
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

/** How many of the patients that meet a condition are `reachable`, `archived` and `unlinked`. */
export async function countByReach(scope, { condition, params }) {
  const rows = await scope.patients.select({
    columns: 'status, COUNT(*) AS total, COUNT(linkedPatientUserId) AS linked',
    where: [condition],
    params,
    groupBy: 'status',
  });
  const [active, archived] = ['active', 'archived'].map(
    wanted => rows.find(({ status }) => status === wanted) ?? { total: 0, linked: 0 },
  );
  return {
    reachable: active.linked,
    archived: archived.total,
    unlinked: active.total - active.linked,
  };
}

/** A page, by name, of the patients that meet all of `where`. */
export function pageOfPatients(scope, { where, params }, { q, ...page }) {
  const search = q && matchingPatients('patients.id', q);
  return scope.patients.page(
    {
      columns: 'id, name, sortName, sex, birthDate, phone, status, linkedPatientUserId',
      where: [...where, search?.condition],
      params: { ...params, ...search?.params },
      orderBy: ['sortName', 'id'],
    },
    page,
  );
}

export async function listAudience(scope, { audience, group, ...page }) {
  const { condition, params } = await resolveAudience(scope, audience);
  return pageOfPatients(scope, { where: [condition, HAS_REACH[group]], params }, page);
}
