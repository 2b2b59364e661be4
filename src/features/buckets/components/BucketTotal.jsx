import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DetailTotal from '../../../components/amounts/DetailTotal';
import IconTile from '../../../components/IconTile';
import { getBucketIcon } from '../../../constants/bucketIcons';
import { spacing } from '../../../constants/theme';
import { isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucketPlan } from '../../../store/selectors/bucketPlan';
import EssentialLabel from './EssentialLabel';

/** The hero figure of `bucket`: a bill's amount, what is saved, or what this pay period planned. */
export default function BucketTotal({ bucket }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const bucketPlan = usePlan(selectBucketPlan);

  function getFigure() {
    if (bucket.kind === 'bill') return { label: t('buckets.detail.eachMonth'), amount: bucket.amount };
    if (isSavingsKind(bucket.kind)) return { label: t('buckets.detail.saved'), amount: bucket.savedAmount };
    if (!bucketPlan) return { label: t('buckets.list.nothingPlanned'), amount: 0 };
    return {
      label: t('buckets.detail.plannedFrom', {
        count: bucketPlan.paycheckCount,
        date: formatDate(bucketPlan.startDate),
      }),
      amount: bucketPlan.totalsByBucketId.get(bucket.id)?.planned ?? 0,
    };
  }

  return (
    <View style={styles.total}>
      <IconTile icon={getBucketIcon(bucket)} tone={bucket.archived ? 'neutral' : 'info'} size={56} />
      <DetailTotal {...getFigure()} isPending={bucket.isPending}>
        {bucket.essential && <EssentialLabel label={t('buckets.editor.essential')} />}
      </DetailTotal>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: spacing.md },
});
