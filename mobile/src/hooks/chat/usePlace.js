import { useState } from 'react';
import { blockAround } from './useMessagePages';

/**
 * Where a conversation's list opens: at the message `seq`, within the pages from `block`, or else
 * at its end. `visit` changes each time it is to open afresh. `isRefreshing` says that `unread`
 * and `lastSeq` came from the cache and that the server's are on their way.
 */
export function usePlace({ focusSeq, unread, lastSeq }, isRefreshing) {
  const placeOf = seq => ({ seq, block: blockAround(seq, lastSeq) });
  const [place, setPlace] = useState({ visit: 0, ...placeOf(focusSeq ?? unread?.fromSeq) });
  const [isProvisional, setIsProvisional] = useState(!focusSeq);
  const goTo = next => setPlace({ ...next, visit: place.visit + 1 });

  if (isProvisional && !isRefreshing) {
    setIsProvisional(false);
    const fresh = placeOf(unread?.fromSeq);
    const wasMisplaced = place.seq
      ? fresh.seq === place.seq && fresh.block !== place.block
      : unread;
    if (wasMisplaced && place.visit === 0) goTo(fresh);
  }

  return {
    ...place,
    /** `isLoaded` keeps the pages at hand, so that it works without a connection. */
    showMessage: (seq, isLoaded) => goTo(isLoaded ? { seq, block: place.block } : placeOf(seq)),
    /** Leaves old pages for the newest. Scrolling within those is up to the list. */
    showLatest: () => place.block !== undefined && goTo({}),
  };
}
