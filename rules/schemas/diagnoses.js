import { z } from 'zod';
import { clientId, line, optional, pageQuery, searchText } from './fields.js';

export const diagnosisSchema = z.object({
  id: clientId,
  label: line(100),
  conceptId: optional(z.string().max(50)),
});

export const diagnosisPatchSchema = diagnosisSchema.pick({ label: true });

export const diagnosisQuery = pageQuery.extend({ q: searchText });
