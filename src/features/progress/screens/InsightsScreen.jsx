import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import Card from '../../../components/Card';
import EstimateDisclaimer from '../../../components/EstimateDisclaimer';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import LapseBanner from '../../../components/pro/LapseBanner';
import { spacing } from '../../../constants/theme';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectCountedDebts } from '../../../store/selectors/debts';
import { selectInsights } from '../../../store/selectors/progress';
import EmptyProgressScreen from '../components/EmptyProgressScreen';
import InsightRow from '../components/InsightRow';
import InterestHero from '../components/InterestHero';

export default function InsightsScreen() {
  const { t } = useTranslation();
  const { isFeatureLocked } = useProAccess();
  const insights = usePlan(selectInsights);
  const hasDebts = usePlan(selectCountedDebts).length > 0;

  if (isFeatureLocked('insights') || (!hasDebts && insights.length === 0)) {
    return (
      <EmptyProgressScreen
        feature="insights"
        headerTitle={t('progress.insights.title')}
        title={t('progress.insights.empty.title')}
        message={t('progress.insights.empty.message')}
      />
    );
  }

  const interestCost = insights.find((insight) => insight.type === 'interestCost');
  const otherInsights = insights.filter((insight) => insight !== interestCost);
  const section = { key: 'insights', title: t('progress.insights.listTitle'), data: otherInsights };

  return (
    <ListScreen
      header={<ScreenHeader title={t('progress.insights.title')} trailing={<HideAmountsButton />} />}
      sections={otherInsights.length > 0 ? [section] : []}
      renderRow={(insight) => <InsightRow insight={insight} />}
      ListHeaderComponent={
        <>
          <LapseBanner feature="insights" />
          {interestCost && <InterestHero insight={interestCost} />}
        </>
      }
      ListEmptyComponent={
        <Card style={styles.allClear}>
          <EmptyState
            isCompact
            illustration="allClear"
            title={t('progress.insights.allClear.title')}
            message={t('progress.insights.allClear.message')}
          />
        </Card>
      }
      ListFooterComponent={<EstimateDisclaimer />}
    />
  );
}

const styles = StyleSheet.create({
  allClear: { marginBottom: spacing.lg },
});
