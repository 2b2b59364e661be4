/** Limits an ISO date or month `value` to `min` and `max`, which are optional and inclusive. */
export function clampToRange(value, { min, max }) {
  if (min && value < min) {
    return min;
  }
  return max && value > max ? max : value;
}
