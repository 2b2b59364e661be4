import { useTranslation } from 'react-i18next';

import ArchivedRow from '../../../components/ledger/ArchivedRow';
import ArchiveScreen from '../../../components/ledger/ArchiveScreen';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectArchivedDebts } from '../../../store/selectors/debts';
import { useRestoreDebt } from '../hooks/useRestoreDebt';

export default function ArchivedDebtsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const restoreDebt = useRestoreDebt();
  const debts = usePlan(selectArchivedDebts);

  function renderRow(debt) {
    const description = debt.isPaidOff
      ? t('debts.paidOffOn', { date: formatDate(debt.asOfDate) })
      : t('debts.balanceLeft', { amount: formatAmount(debt.balance) });

    return (
      <ArchivedRow
        icon={DEBT_ICONS[debt.type]}
        name={debt.name}
        description={description}
        onOpen={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
        onRestore={() => restoreDebt(debt)}
      />
    );
  }

  return (
    <ArchiveScreen
      title={t('debts.archived.title')}
      description={t('debts.archived.description')}
      targets={debts}
      renderRow={renderRow}
    />
  );
}
