import { createDateFormatter } from './dateFormatter';
import { i18n } from './index';
import { createNumberFormatter } from './numberFormatter';

// The extension selects the Gregorian calendar and Latin digits, which stored dates and the parser use.
function buildLocale(languageCode, regionCode) {
  return [languageCode, regionCode, 'u-ca-gregory-nu-latn'].filter(Boolean).join('-');
}

/**
 * Returns the functions of `createNumberFormatter` and `createDateFormatter` as one object. Numbers follow
 * `region`, which is `{ languageCode, regionCode, hourCycle }`; dates and words follow `language`.
 */
export function createFormatter({ currency, language, region, today, areAmountsHidden = false }) {
  const t = i18n.getFixedT(language);
  const numberLocale = buildLocale(region.languageCode ?? language, region.regionCode);
  const dateLocale = buildLocale(language, region.regionCode);

  return {
    ...createNumberFormatter({ locale: numberLocale, currency, areAmountsHidden, t }),
    ...createDateFormatter({ locale: dateLocale, hourCycle: region.hourCycle, today, t }),
  };
}
