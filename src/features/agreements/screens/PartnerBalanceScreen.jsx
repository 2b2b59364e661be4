import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../../components/layout/ScreenHeader';
import CoupleFeatureGuard from '../../../components/pro/CoupleFeatureGuard';
import BalanceReport from '../components/BalanceReport';

export default function PartnerBalanceScreen() {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('agreements.balance.title')} />;
  const intro = {
    illustration: 'chart',
    title: t('agreements.balance.intro.title'),
    message: t('agreements.balance.intro.message'),
  };

  return (
    <CoupleFeatureGuard feature="partnerBalance" header={header} intro={intro}>
      <BalanceReport />
    </CoupleFeatureGuard>
  );
}
