import { z } from 'zod';
import { clientId, id, line, optional, pageQuery, searchText } from './fields.js';

export const diagnosisSchema = z.object({
  id: clientId,
  label: line(100),
  conceptId: optional(z.string().max(50)),
});

export const diagnosisPatchSchema = diagnosisSchema
  .pick({ label: true })
  .extend({ keepsCode: z.boolean().optional() });

export const diagnosisMergeSchema = z.object({ id: clientId, intoId: id });

export const diagnosisQuery = pageQuery.extend({ q: searchText });
