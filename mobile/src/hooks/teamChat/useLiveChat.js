import { SUBJECTS } from 'rules/subjects.js';
import { reloadSubjects } from '../../api/queryClient';
import { putMessage } from '../chat/messageCache';
import { useLiveEvent } from '../common/useLiveEvent';

export function putChatMessage(message) {
  putMessage([SUBJECTS.chatMessages, { conversationId: message.threadId }], message);
  reloadSubjects([SUBJECTS.conversations]);
}

export const useLiveChat = () => useLiveEvent('chat:message', putChatMessage);
