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

const hasCardOf = (patientId, { pages }) =>
  pages.some(({ items }) => items.some(message => message.patientId === patientId));

export function useLiveChat() {
  useLiveEvent('chat:message', putChatMessage);
  useLiveEvent('data:changed', ({ subjects, patientId }) => {
    if (!patientId || !subjects.includes(SUBJECTS.patients)) return;
    // Messages that are still on their way may hold the card as it was.
    reloadWhere(SUBJECTS.chatMessages, (_params, data) => !data || hasCardOf(patientId, data));
  });
}
