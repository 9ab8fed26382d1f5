import { z } from 'zod';
import { id, optional } from './fields.js';

export const MAX_IMAGE_MEGABYTES = 20;

export const uploadQuery = z.object({ patientId: optional(id) });

export const imageQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });
