import { z } from 'zod';
import { OFFSET_UNITS } from '../followUps/dueDates.js';
import { SELECTION_LIMIT, sendingSchema } from './assignments.js';
import { clientId, date, id, line, wholeNumber, withProblem } from './fields.js';

export const STEP_LIMIT = 36;

const noneTwice = (keyOf, problem, field) => (list, context) => {
  const seen = new Set();
  list.forEach((item, index) => {
    if (seen.has(keyOf(item))) context.addIssue(withProblem(problem, [index, field]));
    seen.add(keyOf(item));
  });
};

const stepSchema = z.object({
  templateId: id,
  offset: wholeNumber({ min: 0, max: 730 }),
  unit: z.enum(OFFSET_UNITS),
});

const planFields = z.object({
  title: line(100),
  // What the start date is, such as "Ablation date".
  startLabel: line(40),
  steps: z
    .array(stepSchema)
    .min(1)
    .max(STEP_LIMIT)
    .superRefine(noneTwice(JSON.stringify, 'repeated_step', 'offset')),
});

export const planSchema = planFields.extend({ id: clientId });

export const planPatchSchema = planFields.partial();

/** A recipient who is given no start date is listed as needing one. */
export const startPlanSchema = sendingSchema.safeExtend({
  planId: id,
  startDates: z
    .array(z.object({ patientId: id, startDate: date }))
    .max(SELECTION_LIMIT)
    .superRefine(noneTwice(({ patientId }) => patientId, 'repeated_patient', 'patientId'))
    .default([]),
});

export const startDateSchema = z.object({ id: clientId, startDate: date });
