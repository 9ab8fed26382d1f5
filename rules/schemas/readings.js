import { z } from 'zod';
import { VITAL_LIMITS, VITALS, VITALS_OF } from '../vitals.js';
import {
  clientId,
  date,
  decimal,
  instant,
  optional,
  pageQuery,
  queryFlag,
  wholeNumber,
  withProblem,
} from './fields.js';
import { timeOfDay } from './timeOfDay.js';

export const CHART_DAYS = [7, 30, 90];

const kind = z.enum(Object.keys(VITALS_OF));

const vital = name => wholeNumber(VITAL_LIMITS[name]);

// It was measured at `measuredAt`, at a `date` and `time` on the studio's clock, or else now.
const shared = {
  id: clientId,
  pulse: optional(vital('pulse')),
  measuredAt: instant.optional(),
  date: date.optional(),
  time: timeOfDay.optional(),
};

export const readingSchema = z
  .discriminatedUnion('kind', [
    z
      .object({
        ...shared,
        kind: z.literal('bp'),
        systolic: vital('systolic'),
        diastolic: vital('diastolic'),
      })
      .refine(
        ({ systolic, diastolic }) => diastolic < systolic,
        withProblem('diastolic_not_lower', ['diastolic']),
      ),
    z.object({ ...shared, kind: z.literal('spo2'), spo2: vital('spo2') }),
  ])
  .refine(reading => reading.date || !reading.time, withProblem('required', ['date']))
  .refine(reading => reading.time || !reading.date, withProblem('required', ['time']));

const asGiven = decimal(z.number().min(0)).optional().catch(undefined);

/** Whatever can be made out of an upload that was refused. */
export const refusedReadingSchema = z.object({
  id: clientId.catch(undefined),
  ...Object.fromEntries(VITALS.map(name => [name, asGiven])),
});

export const readingQuery = pageQuery.extend({ kind: optional(kind), withReplaced: queryFlag });

export const trendQuery = z.object({ kind, days: wholeNumber({ min: 1, max: 366 }) });
