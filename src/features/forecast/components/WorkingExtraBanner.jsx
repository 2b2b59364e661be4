import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import { getMinorUnitScale } from '../../../domain/currencies';
import { HORIZON_MONTH_COUNT } from '../../../domain/forecast';
import { findRoundedExtra } from '../../../domain/payoff/solver';
import { useFormat } from '../../../hooks/useFormat';

const SUGGESTED_YEAR_COUNT = 10;

/** For an `input` that does not pay off: the smallest extra that does, and one that does so in ten years. */
export default function WorkingExtraBanner({ input, isReadOnly, onChangeExtra }) {
  const { t } = useTranslation();
  const { currency, formatAmount } = useFormat();
  const { debts, strategy, startMonth, lumpSums } = input;

  // The result does not depend on `input.extraMonthly`, so a slider step must not repeat the search.
  const [smallestExtra, suggestedExtra] = useMemo(() => {
    const unit = getMinorUnitScale(currency);
    return [HORIZON_MONTH_COUNT, SUGGESTED_YEAR_COUNT * 12].map((monthCount) =>
      findRoundedExtra({ debts, strategy, startMonth, lumpSums }, { monthCount, unit }),
    );
  }, [debts, strategy, startMonth, lumpSums, currency]);

  const action = {
    label: t('forecast.workingExtra.action', { amount: formatAmount(suggestedExtra) }),
    onPress: () => onChangeExtra(suggestedExtra),
  };

  return (
    <Banner
      icon={Lightbulb}
      title={t('forecast.workingExtra.title', { amount: formatAmount(smallestExtra) })}
      message={t('forecast.workingExtra.message', {
        amount: formatAmount(suggestedExtra),
        yearCount: SUGGESTED_YEAR_COUNT,
      })}
      action={isReadOnly ? undefined : action}
    />
  );
}
