// What deleting or merging something would do, for its confirmation. Each function gives {items} of
// {effect, count, names}, leaving out the effects that touch nothing. The app has a text for each.
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import without from 'lodash/without.js';
import { OPEN_STATES } from '../../rules/followUps/rescheduling.js';
import { countCodePoints, cutText } from '../../rules/text.js';
import { audienceCondition } from './audiences.js';
import { titledRules } from './followUps/enrolment.js';
import { getPlan } from './followUps/plans.js';
import { getTemplate } from './followUps/templates.js';
import { excludes, picks, scheduledNotices } from './groupAudiences.js';
import { countMembers } from './patients/counts.js';
import { GROUPS } from './patients/groups.js';

const NAMES_SHOWN = 5;
const NAME_LENGTH = 40;

function shorten(text) {
  const line = text.replace(/\s+/g, ' ');
  return countCodePoints(line) > NAME_LENGTH ? `${cutText(line, NAME_LENGTH)}…` : line;
}

const counted = (effect, count) => ({ effect, count, names: [] });

const named = (effect, rows) => ({
  effect,
  count: rows.length,
  names: rows.slice(0, NAMES_SHOWN).map(({ title, text }) => shorten(title ?? text)),
});

const listOf = items => ({ items: items.filter(({ count }) => count > 0) });

/** Those who wait for a plan's start date only because they are in the group. */
async function countAwaitingThrough(scope, group, rules) {
  const patientIds = new Set();
  for (const { id: ruleId, audience } of rules) {
    const rest = audienceCondition({ ...audience, ids: without(audience.ids, group.id) });
    const leaving = await scope.awaitedDates.distinct(
      'patientId',
      { ruleId },
      {
        where: [`patientId NOT IN (SELECT id FROM patients WHERE ${rest.condition})`],
        params: rest.params,
      },
    );
    leaving.forEach(id => patientIds.add(id));
  }
  return patientIds.size;
}

/** What follows when audiences lose a tag or diagnosis, which is {type, id}. */
export async function audiencesLosing(scope, group) {
  const notices = await scheduledNotices(scope);
  const rules = await titledRules(scope);
  const picking = rules.filter(rule => picks(rule, group));
  const left = await scope[GROUPS[group.type].table].distinct('id', {});
  const [narrowed, ended] = partition(picking, ({ audience }) =>
    audience.ids.some(id => id !== group.id && left.includes(id)),
  );
  return listOf([
    named(
      'noticesCancelled',
      notices.filter(notice => picks(notice, group) || excludes(notice, group)),
    ),
    named('rulesEnd', ended),
    named('rulesNarrow', narrowed),
    named(
      'rulesKeepExcluding',
      rules.filter(rule => excludes(rule, group)),
    ),
    counted('awaitingDropped', await countAwaitingThrough(scope, group, picking)),
  ]);
}

export async function dependentsOfGroup(scope, group) {
  await scope[GROUPS[group.type].table].get(group.id);
  const { items } = await audiencesLosing(scope, group);
  return listOf([counted('patientsLoseIt', await countMembers(scope, group)), ...items]);
}

/** An audience that picks just one of the two groups gains the patients of the other. */
export async function effectsOfMerging(scope, group, into) {
  const widens = row => picks(row, group) !== picks(row, into);
  return listOf([
    counted('patientsMove', await countMembers(scope, group)),
    counted('patientsJoined', await countMembers(scope, into)),
    named('noticesWiden', (await scheduledNotices(scope)).filter(widens)),
    named('rulesWiden', (await titledRules(scope)).filter(widens)),
  ]);
}

/** `match` is that of the assignments which "Stop for all" would cancel. */
async function endingOf(scope, match, isOwnRule) {
  const running = await scope.assignments.distinct('patientId', { ...match, state: OPEN_STATES });
  return [
    counted('seriesGoOn', running.length),
    counted('enrolmentEnds', (await titledRules(scope)).filter(isOwnRule).length),
  ];
}

export async function dependentsOfTemplate(scope, templateId) {
  await getTemplate(scope, templateId);
  const plans = await scope.plans.findAll({ retiredAt: null }, { orderBy: ['createdAt', 'id'] });
  return listOf([
    ...(await endingOf(
      scope,
      { templateId, planId: null },
      rule => rule.templateId === templateId,
    )),
    named(
      'plansGoOn',
      plans.filter(({ steps }) => map(steps, 'templateId').includes(templateId)),
    ),
  ]);
}

export async function dependentsOfPlan(scope, planId) {
  await getPlan(scope, planId);
  return listOf([
    ...(await endingOf(scope, { planId }, rule => rule.planId === planId)),
    counted('awaitingDropped', await scope.awaitedDates.count({ planId })),
  ]);
}
