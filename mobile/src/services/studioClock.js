// The server's time and the studio's date. The phone's own clock and zone may both be wrong.
import dayjs from 'dayjs';
import { DATE_FORMAT } from 'rules/calendar.js';
import { store } from '../store';
import { clockLearned } from '../store/session';

const clock = () =>
  store.getState().session.clock ?? { aheadMs: 0, utcOffsetMinutes: dayjs().utcOffset() };

export function learnClock({ serverTime, utcOffsetMinutes }) {
  store.dispatch(clockLearned({ aheadMs: Date.parse(serverTime) - Date.now(), utcOffsetMinutes }));
}

export const serverNow = () => Date.now() + clock().aheadMs;

/** A moment as the studio's wall clock shows it, for formatting. */
export const studioTime = (moment = serverNow()) =>
  dayjs.utc(moment).add(clock().utcOffsetMinutes, 'minute');

export const studioToday = () => studioTime().format(DATE_FORMAT);
