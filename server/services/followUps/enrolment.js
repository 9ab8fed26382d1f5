// Forms and plans that follow a tag or diagnosis. Joining enrols a patient once; leaving stops
// nothing that is running, and lets a later return enrol them again.
import isEqual from 'lodash/isEqual.js';
import { addDays } from '../../../rules/calendar.js';
import { audienceCondition } from '../audiences.js';
import { inSlices } from '../slices.js';
import { clearBacklog } from './backlog.js';
import { idsOf } from './bulk.js';
import { IS_RUNNING } from './recipients.js';
import { awaitStartDates, startSeries } from './scheduling.js';
import { refreshWorklist } from './worklistRows.js';

const IS_ENROLLED = `EXISTS (SELECT 1 FROM enrolments
  WHERE enrolments.patientId = patients.id AND enrolments.ruleId = :ruleId)`;

const markEnrolled = (scope, ruleId, patientIds) =>
  inSlices(patientIds, ids =>
    scope.execute(
      `INSERT INTO enrolments (patientId, ruleId, studioId)
      SELECT id, :ruleId, :studioId FROM patients WHERE id IN (:ids)`,
      { ruleId, ids },
    ),
  );

/** Those of the matched patients who have joined or left the rule's audience. */
function findMoved(scope, { id: ruleId, audience, templateId, planId }, match) {
  const { condition, params } = audienceCondition(audience);
  return scope.patients.findAll(match, {
    columns: `id, ${IS_ENROLLED} AS hasLeft, ${IS_RUNNING} AS isRunning`,
    where: [`COALESCE(patients.status = 'active' AND ${condition}, 0) <> ${IS_ENROLLED}`],
    params: { ...params, ruleId, templateId, planId },
  });
}

async function applyRule(scope, rule, patientIds) {
  const { id: ruleId, planId, endsOn, daysToAnswer } = rule;
  const moved = await findMoved(scope, rule, { id: patientIds });
  const left = { ruleId, patientId: idsOf(moved.filter(({ hasLeft }) => hasLeft)) };
  if (left.patientId.length > 0) {
    await scope.enrolments.destroy(left);
    await scope.awaitedDates.destroy(left);
  }
  const joined = moved.filter(({ hasLeft }) => !hasLeft);
  await markEnrolled(scope, ruleId, idsOf(joined));
  const newIds = idsOf(joined.filter(({ isRunning }) => !isRunning));
  if (newIds.length === 0) return;
  if (planId) return awaitStartDates(scope, newIds, { planId, ruleId });
  const dueDate = addDays(scope.today(), daysToAnswer);
  await startSeries(scope, newIds, { ...rule, dueDate: endsOn < dueDate ? endsOn : dueDate });
}

const stillRunning = scope => ({
  where: ['endsOn IS NULL OR endsOn >= :today'],
  params: { today: scope.today() },
});

const runningRules = scope =>
  scope.enrolmentRules.findAll({}, { ...stillRunning(scope), orderBy: ['createdAt', 'id'] });

/** Call for any patients who were just created, imported, restored or given other tags or diagnoses. */
export const enrolPatients = (scope, patientIds) =>
  scope.write(async () => {
    const rules = await runningRules(scope);
    await inSlices(patientIds, async ids => {
      for (const rule of rules) await applyRule(scope, rule, ids);
      await refreshWorklist(scope, ids, ['unscheduled', 'needsDate']);
    });
  });

/** The safety net for changes that did not come through `enrolPatients`, such as a deleted tag. */
export async function enrolMissedPatients(scope) {
  await clearBacklog(scope);
  for (const rule of await runningRules(scope)) {
    await inSlices(idsOf(await findMoved(scope, rule, {})), ids => enrolPatients(scope, ids));
  }
}

/** Adds a rule, in place of any for the same audience. `patientIds` have been dealt with already. */
export async function followAudience(scope, fields, patientIds) {
  const { templateId = null, planId = null, audience } = fields;
  const others = await scope.enrolmentRules.findAll({ templateId, planId });
  await scope.enrolmentRules.destroy({
    id: idsOf(others.filter(other => isEqual(other.audience, audience))),
  });
  const rule = await scope.enrolmentRules.create(fields);
  await markEnrolled(scope, rule.id, patientIds);
  scope.changed(['templates']);
  return rule;
}

export const listRules = (scope, page) =>
  scope.enrolmentRules.page(
    {
      ...stillRunning(scope),
      columns: 'enrolment_rules.*, COALESCE(plans.title, template_versions.title) AS title',
      join: `LEFT JOIN plans ON plans.id = enrolment_rules.planId
        LEFT JOIN templates ON templates.id = enrolment_rules.templateId
        LEFT JOIN template_versions ON template_versions.templateId = templates.id
          AND template_versions.version = templates.version`,
      orderBy: ['enrolment_rules.createdAt', 'enrolment_rules.id'],
      descending: true,
    },
    page,
  );

/** Those who were enrolled go on. */
export const deleteRule = (scope, id) =>
  scope.write(async () => {
    await scope.enrolmentRules.get(id);
    await scope.enrolmentRules.destroy({ id });
    scope.changed(['templates']);
  });
