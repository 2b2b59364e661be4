import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import DetailTotal from '../../../components/amounts/DetailTotal';
import Badge from '../../../components/Badge';
import { spacing } from '../../../constants/theme';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import { useFormat } from '../../../hooks/useFormat';
import AmountBreakdown from './AmountBreakdown';

function describeHeadline(obligation, t) {
  if (obligation.isNotDue) return { label: t('payments.obligation.notDue'), amount: 0 };
  if (obligation.unpaidAmount === 0 && obligation.paidAmount > 0) {
    return { label: t('payments.obligation.paid'), amount: obligation.paidAmount };
  }
  return { label: t('payments.obligation.stillToPay'), amount: obligation.unpaidAmount };
}

/** What is left to pay on `obligation`, and how much of it is confirmed, planned and unfunded. */
export default function ObligationSummary({ obligation }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { describeDueDate } = useCommitmentText();
  const openPart = obligation.isSetAside ? 'setAside' : 'open';
  const unfundedPart = obligation.shortfall > 0 ? 'short' : 'unfunded';
  const amounts = {
    confirmed: obligation.paidAmount,
    [openPart]: obligation.openAmount,
    [unfundedPart]: obligation.unfundedAmount,
  };
  const hasSeveralParts = Object.values(amounts).filter((partAmount) => partAmount > 0).length > 1;

  return (
    <>
      <DetailTotal {...describeHeadline(obligation, t)} isPending={obligation.isPending}>
        {obligation.isNotDue && (
          <Badge
            tone="neutral"
            label={t('payments.obligation.usualAmount', { amount: formatAmount(obligation.originalAmount) })}
            style={styles.badge}
          />
        )}
        {obligation.unpaidAmount > 0 && (
          <Badge
            tone={obligation.isPastDue ? 'warning' : 'neutral'}
            label={describeDueDate(obligation)}
            style={styles.badge}
          />
        )}
      </DetailTotal>
      {hasSeveralParts && <AmountBreakdown amounts={amounts} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xxs },
});
