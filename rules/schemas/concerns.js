import { z } from 'zod';
import { CONCERN_LEVELS } from '../concerns.js';
import { clientId, id, ids, optional, pageQuery, text, withProblem } from './fields.js';

export const RESOLUTION_NOTE_LIMIT = 500;

/** Concerns are named one by one, so that none is dealt with that the member has not seen. */
export const concernIds = ids(5000);

export const concernQuery = pageQuery.extend({
  patientId: optional(id),
  level: optional(z.enum(CONCERN_LEVELS)),
});

export const resolutionSchema = z.object({
  id: clientId,
  note: optional(text(RESOLUTION_NOTE_LIMIT)),
});

export const concernSelectionSchema = z.object({
  ids: concernIds.refine(list => list.length > 0, withProblem('nobody_picked')),
});

export const bulkResolutionSchema = resolutionSchema.extend(concernSelectionSchema.shape);
