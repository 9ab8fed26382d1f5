// A time zone's offsets through the years, with which a phone shows any moment in studio time.
import memoize from 'lodash/memoize.js';
import { IANAZone } from 'luxon';

const YEARS_AHEAD = 5;
// No zone has kept an offset for a shorter time, so no pair of changes is stepped over.
const STEP_SECONDS = 6 * 86400;

function findOffsets(timeZone, endYear) {
  const zone = IANAZone.create(timeZone);
  const offsetAt = seconds => zone.offset(seconds * 1000);
  const offsetFrom = seconds => ({
    since: new Date(seconds * 1000).toISOString(),
    minutes: offsetAt(seconds),
  });
  const offsets = [offsetFrom(0)];
  for (let start = 0; start * 1000 < Date.UTC(endYear); start += STEP_SECONDS) {
    const { minutes } = offsets.at(-1);
    let [before, after] = [start, start + STEP_SECONDS];
    if (offsetAt(after) === minutes) continue;
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2);
      if (offsetAt(middle) === minutes) before = middle;
      else after = middle;
    }
    offsets.push(offsetFrom(after));
  }
  return offsets;
}

const knownOffsets = memoize(findOffsets, (...key) => key.join());

/** Each {since, minutes} of the studio's zone, oldest first, from 1970 until five years from now. */
export const utcOffsetsOf = scope =>
  knownOffsets(scope.studio.timeZone, scope.localTime().year + YEARS_AHEAD + 1);
