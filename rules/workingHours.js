// A studio's working hours: periods of {days, from, to}, with Monday as day 1 and times as HH:mm.

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const dayBefore = weekday => (weekday === 1 ? 7 : weekday - 1);

/** A period that ends before it begins runs past midnight. */
export const isWorkingTime = (periods, weekday, time) =>
  periods.some(({ days, from, to }) =>
    from < to
      ? days.includes(weekday) && from <= time && time < to
      : (days.includes(weekday) && from <= time) ||
        (days.includes(dayBefore(weekday)) && time < to),
  );
