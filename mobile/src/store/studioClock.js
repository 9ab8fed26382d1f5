// The server's time and the studio's date. The phone's own clock and zone may both be wrong.
import dayjs from 'dayjs';
import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';
import { DATE_FORMAT } from 'rules/calendar.js';
import { store } from './index';
import { clockSynced } from './session';

const clock = () => store.getState().session.clock ?? { aheadMs: 0, learnedAt: 0 };

export function syncClock({ serverTime, utcOffsetMinutes, utcOffsets = [] }) {
  const learnedAt = Date.parse(serverTime);
  const offsets = utcOffsets.map(({ since, minutes }) => ({ since: Date.parse(since), minutes }));
  store.dispatch(
    clockSynced({ aheadMs: learnedAt - Date.now(), learnedAt, utcOffsetMinutes, offsets }),
  );
}

/** Calls `listener` when the server tells other offsets than it did before. */
export function onZoneChange(listener) {
  let known;
  store.subscribe(() => {
    const { offsets } = clock();
    if (!offsets || isEqual(offsets, known)) return;
    known = offsets;
    listener();
  });
}

/** A clock that 0.1.0 stored has only one offset. Until the server first answers, the phone's serves. */
function offsetAt(millis) {
  const { offsets, utcOffsetMinutes } = clock();
  const inForce = findLast(offsets, ({ since }) => since <= millis);
  return inForce?.minutes ?? utcOffsetMinutes ?? dayjs(millis).utcOffset();
}

/** Converts a time on the phone's clock to the server's. */
export const onServerClock = moment => moment + clock().aheadMs;

/** Never before the server last told the time, even if the phone's clock has since been set back. */
export const serverNow = () => Math.max(onServerClock(Date.now()), clock().learnedAt);

/** A moment as the studio's wall clock shows it then, for formatting. */
export function studioTime(moment = serverNow()) {
  const utc = dayjs.utc(moment);
  return utc.add(offsetAt(utc.valueOf()), 'minute');
}

export const studioToday = () => studioTime().format(DATE_FORMAT);
