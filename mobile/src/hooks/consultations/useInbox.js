import { useQuery } from '@tanstack/react-query';
import * as api from '../../api/consultations';
import { usePagedQuery } from '../common/usePagedQuery';

export const useInbox = filters => usePagedQuery('consultations', filters, api.listConsultations);

export const useInboxCounts = () =>
  useQuery({ queryKey: ['consultations', { counts: true }], queryFn: api.countConsultations });
