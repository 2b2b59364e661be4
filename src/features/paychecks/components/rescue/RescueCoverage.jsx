import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../../components/amounts/Amount';
import AppText from '../../../../components/AppText';
import { useFormat } from '../../../../hooks/useFormat';

/** How much of a Debt Rescue `item` the paycheck covers, and what stays short. */
export default function RescueCoverage({ item }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { coveredAmount, requiredAmount, shortfall } = item;
  const isShort = shortfall > 0;
  const partValues = { covered: formatAmount(coveredAmount), required: formatAmount(requiredAmount) };

  return (
    <View style={styles.coverage}>
      {isShort ? (
        <AppText variant="footnoteStrong" color="warning" align="right">
          <Trans
            i18nKey="paychecks.rescue.short"
            components={{ amount: <Amount amount={shortfall} color="warning" /> }}
          />
        </AppText>
      ) : (
        <Amount amount={coveredAmount} />
      )}
      <AppText variant="caption" color="textSecondary" align="right">
        {isShort ? t('paychecks.rescue.partlyCovered', partValues) : t('paychecks.rescue.covered')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  coverage: { alignItems: 'flex-end', gap: 1, maxWidth: '100%' },
});
