// Gives patients their first assignments, whether staff sent them or a rule enrolled them.
// Each function is for active patients of this studio.
import difference from 'lodash/difference.js';
import memoize from 'lodash/memoize.js';
import { planSchedule } from '../../../rules/followUps/dueDates.js';
import { idCounter } from '../common/ids.js';
import { inSlices } from '../common/slices.js';
import { patientIdsOf } from '../common/perPatient.js';
import { announceOpenForms } from './reminders.js';
import { newestVersions } from './templates.js';

const PLANS_PER_SLICE = 50;

export async function startSeries(scope, patientIds, series) {
  const { templateId, dueDate, recurrenceDays, endsOn } = series;
  const templateVersion = series.templateVersion ?? (await scope.templates.get(templateId)).version;
  const form = {
    templateId,
    templateVersion,
    dueDate,
    recurrenceDays,
    endsOn,
    opensOn: scope.today(),
  };
  const nextId = idCounter();
  const created = await scope.assignments.createMany(
    patientIds.map(patientId => {
      const id = nextId();
      return { ...form, id, patientId, seriesId: id, scheduleId: id };
    }),
  );
  await announceOpenForms(scope, created);
}

/** `starts` lists {patientId, startDate}. Resolves with how many steps were sent and left out. */
export async function startPlanSteps(scope, plan, starts) {
  const templates = await newestVersions(
    scope,
    plan.steps.map(({ templateId }) => templateId),
  );
  const nextId = idCounter();
  const outcome = { createdCount: 0, pastStepCount: 0 };

  function stepsOf({ patientId, startDate }) {
    const schedule = planSchedule(plan.steps, startDate, scope.today());
    const ahead = schedule.filter(({ isPast }) => !isPast);
    outcome.createdCount += ahead.length;
    outcome.pastStepCount += schedule.length - ahead.length;
    const scheduleId = nextId();
    const seriesIdOf = memoize(nextId);
    return ahead.map(({ templateId, dueDate, opensOn }, ordinal) => ({
      id: nextId(),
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
      const created = await scope.assignments.createMany(slice.flatMap(stepsOf));
      await scope.awaitedDates.destroy({ patientId: patientIds, planId: plan.id });
      await announceOpenForms(scope, created);
    },
    PLANS_PER_SLICE,
  );
  return outcome;
}

/** Lists patients as needing their start date for a plan. */
export async function awaitStartDates(scope, patientIds, { planId, ruleId = null }) {
  const listed = await scope.awaitedDates.distinct('patientId', { patientId: patientIds, planId });
  const nextId = idCounter();
  await scope.awaitedDates.createMany(
    difference(patientIds, listed).map(patientId => ({ id: nextId(), patientId, planId, ruleId })),
  );
}

export async function dismissStartDates(scope, patientIds, { planId }) {
  await scope.awaitedDates.destroy({ patientId: patientIds, planId });
}
