import { inboxQuery } from '../../rules/schemas/consultations.js';
import { alarmPhraseSchema, inboxSettingsSchema } from '../../rules/schemas/inboxSettings.js';
import { countConsultations, listConsultations } from '../services/consultations/inbox.js';
import { getReplyTimes } from '../services/consultations/replyTimes.js';
import {
  addAlarmPhrase,
  getInboxSettings,
  removeAlarmPhrase,
  updateInboxSettings,
} from '../services/consultations/settings.js';
import { NO_ENTRY, opens, PATIENT_IN_QUERY } from './core/audit.js';
import { get, post, remove } from './core/route.js';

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
    summary: 'Target time, alarm phrases, working hours and the out-of-hours notice',
    audit: NO_ENTRY,
    handle: getInboxSettings,
  }),
  post('/inbox-settings', {
    summary: 'Set the target time, working hours and out-of-hours notice',
    access: 'owner',
    body: inboxSettingsSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => updateInboxSettings(scope, body),
  }),
  post('/inbox-settings/alarm-phrases', {
    summary: 'Add an alarm phrase',
    body: alarmPhraseSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => addAlarmPhrase(scope, body),
  }),
  remove('/inbox-settings/alarm-phrases', {
    summary: 'Remove an alarm phrase',
    body: alarmPhraseSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => removeAlarmPhrase(scope, body),
  }),
];
