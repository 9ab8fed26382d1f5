import { useEffect, useReducer } from 'react';
import { serverNow } from '../../store/studioClock';
import { useInboxSettings } from './useInboxSettings';

const TICK_MS = 20000;

/** The whole minutes that a patient has waited, kept current, and whether that is past the target. */
export function useWaitingTime(waitingSince) {
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const minutes = Math.max(0, Math.floor((serverNow() - Date.parse(waitingSince)) / 60000));
  return { minutes, isLate: minutes >= useInboxSettings().data?.targetMinutes };
}
