import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import AmountProgress from '../../../components/amounts/AmountProgress';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { useFormat } from '../../../hooks/useFormat';

export default function DebtProgressRow({ debt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormat();

  return (
    <ListRow
      leading={
        debt.isPaidOff ? <IconTile icon={Check} tone="success" /> : <IconTile icon={DEBT_ICONS[debt.type]} />
      }
      title={debt.name}
      subtitle={
        debt.isPaidOff
          ? t('debts.paidOffOn', { date: formatDate(debt.asOfDate) })
          : t('progress.amountToGo', { amount: formatAmount(debt.balance) })
      }
      hasChevron
      onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
    >
      <AmountProgress
        amount={debt.paidOffAmount}
        caption={t('progress.byDebt.ofTotal', { amount: formatAmount(debt.highestBalance) })}
        ratio={debt.paidOffRatio}
        label={t('progress.paidOff')}
      />
    </ListRow>
  );
}
