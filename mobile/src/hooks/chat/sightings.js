// Which rows of a list have been seen. A row has marks from its top to its bottom, and is seen once
// each has been in the window at two looks running. So a tall one can be read bit by bit, and one
// that flies past is not.
import range from 'lodash/range';

// A row's outer edge is margin and the time of sending.
const EDGE = 12;
const MARK_EVERY = 24;

const marksOf = ({ height }) => [...range(EDGE, height - EDGE, MARK_EVERY), height - EDGE];

const isIn = ({ top, bottom }, y) => y >= top && y <= bottom;

export const showsPartOf = (window, row) =>
  row.isHeightMeasured && row.y + EDGE <= window.bottom && row.y + row.height > window.top;

export const showsAllOf = (window, row) =>
  row.isHeightMeasured && isIn(window, row.y + EDGE) && isIn(window, row.y + row.height - EDGE);

export function createSightings() {
  // By seq and height: a row that has grown has to be seen again.
  const keyOf = ({ seq, height }) => `${seq} ${Math.round(height)}`;
  const seenMarks = new Map();
  let lastShown = new Map();
  const unseenMarksOf = row => marksOf(row).filter(mark => !seenMarks.get(keyOf(row))?.has(mark));

  return {
    /** Gives those of `rows` that have now been seen whole. */
    look(window, rows) {
      const shown = new Map();
      const inView = rows.filter(row => showsPartOf(window, row));
      for (const row of inView) {
        const key = keyOf(row);
        const marks = marksOf(row).filter(mark => isIn(window, row.y + mark));
        const stayed = marks.filter(mark => lastShown.get(key)?.includes(mark));
        shown.set(key, marks);
        seenMarks.set(key, new Set([...(seenMarks.get(key) ?? []), ...stayed]));
      }
      lastShown = shown;
      return inView.filter(row => unseenMarksOf(row).length === 0);
    },
    lookAway: () => lastShown.clear(),
    /** Where the unseen part of a row begins: above, below, or null if that is in the window. */
    sideOf(window, row) {
      const y = row.y + unseenMarksOf(row)[0];
      return y < window.top ? 'above' : y > window.bottom ? 'below' : null;
    },
  };
}
