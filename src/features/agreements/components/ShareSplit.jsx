import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { fontScaleLimit, spacing } from '../../../constants/theme';
import { splitAmount, TOTAL_SHARE } from '../../../domain/agreements/shares';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectMembers } from '../../../store/selectors/members';
import { useAgreementText } from '../hooks/useAgreementText';
import MemberBar from './MemberBar';
import MemberColumns from './MemberColumns';

/** Each member's percentage, and their part of the debt's `minimum`. */
export default function ShareSplit({ firstShare, minimum }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { formatShare } = useAgreementText();
  const members = usePlan(selectMembers);
  const shares = [firstShare, TOTAL_SHARE - firstShare];
  const amounts = splitAmount(minimum, firstShare);

  const renderDetails = (index) => (
    <>
      <AppText variant="title" maxFontSizeMultiplier={fontScaleLimit.title} style={styles.share}>
        {formatShare(shares[index])}
      </AppText>
      <AppText variant="footnote" color="textSecondary" align={index > 0 ? 'right' : 'left'}>
        {t('agreements.terms.monthlyAmount', { amount: formatAmount(amounts[index]) })}
      </AppText>
    </>
  );

  return (
    <View style={styles.split}>
      <MemberColumns members={members} renderDetails={renderDetails} />
      <MemberBar members={members} values={shares} />
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: spacing.md },
  share: { paddingTop: spacing.sm, fontVariant: ['tabular-nums'] },
});
