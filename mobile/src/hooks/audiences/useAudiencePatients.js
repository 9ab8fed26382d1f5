import { listAudiencePatients } from '../../api/audiences';
import { usePagedQuery } from '../common/usePagedQuery';

/** The names behind a preview's count. `params` are `audience`, `group` and `q`. */
export const useAudiencePatients = params =>
  usePagedQuery('patients', params, listAudiencePatients, {
    gcTime: 0,
    meta: { isUnsaved: true },
    // Another group's names must never stand in under this group's heading.
    placeholderData: (data, query) =>
      query?.queryKey[1].group === params.group ? data : undefined,
  });
