import { keepPreviousData, useQuery } from '@tanstack/react-query';
import * as api from '../../api/patients';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

/** Filters are q, tag, diagnosis and status. */
export const usePatients = filters =>
  usePagedQuery('patients', filters, api.listPatients, { placeholderData: keepPreviousData });

export const usePatientCounts = () =>
  useQuery({ queryKey: ['patients', { counts: true }], queryFn: api.countPatients });

export const usePatient = patientId =>
  useQuery({
    queryKey: ['patients', { patientId }],
    queryFn: () => api.getPatient(patientId),
    enabled: Boolean(patientId),
  });

export const useCreatePatient = () => useAction(api.createPatient, { reloads: ['patients'] });

export const useUpdatePatient = patientId =>
  useAction(changes => api.updatePatient(patientId, changes), { reloads: ['patients'] });
