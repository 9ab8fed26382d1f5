// Copies starter forms and the starter plan into a studio, where they are the clinic's to edit.
import { STARTER_PLAN_FORM, starterForm, starterPlan } from '../../../rules/followUps/starters.js';
import { templateSchema } from '../../../rules/schemas/templates.js';
import { createPlan } from './plans.js';
import { createTemplate } from './templates.js';

const keyOf = (name, language) => `${name} ${language}`;

export const copyStarterForm = (scope, { id, name, language }) =>
  createTemplate(scope, {
    ...templateSchema.parse(starterForm(name, language)),
    id,
    starter: keyOf(name, language),
  });

/** Uses the studio's own copy of the plan's form where it has one. */
export async function copyStarterPlan(scope, { id, language }) {
  const name = STARTER_PLAN_FORM;
  const template =
    (await scope.templates.findOne({ starter: keyOf(name, language), retiredAt: null })) ??
    (await copyStarterForm(scope, { name, language }));
  return createPlan(scope, { ...starterPlan(template.id, language), id });
}
