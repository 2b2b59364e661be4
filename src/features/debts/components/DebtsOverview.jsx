import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import TabTotal from '../../../components/amounts/TabTotal';
import Banner from '../../../components/feedback/Banner';
import { findRecentPayoff } from '../../../domain/debts/recentPayoff';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectDebts, selectDebtTotals } from '../../../store/selectors/debts';

/** The total balance, a recent payoff for either partner to celebrate, and the entry to the forecast. */
export default function DebtsOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormat();
  const { openProRoute } = useProAccess();
  const { balance, minimumTotal, openDebtCount } = usePlan(selectDebtTotals);
  const recentPayoff = usePlan((state) => findRecentPayoff(selectDebts(state), state.today));

  const caption =
    openDebtCount === 0
      ? t('debts.list.allPaidOff')
      : t('debts.list.summary', { count: openDebtCount, amount: formatAmount(minimumTotal) });

  return (
    <>
      <TabTotal amount={balance} caption={caption} />
      {recentPayoff && (
        <Banner
          tone="success"
          icon={PartyPopper}
          isAnnounced={false}
          title={t('debts.paidOff.title', { name: recentPayoff.name })}
          message={t('debts.list.celebrate')}
          onPress={() => navigation.navigate('DebtPaidOff', { debtId: recentPayoff.id })}
        />
      )}
      {balance > 0 && (
        <Banner
          icon={TrendingDown}
          title={t('debts.list.forecastTitle')}
          message={t('debts.list.forecastMessage')}
          onPress={() => openProRoute('forecast', 'StrategyCompare')}
        />
      )}
    </>
  );
}
