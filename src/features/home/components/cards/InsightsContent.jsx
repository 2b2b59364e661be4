import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CaptionedAmount from '../../../../components/amounts/CaptionedAmount';
import AppText from '../../../../components/AppText';
import { useInsightText } from '../../../../hooks/useInsightText';
import { usePlan } from '../../../../hooks/usePlan';
import { selectInsights } from '../../../../store/selectors/progress';
import CardMessage from './CardMessage';

function InsightSummary({ insight }) {
  const { title, caption } = useInsightText(insight);

  return (
    <View>
      <AppText variant="label">{title}</AppText>
      <CaptionedAmount amount={insight.amount} caption={caption} />
    </View>
  );
}

/** The most urgent insight, and the number of others. */
export default function InsightsContent() {
  const { t } = useTranslation();
  const [insight, ...otherInsights] = usePlan(selectInsights);

  if (!insight) {
    return (
      <CardMessage
        title={t('progress.insights.allClear.title')}
        message={t('progress.insights.allClear.message')}
      />
    );
  }
  return (
    <>
      <InsightSummary insight={insight} />
      {otherInsights.length > 0 && (
        <AppText variant="footnoteStrong" color="primaryText">
          {t('home.seeMore', { count: otherInsights.length })}
        </AppText>
      )}
    </>
  );
}
