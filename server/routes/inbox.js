import { inboxQuery } from '../../rules/schemas/consultations.js';
import {
  alarmKindSchema,
  alarmPhraseSchema,
  inboxSettingsSchema,
  phraseRemovalSchema,
  urgentLimitsPatchSchema,
} from '../../rules/schemas/inboxSettings.js';
import {
  addAlarmPhrases,
  removeAlarmPhrase,
  switchAlarmKind,
} from '../services/consultations/alarms.js';
import { countConsultations, listConsultations } from '../services/consultations/inbox.js';
import { getReplyTimes } from '../services/consultations/replyTimes.js';
import {
  getInboxSettings,
  getUrgentLimits,
  updateInboxSettings,
  updateUrgentLimits,
} from '../services/consultations/settings.js';
import { NO_ENTRY, opens, PATIENT_IN_QUERY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/consultations', {
    summary: 'The inbox: urgent, then longest waiting, then the newest; q finds patients and text',
    query: inboxQuery,
    audit: opens(PATIENT_IN_QUERY),
    handle: (scope, { query }) => listConsultations(scope, query),
  }),
  get('/consultations/counts', {
    summary: 'Threads per state and filter, counted up to 1,000',
    audit: NO_ENTRY,
    handle: countConsultations,
  }),
  get('/consultations/reply-times', {
    summary: 'The median time to a first reply over 7 and 30 days',
    audit: NO_ENTRY,
    handle: getReplyTimes,
  }),
  get('/inbox-settings', {
    summary: 'Target time, alarm wording, urgent limits, working hours and the out-of-hours notice',
    audit: NO_ENTRY,
    handle: getInboxSettings,
  }),
  post('/inbox-settings', {
    summary: 'Set the target time, working hours and out-of-hours notice',
    access: 'owner',
    body: inboxSettingsSchema,
    edits: getInboxSettings,
    audit: NO_ENTRY,
    handle: (scope, { body }) => updateInboxSettings(scope, body),
  }),
  post('/inbox-settings/alarm-phrases', {
    summary: 'Add one or several alarm phrases, and apply them to the messages that are waiting',
    body: alarmPhraseSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => addAlarmPhrases(scope, body),
  }),
  remove('/inbox-settings/alarm-phrases', {
    summary: 'Remove an alarm phrase',
    body: phraseRemovalSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => removeAlarmPhrase(scope, body),
  }),
  patch('/inbox-settings/alarm-kinds', {
    summary: 'Turn a kind of built-in alarm wording on or off',
    access: 'owner',
    body: alarmKindSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => switchAlarmKind(scope, body),
  }),
  patch('/inbox-settings/urgent-limits', {
    summary: 'Change the blood pressure, pulse and oxygen values that are urgent',
    access: 'owner',
    body: urgentLimitsPatchSchema,
    edits: getUrgentLimits,
    audit: NO_ENTRY,
    handle: (scope, { body }) => updateUrgentLimits(scope, body),
  }),
];
