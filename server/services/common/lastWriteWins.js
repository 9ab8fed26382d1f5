import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';

// A field such as `tagIds:ID` is also set by an edit of the whole of `tagIds`.
const wholeOf = field => field.split(':')[0];

/**
 * Divides `changes` into those that `won` and those that `lost` to a later edit, and gives the new
 * `fieldTimes`. So that no fast clock wins for ever, the edit's time `at` is capped at the server's,
 * and a stored time that lies in the future is forgotten.
 */
export function lastWriteWins(scope, storedTimes, changes, editedAt) {
  const now = scope.now();
  const at = editedAt && editedAt < now ? editedAt : now;
  const times = pickBy(storedTimes, time => time <= now);
  const lost = pickBy(changes, (_, field) => times[field] > at || times[wholeOf(field)] > at);
  const won = omit(changes, Object.keys(lost));
  return { at, won, lost, fieldTimes: { ...times, ...mapValues(won, () => at) } };
}
