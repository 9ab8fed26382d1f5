// Plans: forms at offsets from a date that differs per patient. An edit leaves running plans alone.
import uniq from 'lodash/uniq.js';
import { Refusal } from '../../../rules/errors/index.js';
import { addToBacklog } from './backlog.js';
import { newestVersions } from './templates.js';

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

export async function createPlan(scope, input) {
  await scope.templates.requireAll(templateIdsOf(input.steps), 'steps');
  const { id } = await scope.plans.create(input);
  scope.changed(['templates']);
  return getPlan(scope, id);
}

export async function updatePlan(scope, id, changes) {
  await scope.templates.requireAll(templateIdsOf(changes.steps ?? []), 'steps');
  await scope.plans.save(await getPlan(scope, id), changes);
  // The worklist shows its title.
  scope.changed(['templates', 'assignments']);
  return getPlan(scope, id);
}

/** Nobody new starts it: neither by a rule nor from the list of those who need a date. */
export async function closePlanToNewcomers(scope, planId) {
  await scope.enrolmentRules.destroy({ planId });
  const awaiting = await scope.awaitedDates.distinct('patientId', { planId });
  await addToBacklog(scope, 'dismissStartDates', awaiting, { planId });
  scope.changed(['templates']);
}

export async function retirePlan(scope, id) {
  await scope.plans.save(await getPlan(scope, id), { retiredAt: scope.now() });
  await closePlanToNewcomers(scope, id);
}
