import { z } from 'zod';
import { audienceSchema } from './audiences.js';
import { clientId, requiredText } from './fields.js';

export const BROADCAST_TEXT_LIMIT = 1000;

export const BROADCASTS_PER_DAY = 10;

/** In order: a patient's status only moves forward. */
export const RECEIPT_STATUSES = ['sent', 'delivered', 'read', 'confirmed'];

// Strict, so that a misspelt option cannot send a notice that was meant to wait.
export const broadcastSchema = z.strictObject({
  id: clientId,
  audience: audienceSchema,
  text: requiredText(BROADCAST_TEXT_LIMIT),
});

export const receiptSchema = z.object({ status: z.enum(RECEIPT_STATUSES.slice(1)) });
