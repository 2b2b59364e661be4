import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import EstimateDisclaimer from '../../../components/EstimateDisclaimer';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectCountedDebts } from '../../../store/selectors/debts';
import { selectForecastDebts } from '../../../store/selectors/forecast';

/** Renders `children` when there is a forecast to show, and otherwise a screen that says why there is none. */
export default function ForecastGuard({ header, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFeatureLocked, openProRoute } = useProAccess();
  const hasDebts = usePlan(selectCountedDebts).length > 0;
  const hasBalance = usePlan(selectForecastDebts).length > 0;
  const isLocked = isFeatureLocked('forecast');
  if (hasBalance && !isLocked) return children;

  function getEmptyStateProps() {
    if (isLocked) {
      return {
        illustration: 'chart',
        title: t('forecast.locked.title'),
        message: t('forecast.locked.message'),
        action: {
          label: t('forecast.locked.action'),
          onPress: () => navigation.navigate('Paywall', { feature: 'forecast' }),
        },
      };
    }
    if (hasDebts) {
      return {
        illustration: 'allClear',
        title: t('forecast.debtFree.title'),
        message: t('forecast.debtFree.message'),
        action: {
          label: t('forecast.debtFree.action'),
          onPress: () => openProRoute('progress', 'DebtProgress'),
        },
      };
    }
    return {
      illustration: 'chart',
      title: t('forecast.empty.title'),
      message: t('forecast.empty.message'),
      action: {
        label: t('forecast.empty.action'),
        icon: Plus,
        onPress: () => navigation.navigate('DebtEditor'),
      },
    };
  }

  return (
    <Screen header={header}>
      <EmptyState {...getEmptyStateProps()} />
      <EstimateDisclaimer />
    </Screen>
  );
}
