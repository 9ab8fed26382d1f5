import { z } from 'zod';
import { mistypedField } from '../broadcasts/fields.js';
import { RECEIPT_STATUSES, RECIPIENT_LISTS } from '../broadcasts/receipts.js';
import { audienceSchema } from './audiences.js';
import {
  clientId,
  date,
  id,
  imageUrl,
  line,
  optional,
  pageQuery,
  requiredText,
  searchText,
  withProblem,
} from './fields.js';
import { timeOfDay } from './timeOfDay.js';

export const BROADCAST_TEXT_LIMIT = 1000;

export const BROADCASTS_PER_DAY = 10;

export const SAVED_TITLE_LIMIT = 40;

export const BROADCAST_STATES = ['scheduled', 'sent', 'withdrawn', 'cancelled'];

const content = {
  text: requiredText(BROADCAST_TEXT_LIMIT).superRefine((text, context) => {
    const typed = mistypedField(text);
    if (typed) context.addIssue(withProblem('unknown_field', [], { typed }));
  }),
  imageUrl: optional(imageUrl),
  asksConfirmation: z.boolean().optional(),
};

const sendAt = optional(
  z.iso
    .datetime({ offset: true, local: true })
    .max(40)
    .meta({ description: 'Without an offset, a time in the studio’s zone' }),
);

// A correction goes to whoever the notice it corrects went to.
const addressees = { audience: audienceSchema.optional(), correctsId: id.optional() };

const addressedOneWay = schema =>
  schema
    .refine(body => body.audience || body.correctsId, withProblem('required', ['audience']))
    .refine(
      body => !body.correctsId || !(body.audience || body.sendAt),
      withProblem('correction_is_fixed', ['correctsId']),
    );

export const broadcastPreviewSchema = addressedOneWay(z.object(addressees));

// Strict, so that a misspelt option cannot send a notice that was meant to wait.
export const broadcastSchema = addressedOneWay(
  z.strictObject({ id: clientId, ...addressees, ...content, sendAt }),
);

export const broadcastEditSchema = z
  .strictObject({ audience: audienceSchema, ...content, sendAt })
  .partial();

/** The composer's form, which gives the body of a broadcast. `schedule` is null for "now". */
export const composerSchema = z
  .object({
    id: clientId,
    ...addressees,
    ...content,
    schedule: z.object({ date, time: timeOfDay }).nullable(),
  })
  .transform(({ schedule, ...body }) => ({
    ...body,
    sendAt: schedule && `${schedule.date}T${schedule.time}:00`,
  }));

export const historyQuery = pageQuery.extend({
  q: searchText,
  state: optional(z.enum(BROADCAST_STATES)),
});

export const recipientQuery = pageQuery.extend({
  q: searchText,
  status: optional(z.enum(RECIPIENT_LISTS)),
});

export const receiptSchema = z.object({ status: z.enum(RECEIPT_STATUSES.slice(1)) });

const savedFields = { title: line(SAVED_TITLE_LIMIT), ...content };

export const savedNoticeSchema = z.object({ id: clientId, ...savedFields });

export const savedNoticeEditSchema = z.object(savedFields).partial();
