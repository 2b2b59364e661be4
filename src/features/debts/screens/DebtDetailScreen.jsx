import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import DetailTotal from '../../../components/amounts/DetailTotal';
import ShowAmountsButton from '../../../components/amounts/ShowAmountsButton';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import HistoryPreview from '../../../components/ledger/HistoryPreview';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import TargetOpenItems from '../../../components/ledger/TargetOpenItems';
import { usePlan } from '../../../hooks/usePlan';
import { selectDebt, selectDebtHistory } from '../../../store/selectors/debts';
import DebtActions from '../components/DebtActions';
import DebtHistoryRow from '../components/DebtHistoryRow';
import DebtNotice from '../components/DebtNotice';
import DebtOwner from '../components/DebtOwner';
import DebtTermsCard from '../components/DebtTermsCard';

export default function DebtDetailScreen({ navigation, route }) {
  const { debtId } = route.params;
  const { t } = useTranslation();
  const debt = usePlan((state) => selectDebt(state, debtId));
  const historyRows = usePlan((state) => selectDebtHistory(state, debtId));
  if (!debt) return <MissingTargetScreen />;

  const headerActions = (
    <>
      <ShowAmountsButton />
      {!debt.archived && (
        <IconButton
          icon={Pencil}
          label={t('debts.edit')}
          onPress={() => navigation.navigate('DebtEditor', { debtId })}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={debt.name} trailing={headerActions} />}>
      <DetailTotal label={t('debts.detail.balance')} amount={debt.balance} isPending={debt.isPending}>
        <DebtOwner debt={debt} />
      </DetailTotal>
      <DebtNotice debt={debt} />
      <DebtTermsCard debt={debt} />
      <DebtActions debt={debt} />
      <TargetOpenItems targetId={debtId} />
      <HistoryPreview
        title={t('debts.history.title')}
        rows={historyRows}
        renderRow={(row) => <DebtHistoryRow row={row} />}
        onSeeAll={() => navigation.navigate('DebtHistory', { debtId })}
      />
    </Screen>
  );
}
