// Finds whose files a request is about.
import union from 'lodash/union.js';
import { patientsInBacklog } from '../followUps/backlog.js';

/** The patients to whom the matching rows belong. */
export async function ownersOf(table, match, { column = 'patientId', where, params } = {}) {
  const rows = await table.findAll(match, {
    columns: `DISTINCT ${column} AS fileId`,
    where,
    params,
  });
  return rows.map(({ fileId }) => fileId).filter(Boolean);
}

/** Those who were just given the plan's forms, and those who are to wait for a date to start it. */
export async function startingPlan(scope, { planId, startDates }, startedAt) {
  const justCreated = { where: ['createdAt >= :startedAt'], params: { startedAt } };
  const patientId = startDates.map(start => start.patientId);
  const dated = await ownersOf(scope.assignments, { patientId, planId }, justCreated);
  return union(dated, await patientsInBacklog(scope));
}
