import { z } from 'zod';
import { MESSAGE_LIMIT, messageQuery, readSchema } from './consultations.js';
import { clientId, id, ids, line, optional, text, withProblem } from './fields.js';

export const conversationSchema = z.object({
  id: clientId,
  memberIds: ids(200).refine(list => list.length > 0, withProblem('nobody_picked')),
  title: optional(line(60)),
});

export const chatMessageSchema = z
  .object({
    id: clientId,
    text: text(MESSAGE_LIMIT).default(''),
    patientId: optional(id),
    // Later messages stay unread for the sender. Without it, sending reads them all.
    lastSeenSeq: optional(readSchema.shape.seq),
  })
  .refine(body => body.text || body.patientId, withProblem('required', ['text']));

export const chatMessageQuery = messageQuery.omit({ events: true, q: true });
