import { addDays, addMonths } from '../calendar.js';

/** "Due soon" means up to this many days from today. */
export const DUE_SOON_DAYS = 7;

export const OPENS_DAYS_AHEAD = 7;

/** How long a patient is given where nobody chose a due date. */
export const DAYS_TO_ANSWER = 7;

/** The first day on which the patient is offered a successor or a plan's step. */
function openingDate(dueDate, previousDueDate) {
  const weekAhead = addDays(dueDate, -OPENS_DAYS_AHEAD);
  const afterPrevious = previousDueDate ? addDays(previousDueDate, 1) : weekAhead;
  return afterPrevious > weekAhead ? afterPrevious : weekAhead;
}

/** The same, after whichever of `others` is the last to be due before it. */
export function openingAmong(others, dueDate) {
  const earlier = others.map(other => other.dueDate).filter(date => date < dueDate);
  return openingDate(dueDate, earlier.sort().pop());
}

/** The dates of the next form in a series, or null where there is none. */
export function successorDates({ dueDate, recurrenceDays, endsOn }) {
  if (!recurrenceDays) return null;
  const next = addDays(dueDate, recurrenceDays);
  return endsOn && next > endsOn ? null : { dueDate: next, opensOn: openingDate(next, dueDate) };
}

// Always counted from the start date, so that a short month does not shorten those after it.
const OFFSETS = { day: addDays, week: (date, weeks) => addDays(date, weeks * 7), month: addMonths };

export const OFFSET_UNITS = Object.keys(OFFSETS);

/** A plan's steps for one start date, soonest first. Those that are `isPast` are not sent. */
export function planSchedule(steps, startDate, today) {
  const dated = steps
    .map(step => ({ ...step, dueDate: OFFSETS[step.unit](startDate, step.offset) }))
    .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate));
  // Four weeks and one month can be the same day.
  const isSame = (a, b) => a.templateId === b.templateId && a.dueDate === b.dueDate;
  return dated
    .filter(step => step === dated.find(other => isSame(step, other)))
    .map(step => ({
      ...step,
      opensOn: openingAmong(dated, step.dueDate),
      isPast: step.dueDate < today,
    }));
}
