import { useTranslation } from 'react-i18next';

import MonthlyHistoryScreen from '../../../components/ledger/MonthlyHistoryScreen';
import { usePlan } from '../../../hooks/usePlan';
import { selectDebtHistory } from '../../../store/selectors/debts';
import DebtHistoryRow from '../components/DebtHistoryRow';

export default function DebtHistoryScreen({ route }) {
  const { t } = useTranslation();
  const rows = usePlan((state) => selectDebtHistory(state, route.params.debtId));

  return (
    <MonthlyHistoryScreen
      title={t('debts.history.title')}
      rows={rows}
      renderRow={(row) => <DebtHistoryRow row={row} />}
    />
  );
}
