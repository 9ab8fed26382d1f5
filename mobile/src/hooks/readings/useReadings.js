import { useQuery } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/readings';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

export const useReadings = (patientId, kind) =>
  usePagedQuery(SUBJECTS.readings, { patientId, kind }, api.listReadings);

export const FIRST_CHART_DAYS = 30;

export function useTrend(patientId, kind, days = FIRST_CHART_DAYS) {
  const params = { patientId, kind, days };
  return useQuery({ queryKey: [SUBJECTS.readings, params], queryFn: () => api.getTrend(params) });
}

export const useReading = (patientId, readingId) =>
  useQuery({
    queryKey: [SUBJECTS.readings, { patientId, readingId }],
    queryFn: () => api.getReading(readingId),
    enabled: Boolean(readingId),
  });

export const useCreateReading = patientId =>
  useAction(body => api.createReading(patientId, body), { reloads: [SUBJECTS.readings] });
