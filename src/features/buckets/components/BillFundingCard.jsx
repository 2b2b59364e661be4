import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import FactsCard from '../../../components/FactsCard';
import ListRow from '../../../components/lists/ListRow';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectNextObligation } from '../../../store/selectors/commitments';

/** The next obligation of `bill` and its funding. A bill without obligations shows its terms. */
export default function BillFundingCard({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMonth, formatMonthlyDay } = useFormat();
  const obligation = usePlan((state) => selectNextObligation(state, bill.id));

  if (!obligation) {
    const dueDay = formatMonthlyDay(bill.dueDay);
    return <FactsCard facts={[{ label: t('buckets.editor.dueDay'), value: dueDay }]} />;
  }

  const { targetId, dueMonth } = obligation;

  return (
    <FactsCard
      facts={[
        { label: t('buckets.detail.nextDue'), value: formatDate(obligation.dueDate) },
        { label: t('buckets.detail.funded'), value: <Amount amount={obligation.fundedAmount} /> },
        { label: t('buckets.detail.unfunded'), value: <Amount amount={obligation.unfundedAmount} /> },
      ]}
      footer={
        <ListRow
          title={t('buckets.detail.obligation', { month: formatMonth(dueMonth, 'name') })}
          subtitle={t('buckets.detail.obligationHint')}
          hasChevron
          style={styles.link}
          onPress={() => navigation.navigate('Obligation', { targetId, dueMonth })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0, marginVertical: -spacing.md },
});
