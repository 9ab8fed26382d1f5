import { t } from 'i18next';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/readings';
import { useAction } from '../common/useAction';
import { useCreate } from '../common/useCreate';
import { usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';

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

const RELOADS = { reloads: [SUBJECTS.readings] };

export const useRetractReading = () =>
  useAction(({ id, ...body }) => api.retractReading(id, body), RELOADS);

/** If an earlier try was saved with other values, that reading is retracted. */
export function useCreateReading(patientId) {
  const creating = useAction(body => api.createReading(patientId, body), RELOADS);
  const retracting = useRetractReading();
  return useCreate(creating.attempt, async ({ id, createAnew }) => {
    await retracting.attempt({ id, reason: t('readings.replaced') }).catch(error => {
      // A colleague saw the slip first.
      if (error.code !== 'already_retracted') throw error;
    });
    return createAnew();
  });
}
