import { z } from 'zod';
import { INBOX_FILTERS, THREAD_STATES } from '../threadState.js';
import { concernIds } from './concerns.js';
import {
  clientId,
  id,
  ids,
  imageUrl,
  optional,
  pageQuery,
  queryFlag,
  requiredText,
  searchText,
  text,
  wholeNumber,
  withProblem,
} from './fields.js';
import { RECORD_TYPES, SUMMARY_LIMIT } from './records.js';

export const MESSAGE_LIMIT = 2000;
export const MAX_FILED_MESSAGES = 50;

const seq = wholeNumber({ min: 0, max: 1e9 });

// Either says how far the caller had read. Only a seq can say "nothing yet".
const lastSeen = { lastSeenMessageId: optional(id), lastSeenSeq: optional(seq) };

const message = extraFields =>
  z
    .object({
      id: clientId,
      text: text(MESSAGE_LIMIT).default(''),
      imageUrl: optional(imageUrl),
      ...extraFields,
    })
    .refine(body => body.text || body.imageUrl, withProblem('empty_message', ['text']));

// The patient's concerns that this reply or close resolves.
const resolving = { resolves: concernIds.optional() };

export const replySchema = message({ ...lastSeen, ...resolving });

export const patientMessageSchema = message({ broadcastId: optional(id) });

export const noteSchema = z.object({ id: clientId, text: requiredText(MESSAGE_LIMIT) });

export const claimSchema = z.object({ takeOverFrom: optional(id) });

export const handoverSchema = claimSchema.extend({
  id: clientId,
  toUserId: id,
  note: text(MESSAGE_LIMIT).default(''),
});

export const threadFlagsSchema = z
  .object({ isUrgent: z.boolean(), needsDoctor: z.boolean() })
  .partial();

export const filingSchema = z
  .object({
    id: clientId,
    type: z.enum(RECORD_TYPES).default('note'),
    summary: text(SUMMARY_LIMIT).default(''),
    messageIds: ids(MAX_FILED_MESSAGES).default([]),
  })
  .refine(
    ({ summary, messageIds }) => summary || messageIds.length > 0,
    withProblem('nothing_to_file', ['summary']),
  );

export const closeSchema = z.object({ ...lastSeen, ...resolving, record: filingSchema.nullish() });

export const readSchema = z.object({ seq });

export const presenceSchema = z.object({
  status: z.enum(['arrived', 'viewing', 'typing', 'left']),
});

export const inboxQuery = pageQuery.extend({
  state: optional(z.enum(THREAD_STATES)),
  ...Object.fromEntries(INBOX_FILTERS.map(filter => [filter, queryFlag])),
  withNeedsDoctor: queryFlag,
  // Leaves out studioId, alarms and unreadFor, which are a third of a row.
  brief: queryFlag,
  q: searchText,
  searchIn: optional(z.enum(['patients', 'messages'])),
  patientId: optional(id),
});

export const messageQuery = pageQuery.extend({
  events: queryFlag,
  q: searchText,
  fromSeq: optional(seq),
  toSeq: optional(seq),
});
