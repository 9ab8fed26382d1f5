import { keepPreviousData } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/broadcasts';
import { patchQuery } from '../../api/queryClient';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';

export const BROADCAST_SUBJECTS = [SUBJECTS.broadcasts, SUBJECTS.recipients];

export const broadcastKey = broadcastId => [SUBJECTS.broadcasts, { broadcastId }];

/** Filters are q and state. */
export const useBroadcasts = filters =>
  usePagedQuery(SUBJECTS.broadcasts, filters, api.listBroadcasts, {
    placeholderData: keepPreviousData,
  });

export const useBroadcast = broadcastId =>
  useQuery({ queryKey: broadcastKey(broadcastId), queryFn: () => api.getBroadcast(broadcastId) });

export const useRecipients = (broadcastId, filters) =>
  usePagedQuery(SUBJECTS.recipients, { broadcastId, ...filters }, api.listRecipients);

export const usePatientNotices = (patientId, limit) =>
  usePagedQuery(SUBJECTS.recipients, { patientId, limit }, api.listPatientNotices);

const useChange = (change, id) =>
  useAction(() => change(id), {
    reloads: BROADCAST_SUBJECTS,
    onSuccess: changed => patchQuery(broadcastKey(id), () => changed),
  });

export const useCancelBroadcast = id => useChange(api.cancelBroadcast, id);
export const useWithdrawBroadcast = id => useChange(api.withdrawBroadcast, id);
export const useRemindUnread = id => useChange(api.remindUnread, id);

export const useRecordCall = id =>
  useAction(patientId => api.recordCall(id, patientId), { reloads: BROADCAST_SUBJECTS });

export const useTakeBackCall = id =>
  useAction(patientId => api.takeBackCall(id, patientId), { reloads: BROADCAST_SUBJECTS });
