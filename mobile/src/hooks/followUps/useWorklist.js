import { useQuery } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { reloadWhere } from '../../api/queryClient';
import { useLiveEvent } from '../common/useLiveEvent';
import { usePagedQuery } from '../common/usePagedQuery';

export const useWorklist = list => usePagedQuery(SUBJECTS.assignments, { list }, api.listWorklist);

export const useWorklistCounts = () =>
  useQuery({ queryKey: [SUBJECTS.assignments, { view: 'counts' }], queryFn: api.countWorklist });

/** How many rows wait for a member to act. */
export function useWaitingCount() {
  const counts = useWorklistCounts().data;
  return counts ? counts.review + counts.overdue + counts.needsDate : 0;
}

/** Rows and forms carry their patient's name, phone and link, and a call must dial the new number. */
export const useLivePatientDetails = () =>
  useLiveEvent('data:changed', ({ subjects }) => {
    if (!subjects.includes(SUBJECTS.patients)) return;
    reloadWhere(SUBJECTS.assignments, params => params.list || params.assignmentId);
  });
