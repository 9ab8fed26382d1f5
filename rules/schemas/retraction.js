import { z } from 'zod';
import { requiredText } from './fields.js';

export const RETRACTION_REASON_LIMIT = 500;

export const retractionSchema = z.object({ reason: requiredText(RETRACTION_REASON_LIMIT) });

/** What a follow-up filed goes with its answers, which are corrected or voided on the form. */
export const isFiledByForm = ({ assignmentId, origin }) =>
  Boolean(assignmentId) || origin?.kind === 'followUp';
