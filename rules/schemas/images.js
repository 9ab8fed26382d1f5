import { z } from 'zod';

export const MAX_IMAGE_MEGABYTES = 20;

export const imageQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });
