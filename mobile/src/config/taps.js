/** A tap this soon after another is taken for the second of a pair. */
export const DOUBLE_TAP_MS = 500;

/** How far from the first tap the second may land, in points. It is Android's own limit. */
export const DOUBLE_TAP_SLOP = 100;
