import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../../components/layout/ScreenHeader';
import CoupleFeatureGuard from '../../../components/pro/CoupleFeatureGuard';
import { usePlan } from '../../../hooks/usePlan';
import { selectAgreements } from '../../../store/selectors/agreements';
import { selectPartner } from '../../../store/selectors/members';
import BalanceReport from '../components/BalanceReport';

export default function PartnerBalanceScreen() {
  const { t } = useTranslation();
  const partner = usePlan(selectPartner);
  const hasEndedAgreements = usePlan(selectAgreements).some(({ status }) => status === 'ended');
  const header = <ScreenHeader title={t('agreements.balance.title')} />;
  const intro =
    !partner && hasEndedAgreements
      ? { title: t('agreements.balance.ended.title'), message: t('agreements.balance.ended.message') }
      : { title: t('agreements.balance.intro.title'), message: t('agreements.balance.intro.message') };

  return (
    <CoupleFeatureGuard feature="partnerBalance" header={header} intro={{ illustration: 'chart', ...intro }}>
      <BalanceReport />
    </CoupleFeatureGuard>
  );
}
