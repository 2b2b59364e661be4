import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CheckIndicator from '../../../components/form/CheckIndicator';
import Icon from '../../../components/Icon';
import TextSlot from '../../../components/TextSlot';
import { spacing, typography } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { STRATEGY_COLORS } from '../chartSeries';
import { useForecastText } from '../hooks/useForecastText';
import StrategyLabel from './StrategyLabel';

const BORDER_WIDTH = 2;

/** A radio card with a strategy's rule, result and first target. */
export default function StrategyOption({ strategy, forecast, firstTarget, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeDuration, describeInterest } = useForecastText();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      <View>
        <View style={styles.header}>
          <StrategyLabel strategy={strategy} />
          <CheckIndicator isChecked={isSelected} />
        </View>
        <AppText variant="footnote" color="textSecondary">
          {strategy === 'avalanche' ? t('forecast.rules.avalanche') : t('forecast.rules.snowball')}
        </AppText>
      </View>
      <View style={styles.result}>
        <AppText variant={forecast.outcome === 'paidOff' ? 'heading' : 'label'}>
          {describeDuration(forecast)}
        </AppText>
        <TextSlot variant="footnote" color="textSecondary">
          {describeInterest(forecast)}
        </TextSlot>
      </View>
      <View style={styles.target}>
        <Icon icon={Target} color={STRATEGY_COLORS[strategy]} size={14} />
        <AppText
          variant="caption"
          color={STRATEGY_COLORS[strategy]}
          maxLineCount={2}
          style={styles.targetName}
        >
          {t('forecast.firstTarget', { name: firstTarget.name })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs + spacing.xxs,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: spacing.cardPadding - BORDER_WIDTH,
    paddingVertical: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  result: {
    minHeight: typography.heading.lineHeight + typography.footnote.lineHeight,
    justifyContent: 'center',
  },
  target: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  targetName: { flex: 1 },
});
