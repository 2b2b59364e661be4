import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Amount from '../../../components/Amount';
import AppText from '../../../components/AppText';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import MemberBar from './MemberBar';

const APPEARANCES = {
  confirmedAmount: { variant: 'subheading', color: 'textPrimary', barHeight: size.progressBar },
  agreedAmount: { variant: 'label', color: 'textSecondary', barHeight: 4 },
};
// Leaves room for the label between the two amounts.
const AMOUNT_WINDOW_RATIO = 0.26;

/** Sets the two `members` of a tally side by side. `field` is 'confirmedAmount' or 'agreedAmount'. */
export default function AmountComparison({ label, members, field }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const getMemberName = useMemberName();
  const maxWidth = useWindowDimensions().width * AMOUNT_WINDOW_RATIO;
  const { barHeight, ...amountProps } = APPEARANCES[field];
  const amounts = members.map((member) => member[field]);
  const description = t('agreements.balance.comparison', {
    label,
    firstName: getMemberName(members[0].id),
    firstAmount: formatAmount(amounts[0]),
    secondName: getMemberName(members[1].id),
    secondAmount: formatAmount(amounts[1]),
  });

  return (
    <View accessible role="group" aria-label={description} style={styles.comparison}>
      <View style={styles.amounts}>
        <Amount amount={amounts[0]} maxWidth={maxWidth} style={{ width: maxWidth }} {...amountProps} />
        <AppText
          variant="footnote"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
        <Amount
          amount={amounts[1]}
          maxWidth={maxWidth}
          align="right"
          style={{ width: maxWidth }}
          {...amountProps}
        />
      </View>
      <MemberBar values={amounts} height={barHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.sm },
  amounts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
