import { useQuery } from '@tanstack/react-query';
import * as api from '../../api/followUps';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

export const useAssignments = filters => usePagedQuery('assignments', filters, api.listAssignments);

export const useAssignment = assignmentId =>
  useQuery({
    queryKey: ['assignments', { assignmentId }],
    queryFn: () => api.getAssignment(assignmentId),
  });

export const useTrends = patientId =>
  useQuery({
    queryKey: ['assignments', { patientId, view: 'trends' }],
    queryFn: () => api.getTrends(patientId),
  });

/** `action` is submit, review, correct or void. */
export const useAssignmentAction = (assignmentId, action) =>
  useAction(body => api.actOnAssignment(assignmentId, action, body), {
    reloads: ['assignments', 'records', 'readings'],
  });
