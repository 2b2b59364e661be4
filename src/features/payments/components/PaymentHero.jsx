import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import TargetTile from '../../../components/ledger/TargetTile';
import { spacing } from '../../../constants/theme';
import { sumBy } from '../../../domain/arrays';
import { useCommitmentText } from '../../../hooks/useCommitmentText';

function getBadgeProps(entry, t) {
  if (entry.conflicts.length > 0) {
    return { tone: 'warning', icon: TriangleAlert, label: t('ledger.conflict.badge') };
  }
  if (entry.isUndone) return { tone: 'neutral', icon: Undo2, label: t('payments.detail.undone') };
  if (entry.kind === 'skip') return { tone: 'neutral', icon: Minus, label: t('common.statuses.skipped') };
  if (entry.kind === 'withdrawal') return { tone: 'neutral', label: t('payments.detail.withdrawn') };
  return { tone: 'success', icon: Check, label: t('common.statuses.confirmed') };
}

/** The target, amount and status of `entry`. `lines` are the lines of `commitment` that it pays or skips. */
export default function PaymentHero({ entry, commitment, lines }) {
  const { t } = useTranslation();
  const { getTitle } = useCommitmentText();
  const amount = entry.kind === 'skip' ? sumBy(lines, 'skippedAmount') : entry.amount;
  const hasMovedMoney = entry.isCounted && entry.kind !== 'skip';

  return (
    <View style={styles.hero}>
      <TargetTile target={commitment.target} size={52} />
      <AppText variant="subheading" align="center" style={styles.title}>
        {getTitle(commitment)}
      </AppText>
      {amount > 0 && (
        <Amount amount={amount} variant="display" color={hasMovedMoney ? 'textPrimary' : 'textSecondary'} />
      )}
      <View style={styles.badges}>
        <Badge {...getBadgeProps(entry, t)} />
        {entry.isPending && <NotSyncedBadge />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  title: { paddingTop: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
