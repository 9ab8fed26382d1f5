import * as api from '../../api/records';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

export const useRecords = patientId => usePagedQuery('records', { patientId }, api.listRecords);

export const useCreateRecord = patientId =>
  useAction(body => api.createRecord(patientId, body), { reloads: ['records'] });
