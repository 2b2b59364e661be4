import { removeInvisibleCharacters } from './pastedText';

const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const APOSTROPHES = /[\u2018\u2019\u02bc]/g;

// A minus sign before or after the digits, or accounting parentheses around them.
const NEGATIVE_NUMBER = /^\D*-\D*\d|\d\D*-\D*$|^\D*\(.*\d.*\)\D*$/;
const UNGROUPED_DIGITS = /^\d*$/;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([ ',.])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([ ,])(\d{2}\1)+\d{3}$/;
const GROUP_LENGTH = 3;

/** Maps the typographic variants found in pasted numbers to ASCII and collapses whitespace. */
export function normalizeNumberText(text) {
  return removeInvisibleCharacters(text)
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(APOSTROPHES, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function splitAtDecimalMark(text, decimalSeparator) {
  const withoutFraction = { integerText: text, fractionDigits: '' };
  const match = /^(.*)([.,])(\d*)$/.exec(text);
  if (!match) {
    return withoutFraction;
  }

  const [, integerText, separator, fractionDigits] = match;
  const isRepeated = integerText.includes(separator);
  const isAmbiguous = UNGROUPED_DIGITS.test(integerText) && fractionDigits.length === GROUP_LENGTH;
  const isGroupSeparator = isRepeated || (isAmbiguous && separator !== decimalSeparator);
  return isGroupSeparator ? withoutFraction : { integerText, fractionDigits };
}

function hasValidGrouping(integerText) {
  return [UNGROUPED_DIGITS, THOUSANDS_GROUPING, INDIAN_GROUPING].some((pattern) => pattern.test(integerText));
}

function hasTooManyDecimals(fractionDigits, decimalCount) {
  const excessDigits = fractionDigits.slice(decimalCount);
  if (excessDigits === '') {
    return false;
  }
  // Excess zeros don't change the value, unless they could be a thousands group, as in "1.000".
  return Number(excessDigits) !== 0 || fractionDigits.length === GROUP_LENGTH;
}

/**
 * Parses normalized `text` to an integer scaled by 10 ** `decimalCount`. Either "." or "," can be the
 * decimal mark; a lone one before exactly three digits is a decimal mark only if it is `decimalSeparator`.
 * Returns `{ value }` or `{ error }`: 'empty', 'negative', 'invalid' or 'tooManyDecimals'.
 */
export function parseDecimal(text, { decimalCount, decimalSeparator }) {
  if (text === '') {
    return { error: 'empty' };
  }
  if (NEGATIVE_NUMBER.test(text)) {
    return { error: 'negative' };
  }

  const { integerText, fractionDigits } = splitAtDecimalMark(text, decimalSeparator);
  if (!/\d/.test(text) || !hasValidGrouping(integerText)) {
    return { error: 'invalid' };
  }
  if (hasTooManyDecimals(fractionDigits, decimalCount)) {
    return { error: 'tooManyDecimals' };
  }

  const integerDigits = integerText.replace(/\D/g, '');
  const scaledFractionDigits = fractionDigits.slice(0, decimalCount).padEnd(decimalCount, '0');
  return { value: Number(integerDigits + scaledFractionDigits) };
}
