import { useQuery } from '@tanstack/react-query';
import * as api from '../../api/followUps';
import { usePagedQuery } from '../common/usePagedQuery';

export const useWorklist = list => usePagedQuery('assignments', { list }, api.listWorklist);

export const useWorklistCounts = () =>
  useQuery({ queryKey: ['assignments', { view: 'counts' }], queryFn: api.countWorklist });

/** How many rows wait for a member to act. */
export function useWaitingCount() {
  const counts = useWorklistCounts().data;
  return counts ? counts.review + counts.overdue + counts.needsDate : 0;
}
