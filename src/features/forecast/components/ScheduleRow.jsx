import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/lists/ListRow';
import { radius, size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../hooks/useTheme';
import { useForecastText } from '../hooks/useForecastText';

/** One month of `buildPayoffSchedule`. Expanded, it shows what each debt gets. */
export default function ScheduleRow({ scheduleMonth, isExpanded, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth } = useFormat();
  const { formatEstimate } = useForecastText();
  const isLargeText = useIsLargeText();
  const { month, payment, interest, balance, lines } = scheduleMonth;
  const describeBalance = (amount) => t('forecast.schedule.left', { amount: formatEstimate(amount) });

  const badges = lines
    .filter((line) => line.balance === 0)
    .map(({ debt }) => (
      <Badge
        key={debt.id}
        icon={Flag}
        label={t('forecast.schedule.paidOff', { name: debt.name })}
        style={styles.badge}
      />
    ));

  function renderLine(line) {
    return (
      <View key={line.debt.id}>
        <View style={!isLargeText && styles.line}>
          <AppText variant="footnoteStrong" style={styles.debtName}>
            {line.debt.name}
          </AppText>
          <Amount
            amount={line.payment}
            variant="footnoteStrong"
            color={line.payment > line.debt.minimum ? 'primaryText' : 'textPrimary'}
          />
        </View>
        <AppText variant="footnote" color="textSecondary">
          {describeBalance(line.balance)}
        </AppText>
      </View>
    );
  }

  // The title and the subtitle each span the row, so that every month wraps alike on a narrow phone.
  return (
    <ListRow
      title={
        <View style={styles.row}>
          <View style={styles.month}>
            <AppText variant="label" style={styles.monthName}>
              {formatMonth(month, 'name')}
            </AppText>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={size.iconSmall} />
          </View>
          <Amount amount={payment} />
        </View>
      }
      subtitle={
        <View style={styles.row}>
          <AppText variant="footnote" color="textSecondary">
            {describeBalance(balance)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('forecast.interest', { amount: formatEstimate(interest) })}
          </AppText>
        </View>
      }
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      {(isExpanded || badges.length > 0) && (
        <>
          {badges}
          {isExpanded && (
            <View style={[styles.lines, { backgroundColor: colors.background }]}>
              {lines.map(renderLine)}
            </View>
          )}
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  month: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  monthName: { textTransform: 'capitalize' },
  badge: { alignSelf: 'flex-start' },
  lines: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  debtName: { flexShrink: 1 },
});
