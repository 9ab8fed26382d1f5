import { useLiveEvent } from '../common/useLiveEvent';
import { blankCardsOf, putChatMessage } from './chatCache';

export function useLiveChat() {
  useLiveEvent('chat:message', putChatMessage);
  useLiveEvent('patient:deleted', blankCardsOf);
}
