import { useEffect, useEffectEvent } from 'react';
import { realtime } from '../../services/connection/realtime';

export function useLiveEvent(event, handler) {
  const handle = useEffectEvent(handler);

  useEffect(() => realtime.on(event, payload => handle(payload)), [event]);
}
