// Forms and plans that follow a tag or diagnosis. Joining enrols a patient once; leaving stops
// nothing that is running, and lets a later return enrol them again.
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { addDays } from '../../../rules/calendar.js';
import { audienceCondition } from '../audiences.js';
import { IS_RUNNING } from './recipients.js';
import { awaitStartDates, startSeries } from './scheduling.js';

const IS_ENROLLED = `EXISTS (SELECT 1 FROM enrolments
  WHERE enrolments.patientId = patients.id AND enrolments.ruleId = :ruleId)`;

const markEnrolled = (scope, ruleId, patientIds) =>
  scope.enrolments.createMany(patientIds.map(patientId => ({ patientId, ruleId })));

/** Those of these patients who have joined or left the rule's audience. */
function findMoved(scope, { id: ruleId, audience, templateId, planId }, patientIds) {
  const { condition, params } = audienceCondition(audience);
  return scope.patients.findAll(
    { id: patientIds },
    {
      columns: `id, ${IS_ENROLLED} AS hasLeft, ${IS_RUNNING} AS isRunning`,
      where: [`COALESCE(patients.status = 'active' AND ${condition}, 0) <> ${IS_ENROLLED}`],
      params: { ...params, ruleId, templateId, planId },
    },
  );
}

async function applyRule(scope, rule, patientIds) {
  const { id: ruleId, planId, endsOn, daysToAnswer } = rule;
  const moved = await findMoved(scope, rule, patientIds);
  const left = {
    ruleId,
    patientId: map(
      moved.filter(({ hasLeft }) => hasLeft),
      'id',
    ),
  };
  if (left.patientId.length > 0) {
    await scope.enrolments.destroy(left);
    await scope.awaitedDates.destroy(left);
  }
  const joined = moved.filter(({ hasLeft }) => !hasLeft);
  await markEnrolled(scope, ruleId, map(joined, 'id'));
  const newIds = map(
    joined.filter(({ isRunning }) => !isRunning),
    'id',
  );
  if (newIds.length === 0) return;
  if (planId) return awaitStartDates(scope, newIds, { planId, ruleId });
  const dueDate = addDays(scope.today(), daysToAnswer);
  await startSeries(scope, newIds, { ...rule, dueDate: endsOn < dueDate ? endsOn : dueDate });
}

const stillRunning = scope => ({
  where: ['endsOn IS NULL OR endsOn >= :today'],
  params: { today: scope.today() },
});

export const runningRules = scope =>
  scope.enrolmentRules.findAll({}, { ...stillRunning(scope), orderBy: ['createdAt', 'id'] });

export async function applyEnrolmentRules(scope, patientIds) {
  for (const rule of await runningRules(scope)) await applyRule(scope, rule, patientIds);
}

/** For a tag that is being deleted: a rule that left its patients out goes on leaving them out. */
export async function keepTagExcluded(scope, tagId) {
  for (const rule of await runningRules(scope)) {
    const { exclude } = rule.audience;
    if (!exclude?.tagIds.includes(tagId)) continue;
    const patientIds = union(
      exclude.patientIds,
      await scope.patientTags.distinct('patientId', { tagId }),
    );
    await scope.enrolmentRules.save(rule, {
      audience: {
        ...rule.audience,
        exclude: { tagIds: without(exclude.tagIds, tagId), patientIds },
      },
    });
    scope.changed(['templates']);
  }
}

/** Adds a rule, in place of any for the same audience. `patientIds` have been dealt with already. */
export async function followAudience(scope, fields, patientIds) {
  const { templateId = null, planId = null, audience } = fields;
  const others = await scope.enrolmentRules.findAll({ templateId, planId });
  await scope.enrolmentRules.destroy({
    id: map(
      others.filter(other => isEqual(other.audience, audience)),
      'id',
    ),
  });
  const rule = await scope.enrolmentRules.create(fields);
  await markEnrolled(scope, rule.id, patientIds);
  scope.changed(['templates']);
  return rule;
}

const withTitles = scope => ({
  ...stillRunning(scope),
  columns: 'enrolment_rules.*, COALESCE(plans.title, template_versions.title) AS title',
  join: `LEFT JOIN plans ON plans.id = enrolment_rules.planId
    LEFT JOIN templates ON templates.id = enrolment_rules.templateId
    LEFT JOIN template_versions ON template_versions.templateId = templates.id
      AND template_versions.version = templates.version`,
  orderBy: ['enrolment_rules.createdAt', 'enrolment_rules.id'],
  descending: true,
});

export const listRules = (scope, page) => scope.enrolmentRules.page(withTitles(scope), page);

export const titledRules = scope => scope.enrolmentRules.select(withTitles(scope));

/** Those who were enrolled go on. */
export async function deleteRule(scope, id) {
  await scope.enrolmentRules.get(id);
  await scope.enrolmentRules.destroy({ id });
  scope.changed(['templates']);
}
