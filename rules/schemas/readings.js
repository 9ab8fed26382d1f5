import { z } from 'zod';
import { VITAL_LIMITS } from '../vitals.js';
import { clientId, instant, optional, pageQuery, wholeNumber, withProblem } from './fields.js';

const vital = name => wholeNumber(VITAL_LIMITS[name]);

const shared = { id: clientId, pulse: optional(vital('pulse')), measuredAt: instant.optional() };

export const readingSchema = z.discriminatedUnion('kind', [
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
]);

export const readingQuery = pageQuery.extend({ kind: optional(z.enum(['bp', 'spo2'])) });
