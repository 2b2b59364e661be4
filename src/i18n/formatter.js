import { createDateFormatter } from './dateFormatter';
import { i18n } from './index';
import { createNumberFormatter } from './numberFormatter';

const GREGORIAN_CALENDAR_EXTENSION = 'u-ca-gregory';

function buildLocale(...subtags) {
  return subtags.filter(Boolean).join('-');
}

// The parser and the amount parts need Latin digits, so a locale with other digits yields to `language`.
function resolveNumberLocale(region, language) {
  const deviceLocale = buildLocale(region.languageCode ?? language, region.regionCode);
  const hasLatinDigits = new Intl.NumberFormat(deviceLocale).format(1) === '1';
  return hasLatinDigits ? deviceLocale : buildLocale(language, region.regionCode);
}

/**
 * Returns the functions of `createNumberFormatter` and `createDateFormatter` as one object. Numbers follow
 * `region`, which is `{ languageCode, regionCode, hourCycle }`; dates and words follow `language`.
 */
export function createFormatter({ currency, language, region, today, areAmountsHidden = false }) {
  const t = i18n.getFixedT(language);
  const numberLocale = resolveNumberLocale(region, language);
  const dateLocale = buildLocale(language, region.regionCode, GREGORIAN_CALENDAR_EXTENSION);

  return {
    ...createNumberFormatter({ locale: numberLocale, currency, areAmountsHidden, t }),
    ...createDateFormatter({ locale: dateLocale, hourCycle: region.hourCycle, today, t }),
  };
}
