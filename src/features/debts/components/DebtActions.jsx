import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { useRestoreDebt } from '../hooks/useRestoreDebt';
import ArchiveDebtButton from './ArchiveDebtButton';

export default function DebtActions({ debt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restoreDebt = useRestoreDebt();
  const openUpdateBalance = () => navigation.navigate('UpdateBalance', { debtId: debt.id });

  if (debt.archived) {
    return (
      <Button icon={ArchiveRestore} label={t('debts.detail.restore')} onPress={() => restoreDebt(debt)} />
    );
  }
  if (debt.isPaidOff) {
    return (
      <ButtonRow>
        <ArchiveDebtButton debt={debt} variant="primary" />
        <Button variant="secondary" label={t('debts.balance.title')} onPress={openUpdateBalance} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button label={t('debts.balance.title')} onPress={openUpdateBalance} />
      <Button
        variant="secondary"
        label={t('debts.detail.recordPayment')}
        onPress={() => navigation.navigate('ConfirmAction', { targetId: debt.id })}
      />
    </ButtonRow>
  );
}
