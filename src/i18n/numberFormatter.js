import { CURRENCIES, getMinorUnitScale } from '../domain/currencies';
import { getMaxAmount, parseAmount } from '../domain/money';
import { MILLI_PERCENT_SCALE, PERCENT_DECIMAL_COUNT } from '../domain/percent';
import { AMOUNT_MASK } from './amountMask';

const EXAMPLE_MAJOR_UNITS = 1250;
const THOUSAND = 1000;
const MILLION = 1_000_000;

function createCurrencyFormat(locale, currency, decimalCount) {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Returns the amount and percentage functions of a formatter. Every `amount` is in minor units. */
export function createNumberFormatter({ locale, currency, areAmountsHidden, t }) {
  const { decimalCount } = CURRENCIES[currency];
  const scale = getMinorUnitScale(currency);
  const exactFormat = createCurrencyFormat(locale, currency, decimalCount);
  const wholeFormat = createCurrencyFormat(locale, currency, 0);
  const compactFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: PERCENT_DECIMAL_COUNT,
  });

  // Hermes on iOS has no formatToParts, so the symbol and the separator are read from a sample.
  const sampleText = createCurrencyFormat(locale, currency, 1).format(1.5);
  const [, currencyPrefix, decimalSeparator, currencySuffix] = /^(.*)1(.)5(.*)$/.exec(sampleText);

  const addCurrencySymbol = (text) => `${currencyPrefix}${text}${currencySuffix}`;
  const maskedText = addCurrencySymbol(AMOUNT_MASK);

  // Intl prints negative zero with a minus sign.
  const convertToMajorUnits = (amount) => (amount === 0 ? 0 : amount / scale);

  /** Like `formatAmount`, but never masked. */
  function formatUnmaskedAmount(amount) {
    const currencyFormat = amount % scale === 0 ? wholeFormat : exactFormat;
    return currencyFormat.format(convertToMajorUnits(amount));
  }

  /** For sentences: "$265", "$1,860.25", or "$••••" while amounts are hidden. */
  function formatAmount(amount) {
    return areAmountsHidden ? maskedText : formatUnmaskedAmount(amount);
  }

  /** Like `getAmountParts`, but never masked. */
  function getUnmaskedAmountParts(amount) {
    const text = exactFormat.format(convertToMajorUnits(amount));
    if (decimalCount === 0) {
      return { leading: text, fraction: '', trailing: '', text };
    }
    const [, leading, fraction, trailing] = /^(.*\d)(\D\d+)(\D*)$/.exec(text);
    return { leading, fraction, trailing, text };
  }

  /** For smaller cents: `{ leading: '1 860', fraction: ',25', trailing: ' €', text: '1 860,25 €' }`. */
  function getAmountParts(amount) {
    if (areAmountsHidden) {
      return { leading: maskedText, fraction: '', trailing: '', text: maskedText };
    }
    return getUnmaskedAmountParts(amount);
  }

  /** For chart axes: "$750", "$30k", "$1.2M". */
  function formatCompactAmount(amount) {
    const majorUnits = convertToMajorUnits(amount);
    if (areAmountsHidden || majorUnits < THOUSAND) {
      return formatAmount(amount);
    }
    const compactText =
      majorUnits < MILLION
        ? t('forms.format.thousands', { value: compactFormat.format(majorUnits / THOUSAND) })
        : t('forms.format.millions', { value: compactFormat.format(majorUnits / MILLION) });
    return addCurrencySymbol(compactText);
  }

  /** The editable text of an amount input, never masked: "1860.25", "265", or "" for no amount. */
  function formatAmountInput(amount = null) {
    if (amount === null) {
      return '';
    }
    const fractionLength = amount % scale === 0 ? 0 : decimalCount;
    return convertToMajorUnits(amount).toFixed(fractionLength).replace('.', decimalSeparator);
  }

  function describeAmountError(error) {
    switch (error) {
      case 'empty':
        return t('forms.errors.amountEmpty');
      case 'negative':
        return t('forms.errors.amountNegative');
      case 'otherCurrency':
        return t('forms.errors.amountOtherCurrency', { currency });
      case 'tooLarge':
        return t('forms.errors.amountAboveMax', { max: formatUnmaskedAmount(getMaxAmount(currency)) });
      case 'tooManyDecimals':
        return decimalCount === 0
          ? t('forms.errors.amountNotWhole')
          : t('forms.errors.tooManyDecimals', { max: decimalCount });
      default:
        return t('forms.errors.amountInvalid', { example: exactFormat.format(EXAMPLE_MAJOR_UNITS) });
    }
  }

  /** Parses the text of an amount input. Returns `{ amount }`, or `{ error, message }` with user text. */
  function parseAmountInput(text) {
    const { amount, error } = parseAmount(text, { currency, decimalSeparator });
    return error ? { error, message: describeAmountError(error) } : { amount };
  }

  /** 24990 is "24.99%". */
  function formatPercent(milliPercent) {
    return percentFormat.format(milliPercent / (100 * MILLI_PERCENT_SCALE));
  }

  /** The editable text of a percentage input: "24.99", or "" for no value. */
  function formatPercentInput(milliPercent = null) {
    if (milliPercent === null) {
      return '';
    }
    return String(milliPercent / MILLI_PERCENT_SCALE).replace('.', decimalSeparator);
  }

  return {
    currency,
    currencyPrefix,
    currencySuffix,
    areAmountsHidden,
    formatAmount,
    formatUnmaskedAmount,
    getAmountParts,
    getUnmaskedAmountParts,
    formatCompactAmount,
    formatAmountInput,
    parseAmountInput,
    formatPercent,
    formatPercentInput,
  };
}
