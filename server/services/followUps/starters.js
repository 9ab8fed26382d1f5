// Copies starter forms and the starter plan into a studio, where they are the clinic's to edit.
import isEqual from 'lodash/isEqual.js';
import { Refusal } from '../../../rules/errors/index.js';
import { STARTER_PLAN_FORM, starterPlan } from '../../../rules/followUps/starters.js';
import { createPlan } from './plans.js';
import { createTemplate, currentStarter, getTemplate, updateTemplate } from './templates.js';

const keyOf = (name, language) => `${name} ${language}`;

export const copyStarterForm = (scope, { id, name, language }) =>
  createTemplate(scope, {
    ...currentStarter(keyOf(name, language)),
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

/** A repeat changes nothing. */
export async function applyStarterUpdate(scope, id) {
  const template = await getTemplate(scope, id);
  const form = template.starter && currentStarter(template.starter);
  if (template.hasStarterUpdate) return updateTemplate(scope, id, form);
  if (!form || !isEqual(form.questions, template.questions)) throw new Refusal('starter_edited');
  return template;
}
