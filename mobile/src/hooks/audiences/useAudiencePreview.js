import { useQuery } from '@tanstack/react-query';
import { audienceSchema } from 'rules/schemas/audiences.js';

/** Who an audience reaches right now. Filed under patients, so that it follows their changes. */
export const useAudiencePreview = (purpose, body, preview) =>
  useQuery({
    queryKey: ['patients', { purpose, ...body }],
    queryFn: () => preview(body),
    enabled: !body.audience || audienceSchema.safeParse(body.audience).success,
    staleTime: 0,
    gcTime: 0,
    // An old count would mislead.
    meta: { isUnsaved: true },
  });
