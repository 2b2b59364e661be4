import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import EstimateDisclaimer from '../../../components/EstimateDisclaimer';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import LapseBanner from '../../../components/pro/LapseBanner';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectCountedDebts } from '../../../store/selectors/debts';
import BalanceChartCard from '../components/BalanceChartCard';
import DebtProgressRow from '../components/DebtProgressRow';
import EmptyProgressScreen from '../components/EmptyProgressScreen';
import MilestonesSection from '../components/MilestonesSection';
import PaidOffTotal from '../components/PaidOffTotal';
import PlanStandingCard from '../components/PlanStandingCard';

export default function DebtProgressScreen() {
  const { t } = useTranslation();
  const { isFeatureLocked } = useProAccess();
  const debts = usePlan(selectCountedDebts).filter((debt) => debt.highestBalance > 0);

  if (isFeatureLocked('progress') || debts.length === 0) {
    return (
      <EmptyProgressScreen
        feature="progress"
        headerTitle={t('progress.title')}
        title={t('progress.empty.title')}
        message={t('progress.empty.message')}
      />
    );
  }

  return (
    <ListScreen
      header={<ScreenHeader title={t('progress.title')} trailing={<HideAmountsButton />} />}
      sections={[{ key: 'debts', title: t('progress.byDebt.title'), data: debts }]}
      renderRow={(debt) => <DebtProgressRow debt={debt} />}
      ListHeaderComponent={
        <>
          <PaidOffTotal isPending={debts.some((debt) => debt.isPending)} />
          <LapseBanner feature="progress" />
          <BalanceChartCard />
          {debts.some((debt) => debt.balance > 0) && <PlanStandingCard />}
          <MilestonesSection />
        </>
      }
      ListFooterComponent={<EstimateDisclaimer />}
    />
  );
}
