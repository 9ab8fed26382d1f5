import { z } from 'zod';
import { THREAD_STATES } from '../threadState.js';
import {
  clientId,
  id,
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

export const MESSAGE_LIMIT = 2000;

const message = extraFields =>
  z
    .object({
      id: clientId,
      text: text(MESSAGE_LIMIT).default(''),
      imageUrl: optional(imageUrl),
      ...extraFields,
    })
    .refine(body => body.text || body.imageUrl, withProblem('empty_message', ['text']));

export const replySchema = message({ lastSeenMessageId: optional(id) });

export const patientMessageSchema = message({ broadcastId: optional(id) });

export const noteSchema = z.object({ id: clientId, text: requiredText(MESSAGE_LIMIT) });

export const claimSchema = z.object({ takeOverFrom: optional(id) });

export const closeSchema = z.object({ lastSeenMessageId: optional(id) });

export const readSchema = z.object({ seq: wholeNumber({ min: 0, max: 1e9 }) });

export const inboxQuery = pageQuery.extend({
  state: optional(z.enum(THREAD_STATES)),
  q: searchText,
  patientId: optional(id),
});

export const messageQuery = pageQuery.extend({ events: queryFlag });
