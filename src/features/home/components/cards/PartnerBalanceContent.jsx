import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CaptionedAmount from '../../../../components/amounts/CaptionedAmount';
import MemberDot from '../../../../components/members/MemberDot';
import SegmentedBar from '../../../../components/SegmentedBar';
import { spacing } from '../../../../constants/theme';
import { getMonth } from '../../../../domain/dates';
import { listContributions } from '../../../../domain/home/contributions';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlan } from '../../../../hooks/usePlan';
import { selectIsPastComparison, selectPartnerBalance } from '../../../../store/selectors/partnerBalance';
import CardMessage from './CardMessage';

/** What each member has paid toward debt this month, with or without an agreement. */
export default function PartnerBalanceContent() {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormat();
  const getMemberName = useMemberName();
  const month = usePlan((state) => getMonth(state.today));
  const balance = usePlan((state) => selectPartnerBalance(state, month));
  const isPast = usePlan(selectIsPastComparison);
  const monthName = formatMonth(month, 'name');

  if (isPast) {
    return (
      <CardMessage
        title={t('home.cards.partnerBalance.past')}
        message={t('home.cards.partnerBalance.pastHint')}
      />
    );
  }
  if (!balance) {
    return (
      <CardMessage
        title={t('home.cards.partnerBalance.noPartner')}
        message={t('home.cards.partnerBalance.noPartnerHint')}
      />
    );
  }
  if (balance.total === 0) {
    return (
      <CardMessage
        title={t('home.cards.partnerBalance.none', { month: monthName })}
        message={t('home.cards.partnerBalance.noneHint')}
      />
    );
  }

  const contributions = listContributions(balance);

  return (
    <>
      <CaptionedAmount
        amount={balance.total}
        caption={t('home.cards.partnerBalance.total', { month: monthName })}
      />
      <SegmentedBar
        segments={contributions.map(({ colorKey, amount }) => ({ variant: colorKey, value: amount }))}
        height={spacing.sm}
      />
      <View style={styles.legend}>
        {contributions.map(({ id, amount }) => (
          <View key={id} style={styles.legendItem}>
            <MemberDot
              memberId={id}
              label={t('home.cards.partnerBalance.member', {
                name: getMemberName(id),
                amount: formatAmount(amount),
              })}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xxs,
  },
  legendItem: { maxWidth: '100%' },
});
