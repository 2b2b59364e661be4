import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import { spacing, typography } from '../../../constants/theme';
import { useForecastText } from '../hooks/useForecastText';

// The average advance of Inter Bold, in em.
const CHARACTER_WIDTH = 0.56;

function getHeadlineVariant(headline, availableWidth) {
  const fitsOneLine = (variant) =>
    headline.length * CHARACTER_WIDTH * typography[variant].fontSize <= availableWidth;
  return ['display', 'title'].find(fitsOneLine) ?? 'heading';
}

/** The debt-free date of `forecast`, and what it gains over `minimumsForecast`. */
export default function DebtFreeHero({ forecast, minimumsForecast }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { describeDate, formatEstimate } = useForecastText();
  const headline = describeDate(forecast);
  const variant = getHeadlineVariant(headline, (width - 2 * spacing.screenHorizontal) / fontScale);

  function getBadgeProps() {
    if (forecast.outcome === 'nonAmortizing') {
      return { tone: 'warning', icon: TriangleAlert, label: t('forecast.hero.nonAmortizing') };
    }
    if (forecast.outcome === 'exceedsHorizon') {
      return { tone: 'warning', icon: TriangleAlert, label: t('forecast.hero.exceedsHorizon') };
    }
    if (minimumsForecast.outcome !== 'paidOff') {
      return { icon: TrendingDown, label: t('forecast.hero.minimumsUnpaid') };
    }

    const savedMonthCount = minimumsForecast.monthCount - forecast.monthCount;
    const savedInterest = minimumsForecast.totalInterest - forecast.totalInterest;
    if (savedMonthCount > 0) {
      return { icon: TrendingDown, label: t('forecast.hero.sooner', { count: savedMonthCount }) };
    }
    if (savedInterest > 0) {
      return {
        icon: TrendingDown,
        label: t('forecast.hero.cheaper', { amount: formatEstimate(savedInterest) }),
      };
    }
    return { icon: SlidersHorizontal, label: t('forecast.hero.addExtra') };
  }

  return (
    <View accessible style={styles.hero}>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('forecast.hero.label')}
      </AppText>
      <View style={styles.headline}>
        <AppText variant={variant} align="center">
          {headline}
        </AppText>
      </View>
      <Badge {...getBadgeProps()} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xxs, marginTop: -spacing.xs },
  // A constant height keeps the slider still while a drag changes the headline.
  headline: { minHeight: 2 * typography.heading.lineHeight, justifyContent: 'center' },
});
