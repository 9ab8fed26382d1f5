import { SUBJECTS } from 'rules/subjects.js';
import { listAudiencePatients } from '../../api/audiences';
import { usePagedQuery } from '../common/usePagedQuery';

/** The names behind a preview's count. `params` are `audience`, `group` and `q`. */
export const useAudiencePatients = params =>
  usePagedQuery(SUBJECTS.patients, params, listAudiencePatients, {
    gcTime: 0,
    meta: { isUnsaved: true },
    // While loading, never show another group's names under this group's heading.
    placeholderData: (data, query) =>
      query?.queryKey[1].group === params.group ? data : undefined,
  });
