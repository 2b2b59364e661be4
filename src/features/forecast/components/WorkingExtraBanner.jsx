import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { SUGGESTED_YEAR_COUNT } from '../../../domain/payoff/solver';
import { useFormat } from '../../../hooks/useFormat';

/** Explains an `outcome` other than 'paidOff', and offers `suggestedExtra`. */
export default function WorkingExtraBanner({ outcome, suggestedExtra, isReadOnly, onChangeExtra }) {
  const { t } = useTranslation();
  const amount = useFormat().formatAmount(suggestedExtra);
  const action = {
    label: t('forecast.workingExtra.action', { amount }),
    onPress: () => onChangeExtra(suggestedExtra),
  };

  return (
    <Banner
      icon={Lightbulb}
      title={
        outcome === 'nonAmortizing'
          ? t('forecast.workingExtra.nonAmortizing')
          : t('forecast.workingExtra.exceedsHorizon')
      }
      message={t('forecast.workingExtra.message', { amount, yearCount: SUGGESTED_YEAR_COUNT })}
      action={isReadOnly ? undefined : action}
    />
  );
}
