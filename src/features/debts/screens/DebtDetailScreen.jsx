import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import DetailTotal from '../../../components/DetailTotal';
import HistoryPreview from '../../../components/HistoryPreview';
import IconButton from '../../../components/IconButton';
import MissingTargetScreen from '../../../components/MissingTargetScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ShowAmountsButton from '../../../components/ShowAmountsButton';
import TargetOpenItems from '../../../components/TargetOpenItems';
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
