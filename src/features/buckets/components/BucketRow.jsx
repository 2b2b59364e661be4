import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconTile from '../../../components/IconTile';
import StatusLabel from '../../../components/ledger/StatusLabel';
import ListRow from '../../../components/lists/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import { getBucketIcon } from '../../../constants/bucketIcons';
import { spacing } from '../../../constants/theme';
import { usePlan } from '../../../hooks/usePlan';
import { selectPlannedTotals } from '../../../store/selectors/bucketPlan';
import { selectReadOnlyBucketIds } from '../../../store/selectors/entitlement';
import { useBucketSubtitle } from '../hooks/useBucketSubtitle';

const AMOUNT_COLORS = {
  assigned: 'textPrimary',
  partial: 'textPrimary',
  confirmed: 'success',
  skipped: 'textSecondary',
};

function PlannedAmount({ totals }) {
  const { status, planned, actual } = totals;

  return (
    <>
      <Amount amount={status === 'confirmed' ? actual : planned} color={AMOUNT_COLORS[status]} />
      <StatusLabel status={status} />
    </>
  );
}

/** A bucket with what the current pay period assigned to it. */
export default function BucketRow({ bucket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subtitle, isPastDue } = useBucketSubtitle(bucket);
  const totals = usePlan((state) => selectPlannedTotals(state, bucket.id));
  const isReadOnly = usePlan((state) => selectReadOnlyBucketIds(state).has(bucket.id));

  return (
    <ListRow
      leading={<IconTile icon={getBucketIcon(bucket)} tone={isReadOnly ? 'neutral' : 'info'} />}
      title={bucket.name}
      subtitle={
        <>
          <AppText variant="footnote" color={isPastDue ? 'warning' : 'textSecondary'}>
            {subtitle}
          </AppText>
          {(isReadOnly || bucket.isPending) && (
            <View style={styles.badges}>
              {isReadOnly && <Badge tone="neutral" icon={Lock} label={t('buckets.readOnly.badge')} />}
              {bucket.isPending && <NotSyncedBadge />}
            </View>
          )}
        </>
      }
      trailing={totals && <PlannedAmount totals={totals} />}
      onPress={() => navigation.navigate('BucketDetail', { bucketId: bucket.id })}
    >
      {bucket.progressRatio !== null && (
        <ProgressBar
          progress={bucket.progressRatio}
          label={t('buckets.detail.progress')}
          height={spacing.sm}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.xs },
});
