import { useCallback, useEffect, useState } from 'react';
import { restoreApp } from '../../services/startup';

/** Starts the app. `unreadable` is null at first, and then as `restoreApp` resolves. */
export function useStartup() {
  const [unreadable, setUnreadable] = useState(null);
  const [isBusy, setIsBusy] = useState(true);

  const start = useCallback(async options => {
    let parts = [];
    setIsBusy(true);
    try {
      parts = await restoreApp(options);
    } finally {
      setUnreadable(parts);
      setIsBusy(false);
    }
  }, []);
  useEffect(() => void start(), [start]);

  return {
    unreadable,
    isBusy,
    retry: () => start(),
    discard: () => start({ discard: unreadable }),
  };
}
