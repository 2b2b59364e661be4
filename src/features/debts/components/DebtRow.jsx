import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { spacing } from '../../../constants/theme';
import { getMonth } from '../../../domain/dates';
import { getAprInForce } from '../../../domain/interest';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import DebtOwner from './DebtOwner';

// A long balance wraps below the name, so it may take the row's text width on a 320-point screen.
const MAX_BALANCE_WIDTH = 200;

export default function DebtRow({ debt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate, formatDueDay, formatPercent } = useFormat();
  const today = usePlan((state) => state.today);
  const openDetail = () => navigation.navigate('DebtDetail', { debtId: debt.id });

  if (debt.isPaidOff) {
    return (
      <ListRow
        leading={<IconTile icon={Check} tone="success" />}
        title={debt.name}
        subtitle={t('debts.list.paidOff', {
          amount: formatAmount(debt.paidOffAmount),
          date: formatDate(debt.asOfDate),
        })}
        trailing={debt.isPending && <NotSyncedBadge />}
        hasChevron
        onPress={openDetail}
      />
    );
  }

  return (
    <ListRow
      leading={<IconTile icon={DEBT_ICONS[debt.type]} />}
      title={
        <View style={styles.line}>
          <AppText variant="label">{debt.name}</AppText>
          <Amount amount={debt.balance} variant="subheading" maxWidth={MAX_BALANCE_WIDTH} />
        </View>
      }
      subtitle={t('debts.list.terms', {
        apr: formatPercent(getAprInForce(debt, getMonth(today))),
        minimum: formatAmount(debt.minimum),
        day: formatDueDay(debt.dueDay),
      })}
      onPress={openDetail}
    >
      <View style={[styles.line, styles.statusLine]}>
        <DebtOwner debt={debt} />
        {debt.needsLenderBalance && <Badge tone="success" label={t('debts.list.confirmPayoff')} />}
        {debt.isStale && !debt.needsLenderBalance && (
          <Badge tone="warning" icon={Clock} label={t('debts.list.recheck')} />
        )}
        {debt.isPending && <NotSyncedBadge />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  statusLine: { rowGap: spacing.sm },
});
