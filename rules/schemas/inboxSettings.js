import { z } from 'zod';
import { isFindable, STARTER_ALARM_PHRASES } from '../alarmPhrases.js';
import { WEEKDAYS } from '../workingHours.js';
import { line, text, wholeNumber, withProblem } from './fields.js';
import { timeOfDay } from './timeOfDay.js';

export const MAX_ALARM_PHRASES = 200;
export const MAX_PERIODS = 14;
export const NOTICE_LIMIT = 500;

export const DEFAULT_INBOX_SETTINGS = {
  targetMinutes: 120,
  alarmPhrases: STARTER_ALARM_PHRASES,
  workingHours: [{ days: [1, 2, 3, 4, 5], from: '08:00', to: '17:00' }],
  sendsNotice: false,
  noticeText: '',
  emergencyLine: '',
};

const period = z
  .object({
    days: z.array(z.literal(WEEKDAYS)).min(1).max(WEEKDAYS.length),
    from: timeOfDay,
    to: timeOfDay,
  })
  .refine(({ from, to }) => !from || from !== to, withProblem('empty_period', ['to']));

const neededForNotice = name => [
  settings => !settings.sendsNotice || settings[name],
  withProblem('required', [name]),
];

/** What the owner sets, all at once. */
export const inboxSettingsSchema = z
  .object({
    targetMinutes: wholeNumber({ min: 1, max: 7 * 24 * 60 }),
    workingHours: z.array(period).max(MAX_PERIODS),
    sendsNotice: z.boolean(),
    noticeText: text(NOTICE_LIMIT),
    emergencyLine: text(200),
  })
  .refine(...neededForNotice('noticeText'))
  .refine(...neededForNotice('emergencyLine'));

export const alarmPhraseSchema = z.object({
  phrase: line(40).refine(phrase => !phrase || isFindable(phrase), withProblem('no_words')),
});
