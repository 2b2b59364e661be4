import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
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

const OptionHeading = memo(function OptionHeading({ strategy, isSelected }) {
  const { t } = useTranslation();

  return (
    <View>
      <View style={styles.header}>
        <StrategyLabel strategy={strategy} />
        <CheckIndicator isChecked={isSelected} />
      </View>
      <AppText variant="footnote" color="textSecondary">
        {strategy === 'avalanche' ? t('forecast.rules.avalanche') : t('forecast.rules.snowball')}
      </AppText>
    </View>
  );
});

const FirstTarget = memo(function FirstTarget({ name, color }) {
  const { t } = useTranslation();

  return (
    <View style={styles.target}>
      <Icon icon={Target} color={color} size={14} />
      <AppText variant="caption" color={color} maxLineCount={2} style={styles.targetName}>
        {t('forecast.firstTarget', { name })}
      </AppText>
    </View>
  );
});

/** A radio card with a strategy's rule, result and first target. Only the result changes on a slider step. */
export default function StrategyOption({ strategy, forecast, firstTarget, isSelected, onPress }) {
  const { colors } = useTheme();
  const { describeDuration, describeInterest } = useForecastText();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      <OptionHeading strategy={strategy} isSelected={isSelected} />
      <View style={styles.result}>
        <AppText variant={forecast.outcome === 'paidOff' ? 'heading' : 'label'}>
          {describeDuration(forecast)}
        </AppText>
        <TextSlot variant="footnote" color="textSecondary">
          {describeInterest(forecast)}
        </TextSlot>
      </View>
      <FirstTarget name={firstTarget.name} color={STRATEGY_COLORS[strategy]} />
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
