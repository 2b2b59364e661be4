import { normalizeNumberText, parseDecimal } from './decimalText';

export const PERCENT_DECIMAL_COUNT = 3;
export const MILLI_PERCENT_SCALE = 10 ** PERCENT_DECIMAL_COUNT;

const MAX_MILLI_PERCENT = 100 * MILLI_PERCENT_SCALE;
const PERCENT_MARKERS = /^(apr:?)? ?%?|%? ?(apr)?$/gi;

/**
 * Parses a typed or pasted rate from 0 to 100, such as "6.875" or "24,99 %".
 * Returns `{ aprMilliPercent }` or `{ error }`: 'empty', 'negative', 'invalid', 'tooManyDecimals' or
 * 'tooLarge'.
 */
export function parseApr(text) {
  const numberText = normalizeNumberText(text).replace(PERCENT_MARKERS, '').trim();
  // A rate never reaches 1,000, so its separator is a decimal mark in every region.
  const decimalSeparator = numberText.includes(',') ? ',' : '.';
  const { value, error } = parseDecimal(numberText, {
    decimalCount: PERCENT_DECIMAL_COUNT,
    decimalSeparator,
  });

  if (error) {
    return { error };
  }
  return value > MAX_MILLI_PERCENT ? { error: 'tooLarge' } : { aprMilliPercent: value };
}
