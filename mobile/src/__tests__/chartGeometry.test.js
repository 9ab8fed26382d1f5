import fc from 'fast-check';
import { forAll } from 'rules/__tests__/support/properties.js';
import { columnsOf, dayTicks, linearScale, valueTicks } from '../components/charts/geometry';

const DAY_MS = 86400000;

test('points are placed by their time, not by their order', () => {
  expect([0, 1, 10].map(linearScale([0, 10], [40, 240]))).toEqual([40, 60, 240]);
});

test('the value axis has a few ticks that enclose every value, even a lone one', () =>
  forAll(
    fc.array(
      fc.integer({ min: -100, max: 3000 }).map(tenths => tenths / 10),
      { minLength: 1 },
    ),
    values => {
      const ticks = valueTicks(values);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
      expect(ticks.length > 1 && ticks.length < 9).toBe(true);
    },
  ));

test.each([7, 30, 90])('%i days get at most four dates, ending with today', days => {
  const today = 1000 * DAY_MS;
  const from = today - (days - 1) * DAY_MS;
  const ticks = dayTicks(from, today, 4);
  expect([ticks.length, ticks[0] >= from, ticks.at(-1)]).toEqual([4, true, today]);
});

test('1,000 points become a few columns that keep the extremes', () => {
  const points = Array.from({ length: 1000 }, (_, index) => ({ x: index / 4, y: 100 }));
  points[333].y = 5;
  const columns = columnsOf(points);
  expect(columns).toHaveLength(50);
  expect(Math.min(...columns.map(({ top }) => top))).toBe(5);
});
