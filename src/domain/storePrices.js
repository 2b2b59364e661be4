// Stores report prices in micros, millionths of a major unit, in a currency that may differ from the plan's.
export const MICROS_PER_MAJOR_UNIT = 1_000_000;
const MONTHS_PER_YEAR = 12;

/** Returns a twelfth of the annual price, in major units. */
export function getMonthlyEquivalent(annualPriceMicros) {
  return annualPriceMicros / MONTHS_PER_YEAR / MICROS_PER_MAJOR_UNIT;
}

/** Returns the annual plan's saving over twelve monthly payments, rounded down so that it never overstates. */
export function getAnnualSavingsPercent(annualPriceMicros, monthlyPriceMicros) {
  const twelveMonthsMicros = monthlyPriceMicros * MONTHS_PER_YEAR;
  const savedMicros = Math.max(twelveMonthsMicros - annualPriceMicros, 0);
  return Math.floor((savedMicros * 100) / twelveMonthsMicros);
}

/** Splits a store's price text around its two fraction digits, if it has them. */
export function splitDisplayPrice(displayPrice) {
  const match = /^(.*\d)([.,]\d{2})(\D*)$/.exec(displayPrice);
  if (!match) {
    return { leading: displayPrice, fraction: '', trailing: '' };
  }
  const [, leading, fraction, trailing] = match;
  return { leading, fraction, trailing };
}
