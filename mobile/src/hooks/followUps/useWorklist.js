import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { reloadWhere } from '../../api/queryClient';
import { useLiveEvent } from '../common/useLiveEvent';
import { itemsOf, usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';

// A row that 0.1.0 saved on the device is one form, and names no concern that could be resolved.
const savedFormOf = ({ id: sourceId, title, since, headline }) => ({
  level: 'review',
  source: 'answer',
  sourceId,
  detail: { title, lines: headline.concerns, lineCount: headline.concernCount },
  since,
  count: 1,
  ids: [],
});

/** A row to review has its patient's id, which stays the same as their concerns change. */
const reviewRowsOf = data =>
  itemsOf(data).map(row =>
    row.concerns ? { ...row, id: row.patient.id } : { ...row, concerns: [savedFormOf(row)] },
  );

export const useWorklist = list =>
  usePagedQuery(SUBJECTS.assignments, { list }, api.listWorklist, {
    select: list === 'review' ? reviewRowsOf : itemsOf,
  });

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
