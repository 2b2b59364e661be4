import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/feedback/Banner';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

/** Names the debt that an agreement is about, below an optional `badge`, and says when it is closed. */
export default function DebtHeading({ debt, badge }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const summary = t('agreements.detail.debtSummary', {
    balance: formatAmount(debt.balance),
    minimum: formatAmount(debt.minimum),
  });

  return (
    <View style={styles.heading}>
      {badge && <View style={styles.badge}>{badge}</View>}
      <ScreenTitle title={debt.name} message={summary} align="center" />
      {debt.archived && !debt.isPaidOff && <Banner message={t('agreements.detail.deleted')} />}
      {debt.isPaidOff && <Banner message={t('agreements.detail.paidOff')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  badge: { alignItems: 'center', paddingTop: spacing.sm },
});
