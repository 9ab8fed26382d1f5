// A studio's target time, alarm phrases, working hours and out-of-hours notice.
import { Refusal } from '../../../rules/errors/index.js';
import { DEFAULT_INBOX_SETTINGS, MAX_ALARM_PHRASES } from '../../../rules/schemas/inboxSettings.js';
import { matchKey } from '../../../rules/text.js';

export const withDefaults = stored => ({ ...DEFAULT_INBOX_SETTINGS, ...stored });

export const getInboxSettings = async scope =>
  withDefaults((await scope.inboxSettings.findOne({}))?.settings);

async function changeSettings(scope, changesTo) {
  const before = await getInboxSettings(scope);
  const settings = { ...before, ...changesTo(before) };
  await scope.inboxSettings.destroy({});
  await scope.inboxSettings.create({ settings });
  scope.changed(['inboxSettings']);
  return settings;
}

export const updateInboxSettings = (scope, changes) => changeSettings(scope, () => changes);

const without = (phrases, phrase) => phrases.filter(each => matchKey(each) !== matchKey(phrase));

export const addAlarmPhrase = (scope, { phrase }) =>
  changeSettings(scope, ({ alarmPhrases }) => {
    const others = without(alarmPhrases, phrase);
    if (others.length >= MAX_ALARM_PHRASES) {
      throw new Refusal('too_many_alarm_phrases', { max: MAX_ALARM_PHRASES });
    }
    return { alarmPhrases: [...others, phrase] };
  });

export const removeAlarmPhrase = (scope, { phrase }) =>
  changeSettings(scope, ({ alarmPhrases }) => ({ alarmPhrases: without(alarmPhrases, phrase) }));
