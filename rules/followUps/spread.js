// How the answers to one question are spread.
import { choicesOf } from './questions.js';

const MOST_BARS = 6;

const rounded = value => Number(value.toPrecision(12));

/** The smallest of 1, 2, 5, 10, 20… or their tenths that is at least `width`. */
function roundWidth(width) {
  const power = 10 ** Math.floor(Math.log10(width));
  return [1, 2, 5, 10].map(step => step * power).find(step => step >= width);
}

function numberSpread(counts) {
  const sorted = [...counts].sort(([a], [b]) => a - b);
  if (sorted.length === 0) return { bars: [] };
  const [min, max] = [sorted[0][0], sorted[sorted.length - 1][0]];
  const total = sorted.reduce((sum, [, count]) => sum + count, 0);
  const valueAt = place => {
    let passed = 0;
    return sorted.find(([, count]) => (passed += count) > place)[0];
  };
  const median = rounded(
    (valueAt(Math.floor((total - 1) / 2)) + valueAt(Math.floor(total / 2))) / 2,
  );
  if (sorted.length <= MOST_BARS) {
    return { min, median, max, bars: sorted.map(([answer, count]) => ({ answer, count })) };
  }

  const width = roundWidth((max - min) / (MOST_BARS - 1));
  const placeOf = value => Math.floor(rounded(value / width));
  const bars = Array.from({ length: placeOf(max) - placeOf(min) + 1 }, (_, index) => ({
    from: rounded((placeOf(min) + index) * width),
    below: rounded((placeOf(min) + index + 1) * width),
    count: 0,
  }));
  for (const [value, count] of sorted) bars[placeOf(value) - placeOf(min)].count += count;
  return { min, median, max, bars };
}

/** `counts` maps each answer to how often it was given. A bar is one `answer` or a range. */
export function spreadOf(question, counts) {
  if (question.type === 'number') return numberSpread(counts);
  const answers = new Set([...choicesOf(question), ...counts.keys()]);
  return { bars: [...answers].map(answer => ({ answer, count: counts.get(answer) ?? 0 })) };
}
