import { reloadSubjects } from '../../api/queryClient';
import { putMessage } from '../chat/messageCache';
import { useLiveEvent } from '../common/useLiveEvent';

export function putChatMessage(message) {
  putMessage(['chatMessages', { conversationId: message.threadId }], message);
  reloadSubjects(['conversations']);
}

export const useLiveChat = () => useLiveEvent('chat:message', putChatMessage);
