import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Amount from '../../../../components/amounts/Amount';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import LineMarker from '../../../../components/LineMarker';
import Touchable from '../../../../components/Touchable';
import { size, spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlanner, usePlannerInput } from '../../hooks/usePlanner';
import { describeLine, describeOutcome } from '../../lineText';

function getCaption(line, { t, format }) {
  const outcome = describeOutcome(line, { t, format });
  if (outcome) return { text: outcome, color: 'textSecondary' };
  if (line.isCarried || line.isPastDue) return { text: describeLine(line, { t, format }), color: 'warning' };
  return { text: format.formatDate(line.dueDate), color: 'textSecondary' };
}

export default function EssentialRow({ line }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actions } = usePlanner();
  const amount = usePlannerInput(({ amounts }) => Math.max(amounts[line.key], line.requiredAmount));
  const isRaised = !line.isSkipped && amount > line.requiredAmount;
  const caption = getCaption(line, { t, format });

  function openSheet() {
    Keyboard.dismiss();
    actions.openEssentialSheet(line.key);
  }

  return (
    <Touchable accessibilityHint={t('paychecks.essentials.rowHint')} onPress={openSheet} style={styles.row}>
      <View style={styles.columns}>
        <LineMarker textVariant="bodySmall">
          <Icon icon={LockKeyhole} color="textSecondary" size={size.iconSmall} />
        </LineMarker>
        <View style={styles.wrappingLine}>
          <AppText variant="bodySmall" style={styles.text}>
            {line.name}
          </AppText>
          {/* After a long name, the caption and the amount move to the next line together. */}
          <View style={styles.wrappingLine}>
            <AppText variant="footnote" color={caption.color} style={[styles.text, styles.caption]}>
              {caption.text}
            </AppText>
            <Amount amount={amount} />
          </View>
        </View>
      </View>
      {line.fundedAmount > 0 && !line.isCarried && (
        <AppText variant="caption" color="textSecondary" align="right">
          {t('paychecks.essentials.funded', { amount: format.formatAmount(line.fundedAmount) })}
        </AppText>
      )}
      {isRaised && (
        <AppText variant="caption" color="primaryText" align="right">
          {t('paychecks.essentials.raised', { amount: format.formatAmount(amount - line.requiredAmount) })}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: size.minTouchTarget, paddingVertical: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md + spacing.xxs, paddingLeft: spacing.xxs },
  wrappingLine: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  caption: { flexGrow: 1 },
});
