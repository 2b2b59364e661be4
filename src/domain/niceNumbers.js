const NICE_MANTISSAS = [1, 2, 2.5, 5, 10];

/** Rounds a positive `value` up to 1, 2, 2.5 or 5 times a power of ten, for the scale of an axis or slider. */
export function roundUpToNiceNumber(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return NICE_MANTISSAS.find((mantissa) => mantissa * magnitude >= value) * magnitude;
}
