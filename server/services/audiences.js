// Who a broadcast or a follow-up goes to.
import { GROUPS, inGroup } from './patients/groups.js';

/** An SQL condition on `patients`, with its params, after checking that every id is the studio's. */
export async function resolveAudience(scope, { type, ids, exclude }) {
  const { tagIds = [], patientIds = [] } = exclude ?? {};
  await scope[GROUPS[type]?.table ?? 'patients'].requireAll(ids, 'audience');
  await scope.tags.requireAll(tagIds, 'audience');
  await scope.patients.requireAll(patientIds, 'audience');
  const conditions = [
    'patients.studioId = :studioId',
    type === 'list' && 'patients.id IN (:ids)',
    type in GROUPS && inGroup(type, 'ids'),
    tagIds.length > 0 && `NOT ${inGroup('tag', 'tagIds')}`,
    patientIds.length > 0 && 'patients.id NOT IN (:patientIds)',
  ];
  return {
    condition: conditions.filter(Boolean).join(' AND '),
    params: { ids, tagIds, patientIds },
  };
}

/** SQL: `archived`, else `unlinked`, else `reachable`. */
export const REACH = `CASE WHEN patients.status = 'archived' THEN 'archived'
  WHEN patients.linkedPatientUserId IS NULL THEN 'unlinked' ELSE 'reachable' END`;

export async function countAudience(scope, audience) {
  const { condition, params } = await resolveAudience(scope, audience);
  const rows = await scope.patients.select({
    columns: `${REACH} AS reach, COUNT(*) AS total`,
    where: [condition],
    params,
    groupBy: 'reach',
  });
  return {
    reachable: 0,
    archived: 0,
    unlinked: 0,
    ...Object.fromEntries(rows.map(({ reach, total }) => [reach, total])),
  };
}
