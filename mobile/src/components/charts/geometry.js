// Where a chart's values go. Nothing here draws.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import round from 'lodash/round';

const DAY_MS = 86400000;
const VALUE_STEPS = 5;
const COLUMN_WIDTH = 5;

export const linearScale =
  ([from, to], [start, end]) =>
  value =>
    round(start + ((value - from) / (to - from)) * (end - start), 1);

/** Round values at even steps, from below the lowest to above the highest. */
export function valueTicks(values) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const roughStep = (high - low || Math.abs(high) || 1) / VALUE_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map(factor => factor * magnitude).find(size => size >= roughStep);
  const margin = high === low ? 1 : 0;
  return range(Math.floor(low / step) - margin, Math.ceil(high / step) + margin + 1).map(count =>
    round(count * step, 10),
  );
}

/** A lone moment gets a day on each side, so that the axis has a length. */
export const timeSpan = (from, to) => (from < to ? [from, to] : [from - DAY_MS, to + DAY_MS]);

/** At most `count` midnights at even steps, counted back from the last one. */
export function dayTicks(from, lastMidnight, count) {
  const days = Math.max(Math.floor((lastMidnight - from) / DAY_MS), 0);
  const step = Math.ceil((days + 1) / count);
  return range(0, days + 1, step)
    .map(daysBack => lastMidnight - daysBack * DAY_MS)
    .reverse();
}

/** Groups points that are too dense to draw into narrow columns, each with its mean and range. */
export const columnsOf = points =>
  Object.values(groupBy(points, ({ x }) => Math.floor(x / COLUMN_WIDTH))).map(column => ({
    x: round(meanBy(column, 'x'), 1),
    y: round(meanBy(column, 'y'), 1),
    top: minBy(column, 'y').y,
    bottom: maxBy(column, 'y').y,
  }));
