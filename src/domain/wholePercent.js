import { MILLI_PERCENT_SCALE } from './percent';

/** Rounds `ratio` (0 to 1) to a whole percentage in milli-percent. Only a `ratio` of 1 gives 100%. */
export function roundToWholePercent(ratio) {
  const maxPercent = ratio < 1 ? 99 : 100;
  return Math.min(Math.round(ratio * 100), maxPercent) * MILLI_PERCENT_SCALE;
}
