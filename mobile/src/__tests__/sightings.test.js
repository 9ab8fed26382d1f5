import fc from 'fast-check';
import { createSightings } from '../hooks/chat/sightings';

const HEIGHT = 300;
const windowAt = top => ({ top, bottom: top + HEIGHT });
const heights = fc.array(fc.integer({ min: 30, max: 1000 }), { minLength: 1, maxLength: 8 });

function rowsOf(list) {
  let y = 0;
  return list.map((height, at) => ({
    seq: at + 1,
    height,
    y: (y += height) - height,
    isHeightMeasured: true,
  }));
}

function seenAfter(tops, rows) {
  const sightings = createSightings();
  return [...new Set(tops.flatMap(top => sightings.look(windowAt(top), rows)))];
}

test('no row is seen while a line of it has not stayed in the window', () => {
  const LINE = 26;
  const tops = fc.array(fc.nat(20).map(step => step * 100));
  const property = fc.property(heights, tops, (list, stops) => {
    const visited = stops.flatMap((top, at) => (at % 3 ? [top, top] : [top]));
    const shows = (top, y) => y >= top && y <= top + HEIGHT;
    const stayed = y => visited.some((top, at) => shows(top, y) && shows(visited[at + 1], y));
    for (const { y, height } of seenAfter(visited, rowsOf(list))) {
      let hidden = 0;
      for (let point = y; point <= y + height; point += 1) {
        hidden = stayed(point) ? 0 : hidden + 1;
        expect(hidden).toBeLessThan(LINE);
      }
    }
  });
  fc.assert(property, { seed: 14, numRuns: 100 });
});

test('scrolling through steadily sees every row, however tall, and flinging sees none', () => {
  const property = fc.property(heights, list => {
    const rows = rowsOf(list);
    const steps = size => Array.from({ length: 8000 / size + 2 }, (_, at) => (at - 1) * size);
    expect(seenAfter(steps(100), rows)).toEqual(rows);
    expect(seenAfter(steps(400), rows)).toEqual([]);
  });
  fc.assert(property, { seed: 14, numRuns: 50 });
});

test('a row that has grown, or a look after looking away, starts afresh', () => {
  const sightings = createSightings();
  const look = height => sightings.look(windowAt(0), rowsOf([height])).length;
  expect([look(80), look(200)]).toEqual([0, 0]);
  sightings.lookAway();
  expect([look(200), look(200)]).toEqual([0, 1]);
});
