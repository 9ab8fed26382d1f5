// A studio's target time, alarm wording, urgent limits, working hours and out-of-hours notice.
import { DEFAULT_INBOX_SETTINGS } from '../../../rules/schemas/inboxSettings.js';

const withDefaults = stored => ({ ...DEFAULT_INBOX_SETTINGS, ...stored });

/** A column that `settingsIn` reads, which saves the busiest writes a statement. */
export const SETTINGS_COLUMN =
  '(SELECT settings FROM inbox_settings WHERE studioId = :studioId) AS settings';

export const settingsIn = column => withDefaults(JSON.parse(column));

export const getInboxSettings = async scope =>
  withDefaults((await scope.inboxSettings.findOne({}))?.settings);

export const getUrgentLimits = async scope => (await getInboxSettings(scope)).urgentLimits;

export async function changeSettings(scope, changesTo) {
  const before = await getInboxSettings(scope);
  const settings = { ...before, ...changesTo(before) };
  await scope.inboxSettings.destroy({});
  await scope.inboxSettings.create({ settings });
  scope.changed(['inboxSettings']);
  return settings;
}

export const updateInboxSettings = (scope, changes) => changeSettings(scope, () => changes);

export const updateUrgentLimits = (scope, changes) =>
  changeSettings(scope, ({ urgentLimits }) => ({ urgentLimits: { ...urgentLimits, ...changes } }));
