// The worklist is stored, rows and counts, so that reading it costs the same in any size of studio.
// Whatever changes a patient's follow-ups ends by refreshing that patient's rows.
import { WORKLISTS } from '../../../rules/schemas/assignments.js';
import { inSlices } from '../slices.js';
import { idsOf, patientIdsOf } from './bulk.js';
import { studioDates } from './studioDates.js';

// CROSS JOIN makes SQLite start from these patients, not from all who have the form.
const FORMS = `assignments a
  CROSS JOIN template_versions v ON v.templateId = a.templateId AND v.version = a.templateVersion
  WHERE a.patientId IN (:patientIds)`;
const ofSeries = state => `FROM assignments other
  WHERE other.patientId = a.patientId AND other.state = '${state}' AND other.seriesId = a.seriesId`;
const CHASED = `${ofSeries('overdue')} AND other.isChased = 1`;

const IS_UNSCHEDULED = `patients.status = 'active' AND NOT EXISTS (SELECT 1 FROM assignments a
  WHERE a.patientId = patients.id AND a.state IN ('pending', 'overdue')
    AND (a.state = 'pending' OR a.isChased = 1))`;

// Each selects since, id, patientId, title, missedCount and headline.
const ROWS = {
  review: `a.submittedAt, a.id, a.patientId, v.title, NULL, a.headline
    FROM ${FORMS} AND a.state = 'submitted' AND a.needsReview = 1`,
  overdue: `(SELECT MIN(other.dueDate) ${CHASED}), a.id, a.patientId, v.title,
      (SELECT COUNT(*) ${CHASED}), a.headline
    FROM ${FORMS} AND a.state = 'overdue' AND a.isChased = 1
      AND NOT EXISTS (SELECT 1 ${CHASED} AND other.ordinal > a.ordinal)`,
  dueSoon: `a.dueDate, a.id, a.patientId, v.title, NULL, a.headline
    FROM ${FORMS} AND a.state = 'pending'
      AND a.dueDate <= (SELECT horizon FROM worklist_counts WHERE studioId = :studioId)
      AND NOT EXISTS (SELECT 1 ${ofSeries('pending')} AND other.ordinal < a.ordinal)`,
  unscheduled: `createdAt, id, id, NULL, NULL, NULL
    FROM patients WHERE id IN (:patientIds) AND ${IS_UNSCHEDULED}`,
  needsDate: `awaited.createdAt, awaited.id, awaited.patientId, plans.title, NULL,
      JSON_OBJECT('planId', plans.id)
    FROM awaited_dates awaited CROSS JOIN plans ON plans.id = awaited.planId
    WHERE awaited.patientId IN (:patientIds)`,
};

const byList = valueOf => Object.fromEntries(WORKLISTS.map(list => [list, valueOf(list)]));

const COUNTS = WORKLISTS.map(list => `COUNT(CASE WHEN list = '${list}' THEN 1 END) AS ${list}`);

const countRows = (scope, match) => scope.worklistRows.findOne(match, { columns: COUNTS.join() });

async function replaceRows(scope, patientIds, lists, insert) {
  const match = { patientId: patientIds, list: lists };
  const before = await countRows(scope, match);
  if (lists.some(list => before[list] > 0)) await scope.worklistRows.destroy(match);
  await insert?.();
  const after = await countRows(scope, match);
  await scope.worklistCounts.update({}, {}, { add: byList(list => after[list] - before[list]) });
  scope.changed(['assignments'], patientIds.length === 1 ? patientIds[0] : undefined);
}

/** Inside a write, for patients of this studio. `lists` spares those that cannot have changed. */
export const refreshWorklist = (scope, allPatientIds, lists = WORKLISTS) =>
  inSlices(allPatientIds, patientIds =>
    replaceRows(scope, patientIds, lists, () =>
      scope.execute(
        `INSERT INTO worklist_rows (studioId, list, since, id, patientId, title, missedCount, headline)
        ${lists.map(list => `SELECT :studioId, '${list}', ${ROWS[list]}`).join(' UNION ALL ')}`,
        { patientIds },
      ),
    ),
  );

/** Call before deleting a patient: their rows would go with them, but not out of the counts. */
export const leaveWorklist = (scope, patientId) => replaceRows(scope, [patientId], WORKLISTS);

const recount = async scope => scope.worklistCounts.update({}, await countRows(scope, {}));

async function moveHorizon(scope, horizon) {
  const stored = await scope.worklistCounts.findOne({});
  if (!stored) {
    await scope.worklistCounts.create({ horizon, ...byList(() => 0) });
    await refreshWorklist(scope, idsOf(await scope.patients.select({ columns: 'id' })));
    await recount(scope);
  } else if (stored.horizon !== horizon) {
    await scope.worklistCounts.update({}, { horizon });
    const [from, to] = [stored.horizon, horizon].sort();
    const crossing = await scope.assignments.findAll(
      { state: 'pending' },
      { columns: 'patientId', where: ['dueDate > :from AND dueDate <= :to'], params: { from, to } },
    );
    await refreshWorklist(scope, patientIdsOf(crossing), ['dueSoon']);
  }
  return scope.worklistCounts.findOne({});
}

/** The counts, after taking in the forms that a new day has brought near. Not for a patient's scope. */
export async function currentCounts(scope) {
  const { horizon } = studioDates(scope);
  const stored = await scope.worklistCounts.findOne({});
  const counts =
    stored?.horizon === horizon ? stored : await scope.write(() => moveHorizon(scope, horizon));
  return byList(list => counts[list]);
}

/** The safety net for patients who came or went without the worklist being told. */
export const repairWorklist = scope =>
  scope.write(async () => {
    const strays = await scope.patients.select({
      columns: 'id',
      where: [
        IS_UNSCHEDULED,
        `NOT EXISTS (SELECT 1 FROM worklist_rows WHERE patientId = patients.id AND list = 'unscheduled')`,
      ],
    });
    await refreshWorklist(scope, idsOf(strays), ['unscheduled']);
    await recount(scope);
  });
