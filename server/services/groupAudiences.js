// The audiences still to be used that name a tag or diagnosis: scheduled notices and enrolment rules.
// A `group` is {type, id}.
import uniq from 'lodash/uniq.js';
import { groupNamesOf } from './broadcasts/groupNames.js';
import { runningRules } from './followUps/enrolment.js';

export const picks = ({ audience }, { type, id }) =>
  audience.type === type && audience.ids.includes(id);

export const excludes = ({ audience }, { id }) => Boolean(audience.exclude?.tagIds.includes(id));

export const scheduledNotices = scope =>
  scope.broadcasts.findAll(
    { state: 'scheduled' },
    { columns: 'id, audience, text', orderBy: ['listedAt', 'id'] },
  );

/** Puts `newId` in the group's place wherever it is picked. */
export async function replaceInAudiences(scope, group, newId) {
  const picking = rows => rows.filter(row => picks(row, group));
  const replacedIn = ({ audience }) => ({
    ...audience,
    ids: uniq(audience.ids.map(id => (id === group.id ? newId : id))),
  });
  for (const notice of picking(await scheduledNotices(scope))) {
    await scope.broadcasts.save(notice, { audience: replacedIn(notice) });
  }
  for (const rule of picking(await runningRules(scope))) {
    await scope.enrolmentRules.save(rule, { audience: replacedIn(rule) });
  }
  scope.changed(['broadcasts', 'templates']);
}

/** Has the scheduled notices that pick the group show its name as it is now. */
export async function refreshGroupNames(scope, group) {
  for (const notice of (await scheduledNotices(scope)).filter(row => picks(row, group))) {
    await scope.broadcasts.save(notice, { groupNames: await groupNamesOf(scope, notice.audience) });
    scope.changed(['broadcasts']);
  }
}
