import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { spacing } from '../../../constants/theme';
import { STRATEGIES } from '../../../domain/forecast';
import { getFirstTarget } from '../../../domain/payoff/comparison';
import { useForecastText } from '../hooks/useForecastText';
import ComparisonSummary from './ComparisonSummary';
import StrategyOption from './StrategyOption';

// In points at the regular text size. The options stack when two do not fit.
const MIN_OPTION_WIDTH = 152;

/** The choice between avalanche and snowball. A single debt has no order, so it gets only its result. */
export default function StrategyPicker({ input, comparison, onChange }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { describeResult } = useForecastText();
  const { debts } = input;

  return (
    <View style={styles.picker}>
      {debts.length === 1 ? (
        <RowGroup>
          <ListRow
            accessible
            leading={<IconTile icon={DEBT_ICONS[debts[0].type]} />}
            title={debts[0].name}
            subtitle={describeResult(comparison.forecasts[input.strategy])}
          />
        </RowGroup>
      ) : (
        <View role="radiogroup" aria-label={t('forecast.strategies.label')} style={styles.options}>
          {STRATEGIES.map((strategy) => (
            <View key={strategy} style={[styles.option, { flexBasis: MIN_OPTION_WIDTH * fontScale }]}>
              <StrategyOption
                strategy={strategy}
                forecast={comparison.forecasts[strategy]}
                firstTarget={getFirstTarget(input, strategy)}
                isSelected={strategy === input.strategy}
                onPress={() => onChange(strategy)}
              />
            </View>
          ))}
        </View>
      )}
      <ComparisonSummary debtCount={debts.length} comparison={comparison} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm + spacing.xxs, marginVertical: -spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: { flexGrow: 1, flexShrink: 1 },
});
