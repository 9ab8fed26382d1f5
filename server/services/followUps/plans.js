// Plans: forms at offsets from a date that differs per patient. An edit leaves running plans alone.
import uniq from 'lodash/uniq.js';
import { Refusal } from '../../../rules/errors/index.js';
import { addToBacklog, clearBacklog } from './backlog.js';
import { patientIdsOf } from './bulk.js';
import { newestVersions } from './templates.js';
import { refreshWorklist } from './worklistRows.js';

const templateIdsOf = steps => uniq(steps.map(({ templateId }) => templateId));

async function withStepTitles(scope, plans) {
  const templates = await newestVersions(scope, templateIdsOf(plans.flatMap(plan => plan.steps)));
  const titled = step => ({
    ...step,
    title: templates.find(({ id }) => id === step.templateId).title,
  });
  return plans.map(plan => ({ ...plan, steps: plan.steps.map(titled) }));
}

export async function listPlans(scope, page) {
  const { items, nextCursor } = await scope.plans.page(
    { match: { retiredAt: null }, orderBy: ['createdAt', 'id'], descending: true },
    page,
  );
  return { items: await withStepTitles(scope, items), nextCursor };
}

export async function getPlan(scope, id) {
  const plan = await scope.plans.findOne({ id, retiredAt: null });
  if (!plan) throw new Refusal('not_found');
  return (await withStepTitles(scope, [plan]))[0];
}

export const createPlan = (scope, input) =>
  scope.write(async () => {
    await scope.templates.requireAll(templateIdsOf(input.steps), 'steps');
    const { id } = await scope.plans.create(input);
    scope.changed(['templates']);
    return getPlan(scope, id);
  });

const patientsAwaiting = async (scope, planId) =>
  patientIdsOf(await scope.awaitedDates.findAll({ planId }, { columns: 'patientId' }));

export const updatePlan = (scope, id, changes) =>
  scope.write(async () => {
    await scope.templates.requireAll(templateIdsOf(changes.steps ?? []), 'steps');
    const plan = await getPlan(scope, id);
    const { title } = await scope.plans.save(plan, changes);
    if (title !== plan.title) {
      await refreshWorklist(scope, await patientsAwaiting(scope, id), ['needsDate']);
    }
    scope.changed(['templates']);
    return getPlan(scope, id);
  });

/** Nobody new starts it: neither by a rule nor from the list of those who need a date. */
export async function closePlanToNewcomers(scope, planId) {
  await scope.enrolmentRules.destroy({ planId });
  await addToBacklog(scope, 'dismissStartDates', await patientsAwaiting(scope, planId), { planId });
  scope.changed(['templates']);
}

export const retirePlan = (scope, id) =>
  scope.write(async () => {
    await clearBacklog(scope);
    await scope.plans.save(await getPlan(scope, id), { retiredAt: scope.now() });
    await closePlanToNewcomers(scope, id);
  });
