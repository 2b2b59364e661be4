import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import StatusIcon from '../../../components/ledger/StatusIcon';
import { scaleWithText } from '../../../components/scaleWithText';
import SegmentedBar from '../../../components/SegmentedBar';
import { radius, size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';

const MARK_SIZE = 14;
const DOT_MARGIN = 1;

const PARTS = [
  { name: 'confirmed', variant: 'confirmed', labelKey: 'payments.breakdown.confirmed' },
  { name: 'open', variant: 'assigned', labelKey: 'payments.breakdown.open' },
  { name: 'setAside', variant: 'covered', labelKey: 'payments.breakdown.setAside' },
  { name: 'skipped', variant: 'skipped', labelKey: 'payments.breakdown.skipped' },
  { name: 'short', variant: 'short', labelKey: 'payments.breakdown.short' },
  { name: 'unfunded', variant: 'empty', labelKey: 'ledger.rows.leftToFund' },
];

function LegendMark({ variant }) {
  const { colors } = useTheme();
  const markSize = scaleWithText(MARK_SIZE, size.iconLarge);
  const dotStyle = { width: markSize - 2 * DOT_MARGIN, backgroundColor: colors.primary };

  if (variant === 'covered') return <View style={[styles.dot, dotStyle]} />;
  if (variant === 'short') return <Icon icon={CircleDashed} color="warning" size={MARK_SIZE} />;
  if (variant === 'empty') return <Icon icon={CircleDashed} color="textSecondary" size={MARK_SIZE} />;
  return <StatusIcon status={variant} size={markSize} />;
}

/** A segmented bar and its legend. `amounts` maps any `name` of `PARTS` to an amount. */
export default function AmountBreakdown({ amounts }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const segments = PARTS.map((part) => ({ ...part, value: amounts[part.name] })).filter(
    ({ value }) => value > 0,
  );

  return (
    <View style={styles.breakdown}>
      <SegmentedBar segments={segments} />
      <View style={[styles.legend, segments.length <= 3 && styles.spreadLegend]}>
        {segments.map(({ variant, labelKey, value }) => (
          <View key={variant} style={[styles.legendItem, segments.length > 3 && styles.halfWidth]}>
            <LegendMark variant={variant} />
            <AppText variant="caption" color="textSecondary" style={styles.legendText}>
              {t(labelKey, { amount: formatAmount(value) })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 6 },
  spreadLegend: { justifyContent: 'space-between' },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  halfWidth: { minWidth: '48%' },
  legendText: { flexShrink: 1 },
  dot: { aspectRatio: 1, margin: DOT_MARGIN, borderRadius: radius.full },
});
