import { z } from 'zod';
import { audienceSchema } from './audiences.js';
import { clientId, date, id, optional, pageQuery, wholeNumber } from './fields.js';

export const ASSIGNMENT_STATES = ['pending', 'submitted', 'overdue', 'cancelled'];

export const sendFollowUpSchema = z.object({
  id: clientId,
  templateId: id,
  audience: audienceSchema,
  dueDate: date,
  recurrenceDays: optional(wholeNumber({ min: 1, max: 730 })),
});

export const submissionSchema = z.object({ answers: z.record(z.string().max(40), z.unknown()) });

export const assignmentQuery = pageQuery.extend({
  patientId: optional(id),
  state: optional(z.enum(ASSIGNMENT_STATES)),
});
