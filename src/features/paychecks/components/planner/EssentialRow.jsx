import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Amount from '../../../../components/amounts/Amount';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import { size, spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlanner, usePlannerInput } from '../../hooks/usePlanner';
import { describeEssential } from '../../lineText';

export default function EssentialRow({ line }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actions } = usePlanner();
  const amount = usePlannerInput(({ amounts }) => Math.max(amounts[line.key], line.requiredAmount));
  const raisedAmount = amount - line.requiredAmount;
  const needsAttention = line.isCarried || line.isPastDue;

  function openSheet() {
    Keyboard.dismiss();
    actions.openEssentialSheet(line.key);
  }

  return (
    <Touchable accessibilityHint={t('paychecks.essentials.rowHint')} onPress={openSheet} style={styles.row}>
      <Icon icon={LockKeyhole} color="textSecondary" size={size.iconSmall} />
      <View style={styles.text}>
        <AppText variant="bodySmall" maxLineCount={2} style={styles.wrappingText}>
          {line.name}
        </AppText>
        <AppText
          variant="footnote"
          color={needsAttention ? 'warning' : 'textSecondary'}
          style={styles.wrappingText}
        >
          {needsAttention ? describeEssential(line, { t, format }) : format.formatDate(line.dueDate)}
        </AppText>
      </View>
      <View style={styles.amounts}>
        <Amount amount={amount} />
        {raisedAmount > 0 && (
          <AppText variant="caption" color="primaryText">
            {t('paychecks.essentials.raised', { amount: format.formatAmount(raisedAmount) })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + spacing.xxs,
    minHeight: size.minTouchTarget,
    paddingLeft: spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  wrappingText: { flexShrink: 1 },
  amounts: { alignItems: 'flex-end' },
});
