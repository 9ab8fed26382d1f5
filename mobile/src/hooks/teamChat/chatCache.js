import { patchQuery, queryClient, reloadSubjects } from '../../api/queryClient';
import { putMessage } from '../chat/messageCache';

export function putChatMessage(message) {
  putMessage(['chatMessages', { conversationId: message.threadId }], message);
  reloadSubjects(['conversations']);
}

/** Empties a deleted patient's link cards, in the rooms that are not open too. */
export function blankCardsOf({ patientId }) {
  const blank = message =>
    message.patientId === patientId ? { ...message, patientId: null, patient: null } : message;
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: ['chatMessages'] })) {
    patchQuery(queryKey, data => ({
      ...data,
      pages: data.pages.map(page => ({ ...page, items: page.items.map(blank) })),
    }));
  }
}
