import { useTranslation } from 'react-i18next';

import { getDeviceFormatter } from '../i18n/deviceFormatter';
import { selectCurrency } from '../store/selectors/settings';
import { usePlan } from './usePlan';
import { usePreferences } from './usePreferences';

/**
 * Returns the formatter for the plan's currency, the app's language and the device's region. Its functions
 * are documented in i18n/numberFormatter.js and i18n/dateFormatter.js.
 */
export function useFormat() {
  const { i18n } = useTranslation();
  const currency = usePlan(selectCurrency);
  const today = usePlan((state) => state.today);
  const areAmountsHidden = usePreferences((state) => state.areAmountsHidden);
  return getDeviceFormatter({ currency, language: i18n.language, today, areAmountsHidden });
}
