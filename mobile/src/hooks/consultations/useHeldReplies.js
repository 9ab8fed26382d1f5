import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { isHeld } from './useThreadMessages';

/**
 * The replies that a newer message held back, and the two ways on: to send them anyway, or to take
 * them back into `composer`. Both functions never change, so that no row redraws for them.
 */
export function useHeldReplies({ messages, newestSeq, retry, takeOut }, composer) {
  const held = messages.filter(isHeld);
  const lastHeldId = held.at(-1)?.id;
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { held, newestSeq };
  });

  useEffect(() => {
    // The keyboard could hide the message that held the reply.
    if (lastHeldId) Keyboard.dismiss();
  }, [lastHeldId]);

  const sendHeld = useCallback(() => {
    latest.current.held.forEach(entry => retry(entry, { lastSeenSeq: latest.current.newestSeq }));
  }, [retry]);

  const editHeld = useCallback(() => {
    composer.current.takeBack(latest.current.held);
    latest.current.held.forEach(takeOut);
  }, [composer, takeOut]);

  return { held, lastHeldId, sendHeld, editHeld };
}
