import { MILLI_PERCENT_SCALE } from './percent';

// In percent. It absorbs floating-point error, as in 0.29 * 100 = 28.999999999999996.
const EPSILON = 1e-12;

/**
 * Rounds `ratio` (0 to 1) down to a whole percentage in milli-percent, so that no milestone's percentage is
 * shown before it is reached.
 */
export function roundToWholePercent(ratio) {
  return Math.floor(ratio * 100 + EPSILON) * MILLI_PERCENT_SCALE;
}
