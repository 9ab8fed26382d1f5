import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';

export const useAssignments = filters =>
  usePagedQuery(SUBJECTS.assignments, filters, api.listAssignments);

export const useAssignment = assignmentId =>
  useQuery({
    queryKey: [SUBJECTS.assignments, { assignmentId }],
    queryFn: () => api.getAssignment(assignmentId),
  });

export const useTrends = patientId =>
  useQuery({
    queryKey: [SUBJECTS.assignments, { patientId, view: 'trends' }],
    queryFn: () => api.getTrends(patientId),
  });

/** `action` is submit, review, correct or void. */
export const useAssignmentAction = (assignmentId, action) =>
  useAction(body => api.actOnAssignment(assignmentId, action, body), {
    reloads: [SUBJECTS.assignments, SUBJECTS.concerns, SUBJECTS.records, SUBJECTS.readings],
  });
