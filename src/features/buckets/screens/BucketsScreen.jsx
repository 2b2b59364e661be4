import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import TabHeader from '../../../components/layout/TabHeader';
import ArchiveLink from '../../../components/ledger/ArchiveLink';
import { spacing } from '../../../constants/theme';
import { groupBy } from '../../../domain/arrays';
import { usePlan } from '../../../hooks/usePlan';
import { selectArchivedBuckets, selectBuckets } from '../../../store/selectors/buckets';
import BucketRow from '../components/BucketRow';
import BucketsOverview from '../components/BucketsOverview';
import EssentialLabel from '../components/EssentialLabel';
import FreeLimitMeter from '../components/FreeLimitMeter';
import { KIND_TEXT_KEYS } from '../kindTextKeys';

// Each section header and footer is a cell too, so the default of 10 would leave the first screen unfilled.
const INITIAL_CELL_COUNT = 20;

function buildSections(buckets, t) {
  return [...groupBy(buckets, (bucket) => bucket.kind)].map(([kind, data]) => ({
    key: kind,
    title: t(KIND_TEXT_KEYS[kind].section),
    trailing: data.every((bucket) => bucket.essential) && (
      <EssentialLabel label={t('buckets.list.essentials')} />
    ),
    data,
  }));
}

export default function BucketsScreen({ navigation }) {
  const { t } = useTranslation();
  const buckets = usePlan(selectBuckets);
  const archivedCount = usePlan((state) => selectArchivedBuckets(state).length);
  const hasBuckets = buckets.length > 0;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const addAction = { label: t('buckets.add'), onPress: () => navigation.navigate('BucketEditor') };
  const headerActions = hasBuckets && (
    <>
      <HideAmountsButton />
      <Button size="pill" variant="secondary" label={t('buckets.addShort')} onPress={addAction.onPress} />
    </>
  );

  return (
    <ListScreen
      ref={listRef}
      header={<TabHeader title={t('buckets.title')} trailing={headerActions} />}
      sections={buildSections(buckets, t)}
      renderRow={(bucket) => <BucketRow bucket={bucket} />}
      initialNumToRender={INITIAL_CELL_COUNT}
      ListHeaderComponent={hasBuckets ? <BucketsOverview /> : null}
      ListEmptyComponent={
        <EmptyState
          illustration="buckets"
          title={t('buckets.empty.title')}
          message={t('buckets.empty.message')}
          action={{ ...addAction, icon: Plus }}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {hasBuckets && <FreeLimitMeter />}
          <ArchiveLink
            title={t('buckets.archived.title')}
            count={archivedCount}
            onPress={() => navigation.navigate('ArchivedBuckets')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
