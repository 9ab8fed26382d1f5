import { addDays } from '../calendar.js';

const OPENS_DAYS_AHEAD = 7;

/** The first day on which the patient is offered a form that follows an earlier one. */
export function openingDate(dueDate, previousDueDate) {
  const weekAhead = addDays(dueDate, -OPENS_DAYS_AHEAD);
  const afterPrevious = addDays(previousDueDate, 1);
  return afterPrevious > weekAhead ? afterPrevious : weekAhead;
}

/** The dates of the next form in a series, or null where there is none. */
export function successorDates({ dueDate, recurrenceDays }) {
  if (!recurrenceDays) return null;
  const next = addDays(dueDate, recurrenceDays);
  return { dueDate: next, opensOn: openingDate(next, dueDate) };
}
