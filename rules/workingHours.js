// A studio's working hours: periods of {days, from, to}, with Monday as day 1 and times as HH:mm.
import { compact } from './text.js';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Reads 8, 8:30, 0830, 8点30 and their full-width forms, on a 24-hour clock. */
export function parseTimeOfDay(typed) {
  const [, hours, minutes = '00'] = /^(\d{1,2})[:.点时]?(\d{2})?分?$/.exec(compact(typed)) ?? [];
  const time = `${hours?.padStart(2, '0')}:${minutes}`;
  return hours && minutes < '60' && time <= '24:00' ? time : null;
}

const dayBefore = weekday => (weekday === 1 ? 7 : weekday - 1);

/** A period that ends before it begins runs past midnight. */
export const isWorkingTime = (periods, weekday, time) =>
  periods.some(({ days, from, to }) =>
    from < to
      ? days.includes(weekday) && from <= time && time < to
      : (days.includes(weekday) && from <= time) ||
        (days.includes(dayBefore(weekday)) && time < to),
  );
