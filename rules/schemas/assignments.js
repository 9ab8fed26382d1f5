import { z } from 'zod';
import { audienceSchema } from './audiences.js';
import {
  clientId,
  date,
  id,
  ids,
  optional,
  pageQuery,
  queryFlag,
  requiredText,
  searchText,
  text,
  wholeNumber,
  withProblem,
} from './fields.js';

export const ASSIGNMENT_STATES = ['pending', 'submitted', 'overdue', 'cancelled'];
export const WORKLISTS = ['review', 'overdue', 'dueSoon', 'unscheduled', 'needsDate'];
export const RECIPIENT_GROUPS = ['inApp', 'byPhone', 'running', 'archived'];
export const SELECTION_LIMIT = 1000;
export const REMARK_LIMIT = 500;

// Patients who already have the form or plan are skipped, unless all or these of them are chosen.
const recipients = {
  audience: audienceSchema,
  includeRunning: z.boolean().default(false),
  includeIds: ids(SELECTION_LIMIT).default([]),
};

/** What sending a form and starting a plan share. `follows` also enrols patients who join later. */
export const sendingSchema = z
  .object({ id: clientId, ...recipients, follows: z.boolean().default(false) })
  .refine(
    ({ follows, audience }) => !follows || audience.type !== 'list',
    withProblem('follows_needs_group', ['follows']),
  );

export const sendFollowUpSchema = sendingSchema
  .safeExtend({
    templateId: id,
    dueDate: date,
    recurrenceDays: optional(wholeNumber({ min: 1, max: 730 })),
    endsOn: optional(date),
  })
  .refine(
    ({ endsOn, recurrenceDays }) => !endsOn || recurrenceDays,
    withProblem('end_needs_recurrence', ['endsOn']),
  )
  .refine(({ endsOn, dueDate }) => !(endsOn < dueDate), withProblem('end_before_due', ['endsOn']));

export const sendingPreviewSchema = z.object({
  ...recipients,
  templateId: optional(id),
  planId: optional(id),
});

export const recipientsPageSchema = sendingPreviewSchema.extend({
  ...pageQuery.shape,
  group: z.enum(RECIPIENT_GROUPS),
  q: searchText,
});

export const submissionSchema = z.object({ answers: z.record(z.string().max(40), z.unknown()) });

// `revision` is that of the answers which the member was looking at.
const decision = z.object({ id: clientId, revision: z.int().min(0).optional() });

export const reviewSchema = decision.extend({ note: optional(text(REMARK_LIMIT)) });

export const reasonSchema = decision.extend({ reason: requiredText(REMARK_LIMIT) });

export const correctionSchema = reasonSchema.extend(submissionSchema.shape);

export const voidingSchema = reasonSchema.extend({ asksAgain: z.boolean().default(false) });

export const callSchema = z.object({ id: clientId });

export const selectionSchema = z.object({
  id: clientId,
  ids: ids(SELECTION_LIMIT).refine(list => list.length > 0, withProblem('nobody_picked')),
});

export const rescheduleSchema = selectionSchema.extend({ dueDate: date });

export const assignmentQuery = pageQuery.extend({
  patientId: optional(id),
  state: optional(z.enum(ASSIGNMENT_STATES)),
  past: queryFlag,
});

export const worklistQuery = pageQuery.extend({ list: z.enum(WORKLISTS).default('review') });
