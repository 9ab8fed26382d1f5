import { z } from 'zod';
import { clientId, line } from './fields.js';

export const TAG_COLORS = ['#9F2241', '#006657', '#8A5A14', '#1F5FA8', '#6B3FA0', '#5C5346'];

const tagFields = z.object({ name: line(20), color: z.string().regex(/^#[0-9a-fA-F]{6}$/) });

export const tagSchema = tagFields.partial({ color: true }).extend({ id: clientId });

export const tagPatchSchema = tagFields.partial();
