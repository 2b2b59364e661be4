import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { size, spacing } from '../../../constants/theme';
import { getMonth } from '../../../domain/dates';
import { getAprInForce } from '../../../domain/interest';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import DebtOwner from './DebtOwner';

// The window's width less the row's text column. A long balance wraps below the name and may fill that column.
const TEXT_INSET = 2 * (spacing.screenHorizontal + spacing.cardPadding) + size.iconTile + spacing.md;

/** A debt that is not paid off. */
export default function DebtRow({ debt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDueDay, formatPercent } = useFormat();
  const { width: windowWidth } = useWindowDimensions();
  const today = usePlan((state) => state.today);

  return (
    <ListRow
      leading={<IconTile icon={DEBT_ICONS[debt.type]} />}
      title={
        <View style={styles.line}>
          <AppText variant="label">{debt.name}</AppText>
          <Amount amount={debt.balance} variant="subheading" maxWidth={windowWidth - TEXT_INSET} />
        </View>
      }
      subtitle={t('debts.list.terms', {
        apr: formatPercent(getAprInForce(debt, getMonth(today))),
        minimum: formatAmount(debt.minimum),
        day: formatDueDay(debt.dueDay),
      })}
      onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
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
