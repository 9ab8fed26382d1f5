import { useEffect } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/teamChat';
import { useOutbox } from '../chat/useOutbox';
import { useAction } from '../common/useAction';
import { useIsInFront } from '../common/useIsInFront';
import { usePagedQuery } from '../common/usePagedQuery';
import { putChatMessage } from './useLiveChat';

/** A room's messages and the means to add to them. Seeing them marks them read. */
export function useChatMessages({ id: conversationId, unreadCount }) {
  const query = usePagedQuery(SUBJECTS.chatMessages, { conversationId }, api.listChatMessages);
  const outbox = useOutbox(conversationId, query.data, {
    deliver: ({ id, text, patientId }) =>
      api.sendChatMessage(conversationId, { id, text, patientId }),
    cacheMessage: putChatMessage,
  });

  const { attempt: markRead } = useAction(seq => api.markChatRead(conversationId, { seq }), {
    reloads: [SUBJECTS.conversations],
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
