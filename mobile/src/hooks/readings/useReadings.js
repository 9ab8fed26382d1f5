import * as api from '../../api/readings';
import { usePagedQuery } from '../common/usePagedQuery';

export const useReadings = (patientId, kind) =>
  usePagedQuery('readings', { patientId, kind }, api.listReadings);
