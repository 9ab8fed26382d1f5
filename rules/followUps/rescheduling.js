// What moving one assignment does to those that were scheduled with it.
import { addDays, daysBetween } from '../calendar.js';
import { openingAmong } from './dueDates.js';

export const OPEN_STATES = ['pending', 'overdue'];

export const isOpen = ({ state }) => OPEN_STATES.includes(state);

/** The one before it in its series, in a list that is sorted by `ordinal`. */
const previousOf = ({ seriesId, ordinal }, list) =>
  list.filter(other => other.seriesId === seriesId && other.ordinal < ordinal).pop();

function newOpeningDate({ ordinal, planId, wasMissed, opensOn, dueDate }, schedule) {
  const wasSentByHand = ordinal === 0 && !planId;
  return wasSentByHand || wasMissed ? opensOn : openingAmong(schedule, dueDate);
}

/**
 * Gives `moved`, the assignments with their new dates, or `neighbourDate` where a series would
 * fall out of order. A pending one takes those after it along; an overdue one moves alone.
 */
export function reschedule(target, schedule, dueDate) {
  const shift = daysBetween(target.dueDate, dueDate);
  const follows = other =>
    target.state === 'pending' && other.state === 'pending' && other.dueDate > target.dueDate;
  const movedIds = schedule
    .filter(other => other.id === target.id || follows(other))
    .map(({ id }) => id);
  const isMoved = ({ id }) => movedIds.includes(id);
  const after = schedule
    .map(other => (isMoved(other) ? { ...other, dueDate: addDays(other.dueDate, shift) } : other))
    .sort((a, b) => a.ordinal - b.ordinal);

  const open = after.filter(isOpen);
  for (const assignment of open) {
    const previous = previousOf(assignment, open);
    if (previous?.dueDate >= assignment.dueDate && isMoved(previous) !== isMoved(assignment)) {
      return { neighbourDate: (isMoved(previous) ? assignment : previous).dueDate };
    }
  }
  return {
    moved: after.filter(isMoved).map(one => ({ ...one, opensOn: newOpeningDate(one, after) })),
  };
}
