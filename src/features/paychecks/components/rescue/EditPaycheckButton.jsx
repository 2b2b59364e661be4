import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Avatar from '../../../../components/members/Avatar';
import Touchable from '../../../../components/Touchable';
import { size, spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlanner } from '../../hooks/usePlanner';

/** The earner and `amount` of the paycheck. Debt Rescue can open on defaults, so it leads back to the amount. */
export default function EditPaycheckButton({ amount }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { plan, actions } = usePlanner();

  return (
    <Touchable
      accessibilityHint={t('paychecks.rescue.editHint')}
      onPress={() => actions.setIsEditingAmount(true)}
      style={styles.button}
    >
      <Avatar memberId={plan.earnerId} size={size.avatarSmall} />
      <AppText variant="footnoteStrong" color="primaryText" style={styles.label}>
        {t('paychecks.rescue.paycheckTotal', { amount: formatAmount(amount) })}
      </AppText>
      <Icon icon={Pencil} color="primaryText" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding to the legend's height.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
});
