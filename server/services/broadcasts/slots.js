// When a broadcast goes out, and whether its sender has a place left on that day.
import { DateTime } from 'luxon';
import { Refusal } from '../../../rules/errors/index.js';
import { BROADCASTS_PER_DAY } from '../../../rules/schemas/broadcasts.js';

export const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

function timeToSend(scope, typed) {
  const now = scope.localTime();
  const time = DateTime.fromISO(typed, { zone: now.zone });
  const field = 'sendAt';
  if (!(time > now)) {
    throw new Refusal('send_time_past', { field, localTime: now.toFormat('yyyy-MM-dd HH:mm') });
  }
  if (time > now.plus({ years: 1 })) throw new Refusal('send_time_too_far', { field });
  // Luxon moves a time that the clocks skip, rather than refusing it.
  if (!HAS_OFFSET.test(typed) && !typed.startsWith(time.toFormat(WALL_CLOCK))) {
    throw new Refusal('send_time_skipped', { field });
  }
  return time;
}

/** `ownId` is a broadcast that is being edited, whose own place is not counted. */
export async function placesLeft(scope, sendDay, ownId = '') {
  const taken = await scope.broadcasts.count(
    { senderId: scope.user.id, sendDay },
    { where: ["state <> 'cancelled'", 'id <> :ownId'], params: { ownId } },
  );
  return Math.max(0, BROADCASTS_PER_DAY - taken);
}

function limitReached(scope, sendDay) {
  const max = BROADCASTS_PER_DAY;
  if (sendDay !== scope.today()) return new Refusal('broadcast_day_full', { max, date: sendDay });
  const now = scope.localTime();
  const reset = now.plus({ days: 1 }).startOf('day');
  const wait = Math.ceil(reset.diff(now).as('minutes'));
  return new Refusal('broadcast_limit', {
    max,
    resetsAt: reset.toUTC().toISO(),
    hours: Math.floor(wait / 60),
    minutes: wait % 60,
  });
}

/** The clean `sendAt` (null for now) and its `sendDay`, with the places `remaining` on that day. */
export async function findSlot(scope, { id, sendAt }) {
  const time = sendAt ? timeToSend(scope, sendAt) : null;
  const sendDay = time?.toISODate() ?? scope.today();
  const remaining = await placesLeft(scope, sendDay, id);
  if (remaining === 0) throw limitReached(scope, sendDay);
  return { sendAt: time && time.toUTC().toISO(), sendDay, remaining };
}
