// How far the member has read in the thread on screen.
import { useEffect, useState } from 'react';
import { useMe } from '../accounts/useAccount';
import { useIsInFront } from '../common/useIsInFront';
import { useMarkRead } from './useThread';

// With more unread than fit on a screen, the thread opens at the first of them.
const FIT_ON_SCREEN = 3;

/** A message counts as seen once the end of the thread is in view, and the thread is then read. */
export function useReadPosition({ id, unread }, newestSeq, focusSeq) {
  const own = unread[useMe().id];
  const [startSeq] = useState(focusSeq ?? (own?.count > FIT_ON_SCREEN ? own.fromSeq : undefined));
  const [isAtEnd, setIsAtEnd] = useState(!startSeq);
  const [seenSeq, setSeenSeq] = useState(0);
  const [firstNewSeq, setFirstNewSeq] = useState(null);
  const isInFront = useIsInFront();
  if (isAtEnd && isInFront && newestSeq > seenSeq) setSeenSeq(newestSeq);
  if (own && !firstNewSeq) setFirstNewSeq(own.fromSeq);

  const { attempt: markRead } = useMarkRead(id);
  const unreadCount = own?.count;
  useEffect(() => {
    // Failing leaves the thread unread, which is the safe side.
    if (unreadCount && seenSeq) markRead({ seq: seenSeq }).catch(() => {});
  }, [unreadCount, seenSeq, markRead]);

  return { startSeq, seenSeq, firstNewSeq, setFirstNewSeq, isAtEnd, setIsAtEnd };
}
