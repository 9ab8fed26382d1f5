import { audienceSchema } from 'rules/schemas/audiences.js';
import { SUBJECTS } from 'rules/subjects.js';
import { useQuery } from '../common/useQuery';

/** Who an audience reaches right now. Its subject is patients, so it reloads when they change. */
export const useAudiencePreview = (purpose, body, preview) =>
  useQuery({
    queryKey: [SUBJECTS.patients, { purpose, ...body }],
    queryFn: () => preview(body),
    enabled: !body.audience || audienceSchema.safeParse(body.audience).success,
    staleTime: 0,
    gcTime: 0,
    // An old count would mislead.
    meta: { isUnsaved: true },
  });
