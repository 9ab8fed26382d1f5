// One thread, and the actions on it as a whole.
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/consultations';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';
import {
  consultationFromInbox,
  putConsultation,
  putThreadMessage,
  reloadMessages,
} from './threadCache';

export function useConsultation(threadId) {
  const me = useMe();
  return useQuery({
    queryKey: [SUBJECTS.consultations, { threadId }],
    queryFn: () => api.getConsultation(threadId),
    // Stale from the start, so the whole thread is fetched at once. It stays on screen if that fails.
    initialData: () => consultationFromInbox(threadId, me.id),
    initialDataUpdatedAt: 0,
  });
}

export const useThreadContext = patientId =>
  useQuery({
    queryKey: [SUBJECTS.threadContext, { patientId }],
    queryFn: () => api.getThreadContext(patientId),
  });

export const useEpisodes = patientId =>
  usePagedQuery(SUBJECTS.episodes, { patientId }, api.listEpisodes);

export const useThreadSearch = (threadId, q) =>
  usePagedQuery(
    SUBJECTS.messageSearch,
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

// These take, release or resolve the patient's concerns too.
const CONCERNS = [SUBJECTS.concerns];

export const useClaim = threadId => useThreadAction(threadId, api.claim, CONCERNS);
export const useRelease = threadId => useThreadAction(threadId, api.release, CONCERNS);
export const useHandOver = threadId => useThreadAction(threadId, api.handOver, CONCERNS);
export const useSetFlags = threadId => useThreadAction(threadId, api.setFlags, CONCERNS);
export const useMarkRead = threadId => useThreadAction(threadId, api.markRead);
export const useClose = threadId =>
  useThreadAction(threadId, api.close, [...CONCERNS, SUBJECTS.records, SUBJECTS.episodes]);

export const useFileToRecord = threadId =>
  useAction(body => api.fileToRecord(threadId, body), { reloads: [SUBJECTS.records] });

export const useWithdraw = () => useAction(api.withdrawReply, { onSuccess: putThreadMessage });
