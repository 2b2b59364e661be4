const FALLBACK_CURRENCY = 'USD';

const EURO_REGIONS = 'AD AT BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM';

function listDollarSymbols(regionCode) {
  return ['$', `${regionCode}$`, `$${regionCode}`, `$ ${regionCode}`];
}

/**
 * Supported currencies by ISO 4217 code. `decimalCount` is the number of minor-unit digits, `symbols` are
 * the spellings accepted in typed amounts, and `regions` are the ISO 3166 codes that default to it.
 */
export const CURRENCIES = {
  USD: { decimalCount: 2, symbols: listDollarSymbols('US'), regions: ['US'] },
  EUR: { decimalCount: 2, symbols: ['€'], regions: EURO_REGIONS.split(' ') },
  GBP: { decimalCount: 2, symbols: ['£', '£GB', 'UK£'], regions: ['GB', 'GG', 'IM', 'JE'] },
  CAD: { decimalCount: 2, symbols: [...listDollarSymbols('CA'), 'C$'], regions: ['CA'] },
  AUD: { decimalCount: 2, symbols: [...listDollarSymbols('AU'), 'A$'], regions: ['AU'] },
  NZD: { decimalCount: 2, symbols: listDollarSymbols('NZ'), regions: ['NZ'] },
  CHF: { decimalCount: 2, symbols: ['Fr.', 'Fr', 'SFr.'], regions: ['CH', 'LI'] },
  SEK: { decimalCount: 2, symbols: ['kr', 'kr.', 'Skr'], regions: ['SE'] },
  NOK: { decimalCount: 2, symbols: ['kr', 'kr.', 'Nkr'], regions: ['NO'] },
  DKK: { decimalCount: 2, symbols: ['kr.', 'kr', 'Dkr'], regions: ['DK', 'FO', 'GL'] },
  PLN: { decimalCount: 2, symbols: ['zł', 'zl'], regions: ['PL'] },
  MXN: { decimalCount: 2, symbols: [...listDollarSymbols('MX'), 'Mex$'], regions: ['MX'] },
  BRL: { decimalCount: 2, symbols: ['R$', 'BR$'], regions: ['BR'] },
  ZAR: { decimalCount: 2, symbols: ['R'], regions: ['ZA'] },
  INR: { decimalCount: 2, symbols: ['₹', 'Rs', 'Rs.'], regions: ['IN'] },
  SGD: { decimalCount: 2, symbols: [...listDollarSymbols('SG'), 'S$'], regions: ['SG'] },
  PHP: { decimalCount: 2, symbols: ['₱', 'P'], regions: ['PH'] },
  JPY: { decimalCount: 0, symbols: ['¥', 'JP¥', '円'], regions: ['JP'] },
  BHD: { decimalCount: 3, symbols: ['BD', 'د.ب.', 'د.ب'], regions: ['BH'] },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);

/** Returns the number of minor units in one major unit of `currency`: 100 for USD, 1 for JPY. */
export function getMinorUnitScale(currency) {
  return 10 ** CURRENCIES[currency].decimalCount;
}

/** Returns the supported currency for a device locale, whose `currencyCode` and `regionCode` may be null. */
export function getDefaultCurrency({ currencyCode, regionCode }) {
  if (CURRENCY_CODES.includes(currencyCode)) {
    return currencyCode;
  }
  return CURRENCY_CODES.find((code) => CURRENCIES[code].regions.includes(regionCode)) ?? FALLBACK_CURRENCY;
}
