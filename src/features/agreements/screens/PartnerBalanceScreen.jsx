import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../../components/layout/ScreenHeader';
import CoupleFeatureGuard from '../../../components/pro/CoupleFeatureGuard';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsPastComparison } from '../../../store/selectors/partnerBalance';
import BalanceReport from '../components/BalanceReport';

export default function PartnerBalanceScreen() {
  const { t } = useTranslation();
  const isPast = usePlan(selectIsPastComparison);
  const header = <ScreenHeader title={t('agreements.balance.title')} />;
  const intro = {
    illustration: 'chart',
    title: t('agreements.balance.intro.title'),
    message: t('agreements.balance.intro.message'),
  };

  // The key resets the period when a partner leaves or joins.
  return (
    <CoupleFeatureGuard feature="partnerBalance" header={header} intro={intro} hasHistory={isPast}>
      <BalanceReport key={String(isPast)} isPast={isPast} />
    </CoupleFeatureGuard>
  );
}
