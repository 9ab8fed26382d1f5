// Finds whose files a request is about.
import { periodQuery } from '../followUps/reports.js';

const STILL_OPEN = ['pending', 'overdue'];

/** The patients to whom the matching rows belong. */
export async function ownersOf(table, match, { column = 'patientId', where, params } = {}) {
  const rows = await table.findAll(match, {
    columns: `DISTINCT ${column} AS fileId`,
    where,
    params,
  });
  return rows.map(({ fileId }) => fileId).filter(Boolean);
}

export const createdSince = startedAt => ({
  where: ['createdAt >= :startedAt'],
  params: { startedAt },
});

export const withOpenForms = (scope, match) =>
  ownersOf(scope.assignments, { ...match, state: STILL_OPEN });

/** Those with forms of the plan, and those who wait for a date to start it. */
export const onPlan = async (scope, planId, query) => [
  ...new Set([
    ...(await ownersOf(scope.assignments, { planId, state: STILL_OPEN }, query)),
    ...(await ownersOf(scope.awaitedDates, { planId }, query)),
  ]),
];

export const withAnswersTo = (scope, templateId, days) =>
  ownersOf(
    scope.assignments,
    { templateId, state: 'submitted' },
    periodQuery(scope, templateId, days),
  );
