import { addDays } from '../../../rules/calendar.js';
import { DUE_SOON_DAYS } from '../../../rules/followUps/dueDates.js';

const MINUTE_MS = 60000;

// Every read needs these, and zone arithmetic costs more than the read. They hold for a minute.
const latestByZone = new Map();

/** `lastMissed` is the latest due date that has reached 23:59:00; `horizon`, the last that is due soon. */
export function studioDates(scope) {
  const { timeZone } = scope.studio;
  const minute = Math.floor(scope.runtime.clock() / MINUTE_MS);
  if (latestByZone.get(timeZone)?.minute !== minute) {
    const now = scope.localTime();
    latestByZone.set(timeZone, {
      minute,
      lastMissed: addDays(now.plus(MINUTE_MS).toISODate(), -1),
      horizon: addDays(now.toISODate(), DUE_SOON_DAYS),
    });
  }
  return latestByZone.get(timeZone);
}
