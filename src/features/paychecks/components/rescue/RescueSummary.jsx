import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../../components/amounts/Amount';
import AppText from '../../../../components/AppText';
import SegmentedBar from '../../../../components/SegmentedBar';
import { spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import EditPaycheckButton from './EditPaycheckButton';

/** The total shortfall, and how far the paycheck goes. `rescue` is the result of `summarizeRescue`. */
export default function RescueSummary({ rescue, paycheckAmount, essentialsTotal }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const segments = [
    { variant: 'covered', value: rescue.coveredAmount },
    { variant: 'short', value: rescue.shortfall },
  ];

  return (
    <View style={styles.summary}>
      <View accessible style={styles.headline}>
        <AppText variant="footnote" color="textSecondary">
          {t('paychecks.rescue.stillNeeded')}
        </AppText>
        <Amount amount={rescue.shortfall} variant="display" />
        {!rescue.coveringPayday && (
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {t('paychecks.rescue.reassurance')}
          </AppText>
        )}
      </View>
      <SegmentedBar segments={segments} />
      <View style={styles.legend}>
        <EditPaycheckButton amount={paycheckAmount} />
        <AppText variant="footnote" color="textSecondary">
          {t('paychecks.rescue.essentialsTotal', { amount: formatAmount(essentialsTotal) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.xs },
  headline: { alignItems: 'center', paddingBottom: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
