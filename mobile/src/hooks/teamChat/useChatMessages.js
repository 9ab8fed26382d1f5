import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/teamChat';
import { useMe } from '../accounts/useAccount';
import { useMessagePages } from '../chat/useMessagePages';
import { useOutbox } from '../chat/useOutbox';
import { usePlace } from '../chat/usePlace';
import { useReadPosition } from '../chat/useReadPosition';
import { useAction } from '../common/useAction';
import { useConversation } from './useConversations';
import { putChatMessage } from './useLiveChat';

/** A room's messages, how far they have been read, and the means to add to them. */
export function useChatMessages({
  id: conversationId,
  lastSeq,
  unreadCount: count,
  unreadFromSeq,
}) {
  const me = useMe();
  // A conversation saved on the phone may have only the count.
  const unread = count ? { count, fromSeq: unreadFromSeq ?? lastSeq - count + 1 } : undefined;
  const place = usePlace({ unread, lastSeq }, useConversation(conversationId).isFetching);
  const query = useMessagePages(SUBJECTS.chatMessages, { conversationId }, place.block, page =>
    api.listChatMessages(conversationId, page),
  );
  const outbox = useOutbox(conversationId, query.data, {
    deliver: ({ id, text, patientId, lastSeenSeq }) =>
      api.sendChatMessage(conversationId, { id, text, patientId, lastSeenSeq }),
    cacheMessage: putChatMessage,
  });
  const { messages } = outbox;

  const { attempt: markRead } = useAction(body => api.markChatRead(conversationId, body), {
    reloads: [SUBJECTS.conversations],
  });
  const isForMe = ({ senderId }) => senderId !== me.id;
  const reading = useReadPosition({ unread, lastSeq, messages, isForMe, markRead });
  const firstNewSeq = reading.firstNewSeq ?? Infinity;

  return {
    ...outbox,
    query,
    place,
    reading,
    firstNewId: messages.find(message => message.seq >= firstNewSeq && isForMe(message))?.id,
    send(content) {
      outbox.send({ ...content, lastSeenSeq: reading.seenSeq });
      reading.noteSent();
      place.showLatest();
    },
  };
}
