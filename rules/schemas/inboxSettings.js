import { z } from 'zod';
import { ALARM_KINDS } from '../alarms/kinds.js';
import { isFindable, splitPhrases } from '../alarms/phrases.js';
import { countCodePoints } from '../text.js';
import { DEFAULT_URGENT_LIMITS } from '../vitals.js';
import { WEEKDAYS } from '../workingHours.js';
import { line, requiredText, text, wholeNumber, withProblem } from './fields.js';
import { timeOfDay } from './timeOfDay.js';

export const MAX_ALARM_PHRASES = 200;
const ALARM_PHRASE_LIMIT = 40;
export const MAX_PERIODS = 14;
export const NOTICE_LIMIT = 500;

export const DEFAULT_INBOX_SETTINGS = {
  targetMinutes: 120,
  alarmPhrases: [],
  alarmKindsOff: [],
  urgentLimits: DEFAULT_URGENT_LIMITS,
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

function checkPhrases(typed, context) {
  const phrases = splitPhrases(typed);
  if (phrases.length === 0 || !phrases.every(isFindable)) context.addIssue(withProblem('no_words'));
  else if (phrases.some(phrase => countCodePoints(phrase) > ALARM_PHRASE_LIMIT)) {
    context.addIssue(withProblem('too_long', [], { max: ALARM_PHRASE_LIMIT }));
  }
}

/** `phrase` may hold several, which `splitPhrases` separates. */
export const alarmPhraseSchema = z.object({
  phrase: requiredText(2000).superRefine((typed, context) => typed && checkPhrases(typed, context)),
});

export const phraseRemovalSchema = z.object({ phrase: line(ALARM_PHRASE_LIMIT) });

export const alarmKindSchema = z.object({ kind: z.enum(ALARM_KINDS), isOn: z.boolean() });

// The ranges keep each low limit under its high one, and catch a slipped digit.
export const urgentLimitsSchema = z.object({
  systolicHigh: wholeNumber({ min: 130, max: 260 }),
  systolicLow: wholeNumber({ min: 60, max: 120 }),
  diastolicHigh: wholeNumber({ min: 80, max: 160 }),
  pulseHigh: wholeNumber({ min: 90, max: 220 }),
  pulseLow: wholeNumber({ min: 30, max: 70 }),
  spo2Low: wholeNumber({ min: 70, max: 98 }),
});

export const urgentLimitsPatchSchema = urgentLimitsSchema.partial();
