import { useTranslation } from 'react-i18next';

import { FormatContext } from '../hooks/useFormat';
import { usePlan } from '../hooks/usePlan';
import { usePreferences } from '../hooks/usePreferences';
import { getDeviceFormatter } from '../i18n/deviceFormatter';
import { selectCurrency } from '../store/selectors/settings';

/** Provides the formatter of `useFormat`, so that each amount and date needs no subscriptions of its own. */
export default function FormatProvider({ children }) {
  const { i18n } = useTranslation();
  const currency = usePlan(selectCurrency);
  const today = usePlan((state) => state.today);
  const areAmountsHidden = usePreferences((state) => state.areAmountsHidden);
  const formatter = getDeviceFormatter({ currency, language: i18n.language, today, areAmountsHidden });

  return <FormatContext value={formatter}>{children}</FormatContext>;
}
