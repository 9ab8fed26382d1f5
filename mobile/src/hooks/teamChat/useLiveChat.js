import { SUBJECTS } from 'rules/subjects.js';
import { reloadSubjects, reloadWhere } from '../../api/queryClient';
import { putMessage } from '../chat/messageCache';
import { useLiveEvent } from '../common/useLiveEvent';

export function putChatMessage(message) {
  putMessage([SUBJECTS.chatMessages, { conversationId: message.threadId }], message);
  reloadWhere(
    SUBJECTS.chatMessages,
    params => params.conversationId === message.threadId && 'block' in params,
  );
  reloadSubjects([SUBJECTS.conversations]);
}

export const useLiveChat = () => useLiveEvent('chat:message', putChatMessage);
