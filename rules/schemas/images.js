import { z } from 'zod';
import { id, optional } from './fields.js';

export const MAX_IMAGE_MEGABYTES = 20;

// The longest side that a phone draws whole: the texture limit of older ones, and 64 MB as a bitmap.
export const MAX_SCREEN_PIXELS = 4096;

export const uploadQuery = z.object({ patientId: optional(id) });

export const imageQuery = z.object({ size: z.enum(['full', 'screen', 'thumb']).default('full') });
