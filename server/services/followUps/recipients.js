// Who a form or a plan would go to, and who would be left out.
import { RECIPIENT_GROUPS } from '../../../rules/schemas/assignments.js';
import { HAS_REACH, pageOfAudience, resolveAudience } from '../audiences.js';
import { getPlan } from './plans.js';
import { getTemplate } from './templates.js';

const NAMED_IN_PREVIEW = 10;

/** SQL with :templateId and :planId. A running series always has a pending form. */
export const IS_RUNNING = `EXISTS (SELECT 1 FROM assignments a WHERE a.patientId = patients.id
  AND a.state = 'pending' AND (a.templateId = :templateId OR a.planId = :planId))`;

const IS_CHOSEN = '(:includeRunning OR patients.id IN (:includeIds))';
const IS_SKIPPED = `(NOT COALESCE(${IS_CHOSEN}, 0) AND ${IS_RUNNING})`;

// A running patient who is chosen is in two groups: `running`, and one of the first two.
const GROUPS = {
  inApp: `${HAS_REACH.reachable} AND NOT ${IS_SKIPPED}`,
  byPhone: `${HAS_REACH.unlinked} AND NOT ${IS_SKIPPED}`,
  running: `patients.status = 'active' AND ${IS_RUNNING}`,
  archived: HAS_REACH.archived,
};

async function audienceQuery(scope, { audience, includeRunning, includeIds, templateId, planId }) {
  if (templateId) await getTemplate(scope, templateId);
  if (planId) await getPlan(scope, planId);
  await scope.patients.requireAll(includeIds, 'includeIds');
  const resolved = await resolveAudience(scope, audience);
  return {
    ...resolved,
    params: {
      ...resolved.params,
      includeRunning,
      includeIds,
      templateId: templateId ?? null,
      planId: planId ?? null,
    },
  };
}

const pageOf = (scope, audience, group, page) =>
  pageOfAudience(scope, audience, { group, where: GROUPS[group] }, page);

const selectFrom = (scope, { condition, params }, query) =>
  scope.patients.select({ ...query, where: [condition], params });

/** Each group's `count` and its first few `patients`. */
export async function previewSending(scope, input) {
  const query = await audienceQuery(scope, input);
  const columns = RECIPIENT_GROUPS.map(
    name => `COUNT(CASE WHEN ${GROUPS[name]} THEN 1 END) AS ${name}`,
  );
  const [counts] = await selectFrom(scope, query, { columns: columns.join() });
  const groups = {};
  for (const name of RECIPIENT_GROUPS) {
    const page =
      counts[name] > 0 && (await pageOf(scope, query, name, { limit: NAMED_IN_PREVIEW }));
    groups[name] = { count: counts[name], patients: page ? page.items : [] };
  }
  return {
    recipientCount: counts.inApp + counts.byPhone,
    excluded: { archived: counts.archived },
    groups,
  };
}

export const listRecipients = async (scope, { group, q, cursor, limit, ...input }) =>
  pageOf(scope, await audienceQuery(scope, input), group, { q, cursor, limit });

/** The audience's active patients, each with `isSkipped`. */
export async function resolveRecipients(scope, input) {
  return selectFrom(scope, await audienceQuery(scope, input), {
    match: { status: 'active' },
    columns: `id, ${IS_SKIPPED} AS isSkipped`,
  });
}
