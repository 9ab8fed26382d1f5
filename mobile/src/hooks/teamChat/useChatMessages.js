import { useEffect } from 'react';
import * as api from '../../api/teamChat';
import { useOutbox } from '../chat/useOutbox';
import { useAction } from '../common/useAction';
import { useIsInFront } from '../common/useIsInFront';
import { usePagedQuery } from '../common/usePagedQuery';
import { putChatMessage } from './useLiveChat';

/** A room's messages and the means to add to them. Seeing them marks them read. */
export function useChatMessages({ id: conversationId, unreadCount }) {
  const query = usePagedQuery('chatMessages', { conversationId }, api.listChatMessages);
  const outbox = useOutbox(conversationId, query.data, async ({ id, text, patientId }) =>
    putChatMessage(await api.sendChatMessage(conversationId, { id, text, patientId })),
  );

  const { attempt: markRead } = useAction(seq => api.markChatRead(conversationId, { seq }), {
    reloads: ['conversations'],
  });
  const isInFront = useIsInFront();
  const isUnread = unreadCount > 0;
  const seq = query.data?.[0]?.seq;
  useEffect(() => {
    // Failing leaves the room unread, which is the safe side.
    if (isUnread && isInFront && seq) markRead(seq).catch(() => {});
  }, [isUnread, isInFront, seq, markRead]);

  return { query, ...outbox };
}
