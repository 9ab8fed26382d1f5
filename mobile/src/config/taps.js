/** A tap this soon after another is taken for the second of a pair. */
export const DOUBLE_TAP_MS = 500;
