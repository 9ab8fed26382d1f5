import { useState } from 'react';
import { useIsInFront } from '../hooks/common/useIsInFront';
import { IsPausedContext } from '../hooks/common/useQuery';

/** The screen, with its queries paused while it is covered, locked or in the background. */
export const pausedUnlessInFront = Screen =>
  function PausableScreen(props) {
    const isInFront = useIsInFront();
    // One that a notification opens behind the lock waits, so that it starts from fresh data.
    const [hasBeenSeen, setHasBeenSeen] = useState(isInFront);
    if (isInFront && !hasBeenSeen) setHasBeenSeen(true);
    return (
      <IsPausedContext value={!isInFront}>{hasBeenSeen && <Screen {...props} />}</IsPausedContext>
    );
  };
