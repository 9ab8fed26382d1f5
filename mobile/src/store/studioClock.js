// The server's time and the studio's date. The phone's own clock and zone may both be wrong.
import dayjs from 'dayjs';
import { DATE_FORMAT } from 'rules/calendar.js';
import { store } from './index';
import { clockSynced } from './session';

const clock = () =>
  store.getState().session.clock ?? {
    aheadMs: 0,
    learnedAt: 0,
    utcOffsetMinutes: dayjs().utcOffset(),
  };

export function syncClock({ serverTime, utcOffsetMinutes }) {
  const learnedAt = Date.parse(serverTime);
  store.dispatch(clockSynced({ aheadMs: learnedAt - Date.now(), learnedAt, utcOffsetMinutes }));
}

/** Converts a time on the phone's clock to the server's. */
export const onServerClock = moment => moment + clock().aheadMs;

/** Never before the server last told the time, even if the phone's clock has since been set back. */
export const serverNow = () => Math.max(onServerClock(Date.now()), clock().learnedAt);

/** A moment as the studio's wall clock shows it, for formatting. */
export const studioTime = (moment = serverNow()) =>
  dayjs.utc(moment).add(clock().utcOffsetMinutes, 'minute');

export const studioToday = () => studioTime().format(DATE_FORMAT);
