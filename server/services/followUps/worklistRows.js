// The worklist is stored, rows and counts, so that reading it costs the same in any size of studio.
// Whatever changes a patient's follow-ups ends by refreshing that patient's rows.
import { WORKLISTS } from '../../../rules/schemas/assignments.js';
import { inSlices } from '../slices.js';
import { idsOf, patientIdsOf } from './bulk.js';
import { studioDates } from './studioDates.js';

export const OPEN_LISTS = ['overdue', 'dueSoon', 'unscheduled'];
const LISTS_OF_SERIES = ['review', 'overdue', 'dueSoon'];

const TITLE = `(SELECT title FROM template_versions v
  WHERE v.templateId = a.templateId AND v.version = a.templateVersion)`;
const ofSeries = state => `FROM assignments other
  WHERE other.seriesId = a.seriesId AND other.state = '${state}'`;
const CHASED = `${ofSeries('overdue')} AND other.isChased = 1`;

const IS_UNSCHEDULED = `patients.status = 'active' AND NOT EXISTS (SELECT 1 FROM assignments a
  WHERE a.patientId = patients.id AND a.state = 'pending') AND NOT EXISTS (SELECT 1 FROM assignments a
  WHERE a.patientId = patients.id AND a.state = 'overdue' AND a.isChased = 1)`;

// Each selects since, id, patientId, seriesId, title, missedCount and headline, of `which` rows.
const ROWS = {
  review: which => `a.submittedAt, a.id, a.patientId, a.seriesId, ${TITLE}, NULL, a.headline
    FROM assignments a WHERE ${which} AND a.state = 'submitted' AND a.needsReview = 1`,
  overdue: which => `(SELECT MIN(other.dueDate) ${CHASED}), a.id, a.patientId, a.seriesId, ${TITLE},
      (SELECT COUNT(*) ${CHASED}), a.headline
    FROM assignments a WHERE ${which} AND a.state = 'overdue' AND a.isChased = 1
      AND NOT EXISTS (SELECT 1 ${CHASED} AND other.ordinal > a.ordinal)`,
  dueSoon: which => `a.dueDate, a.id, a.patientId, a.seriesId, ${TITLE}, NULL, a.headline
    FROM assignments a WHERE ${which} AND a.state = 'pending'
      AND a.dueDate <= (SELECT horizon FROM worklist_counts WHERE studioId = :studioId)
      AND NOT EXISTS (SELECT 1 ${ofSeries('pending')} AND other.ordinal < a.ordinal)`,
  unscheduled: () => `createdAt, id, id, NULL, NULL, NULL, NULL
    FROM patients WHERE id IN (:patientIds) AND ${IS_UNSCHEDULED}`,
  needsDate: which => `createdAt, id, patientId, NULL,
      (SELECT title FROM plans WHERE plans.id = planId), NULL, JSON_OBJECT('planId', planId)
    FROM awaited_dates WHERE ${which}`,
};

const byList = valueOf => Object.fromEntries(WORKLISTS.map(list => [list, valueOf(list)]));

const COUNTS = WORKLISTS.map(list => `COUNT(CASE WHEN list = '${list}' THEN 1 END) AS ${list}`);

// `subjects` is {patientIds}, and may be narrowed to some of those patients' `seriesIds`.
const whichIn = (list, subjects) =>
  subjects.seriesIds && LISTS_OF_SERIES.includes(list)
    ? 'seriesId IN (:seriesIds)'
    : 'patientId IN (:patientIds)';

const storedRows = (list, subjects) =>
  `FROM worklist_rows WHERE ${whichIn(list, subjects)} AND list = '${list}'`;

/** Adds the subjects' rows to the counts, or takes them off, as `sign` says. */
function shiftCounts(scope, subjects, lists, sign) {
  const shifts = lists.map(
    list => `${list} = ${list} ${sign} (SELECT COUNT(*) ${storedRows(list, subjects)})`,
  );
  return scope.worklistCounts.change(
    `UPDATE worklist_counts SET ${shifts.join()} WHERE studioId = :studioId`,
    subjects,
  );
}

async function replaceRows(scope, subjects, lists) {
  await shiftCounts(scope, subjects, lists, '-');
  for (const list of lists) {
    await scope.worklistRows.change(
      `DELETE ${storedRows(list, subjects)} AND +studioId = :studioId`,
      subjects,
    );
    await scope.worklistRows.change(
      `INSERT INTO worklist_rows (studioId, list, since, id, patientId, seriesId, title, missedCount, headline)
      SELECT :studioId, '${list}', ${ROWS[list](whichIn(list, subjects))}`,
      subjects,
    );
  }
  await shiftCounts(scope, subjects, lists, '+');
  const { patientIds } = subjects;
  scope.changed(['assignments'], patientIds.length === 1 ? patientIds[0] : undefined);
}

/** Inside a write, for patients of this studio. `lists` spares those that cannot have changed. */
export const refreshWorklist = (scope, allPatientIds, lists = WORKLISTS) =>
  inSlices(allPatientIds, patientIds => replaceRows(scope, { patientIds }, lists));

/** The same after a change to nothing but the series of these assignments, which costs less. */
export const refreshSeries = (scope, assignments, lists) =>
  inSlices(assignments, slice => {
    const seriesIds = slice.map(({ seriesId }) => seriesId);
    return replaceRows(scope, { patientIds: patientIdsOf(slice), seriesIds }, lists);
  });

/** Call before deleting a patient: their rows would go with them, but not out of the counts. */
export const leaveWorklist = (scope, patientId) =>
  shiftCounts(scope, { patientIds: [patientId] }, WORKLISTS, '-');

const recount = async scope =>
  scope.worklistCounts.update({}, await scope.worklistRows.findOne({}, { columns: COUNTS.join() }));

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
      {
        columns: 'patientId, seriesId',
        where: ['dueDate > :from AND dueDate <= :to'],
        params: { from, to },
      },
    );
    await refreshSeries(scope, crossing, ['dueSoon']);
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
