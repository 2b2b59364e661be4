import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Section from '../../../components/layout/Section';
import { spacing } from '../../../constants/theme';
import { STRATEGIES } from '../../../domain/forecast';
import { listPayoffOrder } from '../../../domain/payoff/comparison';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { STRATEGY_COLORS } from '../chartSeries';
import { useForecastText } from '../hooks/useForecastText';
import PayoffStep from './PayoffStep';
import StrategyLabel from './StrategyLabel';

const COLLAPSED_DEBT_COUNT = 5;

/** The order and months in which each strategy pays off `debts`, side by side. */
export default function PayoffOrderSection({ debts, forecasts }) {
  const { t } = useTranslation();
  const { getStrategyName } = useForecastText();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const isRow = !isLargeText && !isNarrowWindow;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? debts.length : Math.min(debts.length, COLLAPSED_DEBT_COUNT);
  const expandAction = { label: t('common.actions.seeAll'), onPress: () => setIsExpanded(true) };

  return (
    <Section
      title={t('forecast.order.title')}
      action={visibleCount < debts.length ? expandAction : undefined}
    >
      <Card style={[styles.card, isRow && styles.row]}>
        {STRATEGIES.map((strategy) => (
          <View key={strategy} style={[styles.column, isRow && styles.equalWidth]}>
            <StrategyLabel strategy={strategy} />
            <View
              role="list"
              aria-label={t('forecast.order.listLabel', { strategy: getStrategyName(strategy) })}
            >
              {listPayoffOrder(debts, forecasts[strategy])
                .slice(0, visibleCount)
                .map(({ debt, month }, index) => (
                  <PayoffStep
                    key={debt.id}
                    position={index + 1}
                    name={debt.name}
                    month={month}
                    color={STRATEGY_COLORS[strategy]}
                    isLast={index === visibleCount - 1}
                  />
                ))}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  equalWidth: { flex: 1 },
});
