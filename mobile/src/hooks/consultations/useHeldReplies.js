import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { isHeld } from './useThreadMessages';

/**
 * Replies that the server refused because a newer message had arrived. They can be sent anyway or
 * moved back into `composer`. Both functions are stable, so that no row redraws for them.
 */
export function useHeldReplies({ messages, newestSeq, retry, discard }, composer) {
  const held = messages.filter(isHeld);
  const lastHeldId = held.at(-1)?.id;
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { held, newestId: messages.find(({ seq }) => seq === newestSeq)?.id };
  });

  useEffect(() => {
    // The keyboard could hide the message that held the reply.
    if (lastHeldId) Keyboard.dismiss();
  }, [lastHeldId]);

  const sendHeld = useCallback(() => {
    // Its `lastSeenSeq` stays, so that sending anyway marks nothing as read.
    const changes = { lastSeenMessageId: latest.current.newestId };
    latest.current.held.forEach(entry => retry(entry, changes));
  }, [retry]);

  const editHeld = useCallback(() => {
    composer.current.takeBack(latest.current.held);
    latest.current.held.forEach(discard);
  }, [composer, discard]);

  return { held, lastHeldId, sendHeld, editHeld };
}
