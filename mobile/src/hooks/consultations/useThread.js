// One thread, and the actions on it as a whole.
import { useQuery } from '@tanstack/react-query';
import * as api from '../../api/consultations';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';
import {
  consultationFromInbox,
  putConsultation,
  putThreadMessage,
  reloadMessages,
} from './threadCache';

export function useConsultation(threadId) {
  const me = useMe();
  return useQuery({
    queryKey: ['consultations', { threadId }],
    queryFn: () => api.getConsultation(threadId),
    // Stale from the start, so the whole thread loads at once. It also stays when that fails.
    initialData: () => consultationFromInbox(threadId, me.id),
    initialDataUpdatedAt: 0,
  });
}

export const useThreadContext = patientId =>
  useQuery({
    queryKey: ['threadContext', { patientId }],
    queryFn: () => api.getThreadContext(patientId),
  });

export const useEpisodes = patientId => usePagedQuery('episodes', { patientId }, api.listEpisodes);

export const useThreadSearch = (threadId, q) =>
  usePagedQuery(
    'messageSearch',
    { threadId, q },
    ({ cursor }) => api.listMessages(threadId, { q, cursor }),
    { gcTime: 0 },
  );

const useThreadAction = (threadId, action, reloads) =>
  useAction(body => action(threadId, body), {
    reloads,
    onSuccess: putConsultation,
    onError: ({ code }) => code === 'thread_changed' && reloadMessages(threadId),
  });

export const useClaim = threadId => useThreadAction(threadId, api.claim);
export const useRelease = threadId => useThreadAction(threadId, api.release);
export const useHandOver = threadId => useThreadAction(threadId, api.handOver);
export const useMark = threadId => useThreadAction(threadId, api.mark);
export const useMarkRead = threadId => useThreadAction(threadId, api.markRead);
export const useClose = threadId => useThreadAction(threadId, api.close, ['records', 'episodes']);

export const useFileToRecord = threadId =>
  useAction(body => api.fileToRecord(threadId, body), { reloads: ['records'] });

export const useWithdraw = () => useAction(api.withdrawReply, { onSuccess: putThreadMessage });
