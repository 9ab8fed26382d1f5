const LONGEST_MS = 10000;

/** Doubles from half a second, with jitter so that a ward's phones do not all return at once. */
export const backoffMs = failures =>
  Math.min(500 * 2 ** failures, LONGEST_MS) * (0.75 + Math.random() / 2);
