import { z } from 'zod';
import { MESSAGE_LIMIT } from './consultations.js';
import { clientId, line, requiredText } from './fields.js';

export const MAX_QUICK_REPLIES = 500;

const fields = z.object({ title: line(40), text: requiredText(MESSAGE_LIMIT) });

export const quickReplySchema = fields.extend({ id: clientId });

export const quickReplyPatchSchema = fields.partial();
