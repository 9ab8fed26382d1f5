import { z } from 'zod';
import { ids, pageQuery, searchText, withProblem } from './fields.js';

export const AUDIENCE_TYPES = ['all', 'tag', 'diagnosis', 'list'];

const PICK_LIMIT = 20000;

export const audienceSchema = z
  .object({
    type: z.enum(AUDIENCE_TYPES),
    ids: ids(PICK_LIMIT).default([]),
    exclude: z
      .object({ tagIds: ids(200).default([]), patientIds: ids(PICK_LIMIT).default([]) })
      .optional(),
  })
  .refine(
    audience => audience.type === 'all' || audience.ids.length > 0,
    withProblem('nobody_picked'),
  )
  // Ids beside "all" mean the caller wanted fewer patients than would be reached.
  .refine(
    audience => audience.type !== 'all' || audience.ids.length === 0,
    withProblem('too_many', ['ids'], { maximum: 0 }),
  );

const REACH_GROUPS = ['reachable', 'unlinked', 'archived'];

export const audienceNamesSchema = pageQuery.extend({
  audience: audienceSchema,
  group: z.enum(REACH_GROUPS),
  q: searchText,
});
