import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as api from '../../api/consultations';
import { useMe } from '../accounts/useAccount';
import { useOutbox } from '../chat/useOutbox';
import { useAction } from '../common/useAction';
import { useIsInFront } from '../common/useIsInFront';
import { usePagedQuery } from '../common/usePagedQuery';
import { putConsultation, putThreadMessage } from './threadCache';

export const useConsultation = threadId =>
  useQuery({
    queryKey: ['consultations', { threadId }],
    queryFn: () => api.getConsultation(threadId),
  });

const useThreadAction = (threadId, action) =>
  useAction(body => action(threadId, body), { onSuccess: putConsultation });

export const useClaim = threadId => useThreadAction(threadId, api.claim);
export const useClose = threadId => useThreadAction(threadId, api.close);

/** The thread's messages and the means to add to them. Seeing them marks them read. */
export function useThreadMessages({ id: threadId, unreadFor }) {
  const query = usePagedQuery('messages', { threadId }, api.listMessages);
  const outbox = useOutbox(threadId, query.data, async ({ id, text }) =>
    putThreadMessage(await api.sendReply(threadId, { id, text })),
  );

  const { attempt: markRead } = useThreadAction(threadId, api.markRead);
  const isUnread = unreadFor.includes(useMe().id);
  const isInFront = useIsInFront();
  const seq = query.data?.[0]?.seq;
  useEffect(() => {
    // Failing leaves the thread unread, which is the safe side.
    if (isUnread && isInFront && seq) markRead({ seq }).catch(() => {});
  }, [isUnread, isInFront, seq, markRead]);

  return { query, ...outbox };
}
