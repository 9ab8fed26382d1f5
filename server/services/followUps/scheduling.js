// Gives patients their first assignments, whether staff sent them or a rule enrolled them.
// Each function runs inside a write, for active patients of this studio.
import { randomUUID } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import { planSchedule } from '../../../rules/followUps/dueDates.js';
import { inSlices } from '../slices.js';
import { newIdColumn, patientIdsOf } from './bulk.js';
import { announceOpenForms } from './reminders.js';
import { INSERT_ASSIGNMENTS, UNTOUCHED } from './series.js';
import { newestVersions } from './templates.js';
import { refreshWorklist } from './worklistRows.js';

const PLANS_PER_SLICE = 50;

export async function startSeries(scope, patientIds, series) {
  const { templateId, dueDate, recurrenceDays = null, endsOn = null } = series;
  const { version } = await scope.templates.get(templateId);
  const params = { templateId, version, dueDate, recurrenceDays, endsOn };
  // In the order of the patients' index, each slice touches few of its pages.
  await inSlices(patientIds.toSorted(), async ids => {
    await scope.execute(
      `${INSERT_ASSIGNMENTS} SELECT newId, patientId, :templateId, :version, newId, newId, 0,
        :dueDate, :today, :recurrenceDays, :endsOn, ${UNTOUCHED}
      FROM (SELECT ${newIdColumn()} AS newId, id AS patientId FROM patients WHERE id IN (:ids)) picked`,
      { ...params, ids, today: scope.today(), now: scope.now() },
    );
    await announceOpenForms(scope, ids);
    await refreshWorklist(scope, ids, ['dueSoon', 'unscheduled']);
  });
}

/** `starts` lists {patientId, startDate}. Resolves with how many steps were sent and left out. */
export async function startPlanSteps(scope, plan, starts) {
  const templates = await newestVersions(
    scope,
    plan.steps.map(({ templateId }) => templateId),
  );
  const outcome = { createdCount: 0, pastStepCount: 0 };

  function stepsOf({ patientId, startDate }) {
    const schedule = planSchedule(plan.steps, startDate, scope.today());
    const ahead = schedule.filter(({ isPast }) => !isPast);
    outcome.createdCount += ahead.length;
    outcome.pastStepCount += schedule.length - ahead.length;
    const scheduleId = randomUUID();
    const seriesIdOf = memoize(() => randomUUID());
    return ahead.map(({ templateId, dueDate, opensOn }, ordinal) => ({
      patientId,
      templateId,
      templateVersion: templates.find(({ id }) => id === templateId).version,
      planId: plan.id,
      scheduleId,
      seriesId: seriesIdOf(templateId),
      ordinal,
      dueDate,
      opensOn,
    }));
  }

  await inSlices(
    starts,
    async slice => {
      const patientIds = patientIdsOf(slice);
      await scope.assignments.createMany(slice.flatMap(stepsOf));
      await scope.awaitedDates.destroy({ patientId: patientIds, planId: plan.id });
      await announceOpenForms(scope, patientIds);
      await refreshWorklist(scope, patientIds, ['dueSoon', 'unscheduled', 'needsDate']);
    },
    PLANS_PER_SLICE,
  );
  return outcome;
}

/** Lists patients as needing their start date for a plan. */
export const awaitStartDates = (scope, patientIds, { planId, ruleId = null }) =>
  inSlices(patientIds, async ids => {
    await scope.execute(
      `INSERT INTO awaited_dates (id, studioId, patientId, planId, ruleId, createdAt)
      SELECT ${newIdColumn()}, :studioId, id, :planId, :ruleId, :now FROM patients
      WHERE id IN (:ids) AND NOT EXISTS (SELECT 1 FROM awaited_dates awaited
        WHERE awaited.patientId = patients.id AND awaited.planId = :planId)`,
      { ids, planId, ruleId, now: scope.now() },
    );
    await refreshWorklist(scope, ids, ['needsDate']);
  });
