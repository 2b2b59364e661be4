import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useMemberName } from '../../../hooks/useMemberName';
import { getSpokenText } from '../../../i18n/amountMask';
import MemberBar from './MemberBar';

const APPEARANCES = {
  confirmedAmount: { variant: 'subheading', color: 'textPrimary', barHeight: size.progressBar },
  agreedAmount: { variant: 'label', color: 'textSecondary', barHeight: 4 },
};
// In characters. With a longer amount the label moves from between the amounts to above them.
const MAX_INLINE_AMOUNT_LENGTH = 10;
// An amount's part of the window's width.
const WIDTH_RATIOS = { inline: 0.26, stacked: 0.38 };

/** Sets the two `members` of a tally side by side. `field` is 'confirmedAmount' or 'agreedAmount'. */
export default function AmountComparison({ label, members, field }) {
  const { t } = useTranslation();
  const { formatAmount, getAmountParts } = useFormat();
  const getMemberName = useMemberName();
  const isLargeText = useIsLargeText();
  const { width: windowWidth } = useWindowDimensions();
  const { variant, color, barHeight } = APPEARANCES[field];

  const amounts = members.map((member) => member[field]);
  const longestAmountLength = getAmountParts(Math.max(...amounts)).text.length;
  const isStacked = isLargeText || longestAmountLength > MAX_INLINE_AMOUNT_LENGTH;
  const width = windowWidth * (isStacked ? WIDTH_RATIOS.stacked : WIDTH_RATIOS.inline);
  const amountProps = { variant, color, maxWidth: width, style: { width } };

  const description = t('agreements.balance.comparison', {
    label,
    firstName: getMemberName(members[0].id),
    firstAmount: formatAmount(amounts[0]),
    secondName: getMemberName(members[1].id),
    secondAmount: formatAmount(amounts[1]),
  });

  const labelText = (
    <AppText variant="footnote" color="textSecondary" align="center" style={!isStacked && styles.inlineLabel}>
      {label}
    </AppText>
  );

  return (
    <View accessible role="group" aria-label={getSpokenText(description)} style={styles.comparison}>
      {isStacked && labelText}
      <View style={styles.amounts}>
        <Amount amount={amounts[0]} {...amountProps} />
        {!isStacked && labelText}
        <Amount amount={amounts[1]} align="right" {...amountProps} />
      </View>
      <MemberBar members={members} values={amounts} height={barHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.sm },
  amounts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
  inlineLabel: { flex: 1 },
});
