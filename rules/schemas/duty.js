import { z } from 'zod';
import { endOf, startOf } from '../duty.js';
import { WEEKDAYS } from '../workingHours.js';
import { clientId, date, id, optional, wholeNumber, withProblem } from './fields.js';
import { timeOfDay } from './timeOfDay.js';

/** Of weekly periods, and of one-off changes that have not ended. */
export const MAX_SHIFTS = 100;

// `replaces` is the one that this is an edit of.
const shift = z.object({
  id: clientId,
  replaces: optional(id),
  userId: id,
  from: timeOfDay,
  to: timeOfDay,
});

export const dutyPeriodSchema = shift.extend({
  days: z
    .array(z.literal(WEEKDAYS))
    .min(1)
    .max(WEEKDAYS.length)
    .transform(days => WEEKDAYS.filter(day => days.includes(day))),
});

export const dutyChangeSchema = shift
  .extend({ fromDate: date, toDate: date })
  .refine(change => startOf(change) < endOf(change), withProblem('ends_before_start', ['toDate']));

export const escalationDelaySchema = z.object({
  escalationMinutes: wholeNumber({ min: 1, max: 240 }),
});

export const escalationPatchSchema = escalationDelaySchema
  .extend({ isEscalationOn: z.boolean() })
  .partial();

export const awaySchema = z.object({ until: date, coverId: id });
