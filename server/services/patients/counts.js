// How many patients there are: in the studio, with a tag or diagnosis, and in an audience.
import { audienceCondition } from '../audiences.js';
import { GROUPS } from './groups.js';

export const countPatients = scope =>
  scope.countEach({
    active: [scope.patients, { match: { status: 'active' } }],
    archived: [scope.patients, { match: { status: 'archived' } }],
  });

/** `group` is {type, id}. */
export function countMembers(scope, { type, id }) {
  const { links, column } = GROUPS[type];
  return scope[links].count({ [column]: id });
}

export async function countAudience(scope, audience) {
  const { condition, params } = audienceCondition(audience);
  const [{ active, linked, total }] = await scope.patients.select({
    columns: `COUNT(*) AS total, COUNT(CASE WHEN status = 'active' THEN 1 END) AS active,
      COUNT(CASE WHEN status = 'active' THEN linkedPatientUserId END) AS linked`,
    where: [condition],
    params,
  });
  return { reachable: linked, unlinked: active - linked, archived: total - active };
}
