import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../../components/Badge';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

const PLANNED_KEYS = {
  equal: 'payments.comparison.matchesPlan',
  below: 'payments.comparison.belowPlan',
  above: 'payments.comparison.abovePlan',
};
const DUE_KEYS = {
  equal: 'payments.comparison.matchesDue',
  below: 'payments.comparison.belowDue',
  above: 'payments.comparison.aboveDue',
};

/** How `preview`, a result of `previewPayment`, compares with what is planned or due on `commitment`. */
export default function ComparisonBadge({ commitment, preview }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  if (commitment.suggestedAmount === null) return null;

  const keys = commitment.openAmount > 0 ? PLANNED_KEYS : DUE_KEYS;
  if (preview.remainder > 0) {
    return <Badge label={t(keys.below, { amount: formatAmount(preview.remainder) })} style={styles.badge} />;
  }
  const label = preview.excess > 0 ? t(keys.above, { amount: formatAmount(preview.excess) }) : t(keys.equal);
  return <Badge tone="success" icon={Check} label={label} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginTop: spacing.xs },
});
