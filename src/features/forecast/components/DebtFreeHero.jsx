import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import { spacing, typography } from '../../../constants/theme';
import { useForecastText } from '../hooks/useForecastText';

// The average advance of Inter Bold in a wide headline such as "November 2028", in em.
const CHARACTER_WIDTH = 0.61;

/** Shrinks the display font, at most to the heading's size, until `headline` fits in `availableWidth`. */
function getHeadlineStyle(headline, availableWidth) {
  const { display, heading } = typography;
  const fontSize = Math.min(display.fontSize, availableWidth / (headline.length * CHARACTER_WIDTH));
  if (fontSize <= heading.fontSize) return heading;
  return { ...display, fontSize, letterSpacing: display.letterSpacing * (fontSize / display.fontSize) };
}

/** The debt-free date of `forecast` with its gain over `minimumsForecast`, or else its `workingExtra`. */
export default function DebtFreeHero({ forecast, workingExtra, minimumsForecast }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { describeDateHeading, estimateSavings, formatEstimate } = useForecastText();
  const headline = describeDateHeading(forecast);
  const headlineStyle = getHeadlineStyle(headline, (width - 2 * spacing.screenHorizontal) / fontScale);

  function getBadgeProps() {
    if (workingExtra) {
      const amount = formatEstimate(workingExtra.smallestExtra);
      return { tone: 'warning', icon: SlidersHorizontal, label: t('forecast.hero.workingExtra', { amount }) };
    }

    const savings = estimateSavings(forecast, minimumsForecast);
    if (!savings) return { icon: TrendingDown, label: t('forecast.hero.minimumsUnpaid') };
    if (savings.monthCount > 0) {
      return { icon: TrendingDown, label: t('forecast.hero.sooner', { count: savings.monthCount }) };
    }
    if (savings.interest > 0) {
      return {
        icon: TrendingDown,
        label: t('forecast.hero.cheaper', { amount: formatEstimate(savings.interest) }),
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
        <AppText align="center" style={headlineStyle}>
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
