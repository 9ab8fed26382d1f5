// A studio's alarm wording, and the concern that a message with some raises.
import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import map from 'lodash/map.js';
import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';
import { findAlarms } from '../../../rules/alarms/findAlarms.js';
import { ALARM_KINDS } from '../../../rules/alarms/kinds.js';
import { splitPhrases } from '../../../rules/alarms/phrases.js';
import { Refusal } from '../../../rules/errors/index.js';
import { excerptAround } from '../../../rules/excerpt.js';
import { MAX_ALARM_PHRASES } from '../../../rules/schemas/inboxSettings.js';
import { matchKey } from '../../../rules/text.js';
import { inSlices } from '../common/slices.js';
import { raiseConcern } from '../concerns/raising.js';
import { changeSettings } from './settings.js';

export const alarmsIn = (text, { alarmKindsOff, alarmPhrases }) =>
  findAlarms(text, { kindsOff: alarmKindsOff, phrases: alarmPhrases });

export const wordsOf = alarms => uniq(map(alarms, 'words'));

/** Resolves with whether the team was alerted. */
export function raiseForMessage(scope, { id, threadId, patientId, seq, text }, alarms) {
  const detail = {
    threadId,
    seq,
    text: excerptAround(text, alarms[0].words).join(''),
    alarms: wordsOf(alarms),
    kinds: uniq(map(alarms, 'kind')),
  };
  return raiseConcern(
    scope,
    { patientId, level: 'urgent', source: 'message', sourceId: id, detail },
    { topics: 'consultations', ids: { consultationId: threadId } },
  );
}

/** Looks for wording that was just added in the unanswered messages that have raised nothing. */
async function applyToWaiting(scope, wording) {
  const waiting = await scope.consultations.distinct('id', { state: 'open' });
  await inSlices(waiting, async threadId => {
    const messages = await scope.consultations.findAll(
      { id: threadId },
      {
        columns: 'messages.id, threadId, messages.patientId, seq, text',
        join: `JOIN messages ON threadId = consultations.id AND seq > closedSeq
          AND senderKind = 'patient' AND sentAt >= waitingSince`,
        where: ['NOT EXISTS (SELECT 1 FROM concerns WHERE sourceId = messages.id)'],
      },
    );
    for (const message of messages) {
      const alarms = alarmsIn(message.text, wording);
      if (alarms.length > 0) await raiseForMessage(scope, message, alarms);
    }
  });
}

export async function addAlarmPhrases(scope, { phrase }) {
  const added = splitPhrases(phrase);
  const settings = await changeSettings(scope, ({ alarmPhrases }) => {
    const others = differenceBy(alarmPhrases, added, matchKey);
    if (others.length + added.length > MAX_ALARM_PHRASES) {
      throw new Refusal('too_many_alarm_phrases', { max: MAX_ALARM_PHRASES });
    }
    return { alarmPhrases: [...others, ...added] };
  });
  await applyToWaiting(scope, { alarmKindsOff: ALARM_KINDS, alarmPhrases: added });
  return settings;
}

export const removeAlarmPhrase = (scope, { phrase }) =>
  changeSettings(scope, ({ alarmPhrases }) => ({
    alarmPhrases: differenceBy(alarmPhrases, [phrase], matchKey),
  }));

export async function switchAlarmKind(scope, { kind, isOn }) {
  const settings = await changeSettings(scope, ({ alarmKindsOff }) => ({
    alarmKindsOff: (isOn ? difference : union)(alarmKindsOff, [kind]),
  }));
  if (isOn) {
    await applyToWaiting(scope, {
      alarmKindsOff: difference(ALARM_KINDS, [kind]),
      alarmPhrases: [],
    });
  }
  return settings;
}
