import { CURRENCIES, CURRENCY_CODES, getMinorUnitScale } from './currencies';
import { normalizeNumberText, parseDecimal } from './decimalText';

const MAX_MAJOR_UNITS = 10_000_000;

// Swiss, Nordic and Indian prices mark a whole amount with a dash: "20.-", "20,-", "20:-", "20/-".
const WHOLE_AMOUNT_SUFFIX = /(\d)[.,:/]-$/;
const CURRENCY_SIGN_OR_ISO_CODE = /[$£¥\u20a0-\u20bf]|^[A-Z]{3}$/;

/** Returns the lowercase code and symbols of `currency`, longest first so that "us$" matches before "$". */
function listCurrencyMarkers(currency) {
  const markers = [currency, ...CURRENCIES[currency].symbols].map((marker) => marker.toLowerCase());
  return markers.sort((left, right) => right.length - left.length);
}

function stripCurrencyMarkers(text, currency) {
  const markers = listCurrencyMarkers(currency);
  const lowercaseText = text.toLowerCase();
  const prefix = markers.find((marker) => lowercaseText.startsWith(marker)) ?? '';
  const suffix = markers.find((marker) => lowercaseText.endsWith(marker)) ?? '';
  return text.slice(prefix.length, text.length - suffix.length).trim();
}

function hasOtherCurrencyMarker(text, currency) {
  const marker = text.replace(/[\d ',.]/g, '');
  const isMarkerOf = (code) => listCurrencyMarkers(code).includes(marker.toLowerCase());
  if (!/\d/.test(text) || isMarkerOf(currency)) {
    return false;
  }
  return CURRENCY_SIGN_OR_ISO_CODE.test(marker) || CURRENCY_CODES.some(isMarkerOf);
}

/** Returns the largest amount that can be entered, in minor units of `currency`. */
export function getMaxAmount(currency) {
  return MAX_MAJOR_UNITS * getMinorUnitScale(currency);
}

/**
 * Parses typed or pasted `text` to minor units of `currency`. `decimalSeparator` is the region's.
 * Returns `{ amount }` or `{ error }`: 'empty', 'negative', 'invalid', 'tooManyDecimals', 'otherCurrency'
 * or 'tooLarge'.
 */
export function parseAmount(text, { currency, decimalSeparator }) {
  const unmarkedText = stripCurrencyMarkers(normalizeNumberText(text), currency);
  const numberText = unmarkedText.replace(WHOLE_AMOUNT_SUFFIX, '$1');
  const { decimalCount } = CURRENCIES[currency];
  const { value, error } = parseDecimal(numberText, { decimalCount, decimalSeparator });

  if (error === 'invalid' && hasOtherCurrencyMarker(numberText, currency)) {
    return { error: 'otherCurrency' };
  }
  if (error) {
    return { error };
  }
  return value > getMaxAmount(currency) ? { error: 'tooLarge' } : { amount: value };
}
