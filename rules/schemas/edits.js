import { z } from 'zod';
import { instant } from './fields.js';

/** What an edit made without the server adds to its changes. */
export const lateEditFields = {
  editedAt: instant,
  // The changed fields as their writer saw them, which shows whether a colleague's edit went unseen.
  basedOn: z.record(z.string().max(50), z.union([z.string(), z.number(), z.null()])),
};
