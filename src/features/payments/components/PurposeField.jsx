import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../../components/form/Field';
import Radio from '../../../components/form/Radio';
import { radius, size, spacing } from '../../../constants/theme';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useTheme } from '../../../hooks/useTheme';
import { selectPlanIndex } from '../../../store/selectors/ledger';
import { getWordingKeys } from '../paymentWording';

/** Asks which of `options`, from `selectPaymentOptions`, a payment serves. `selectedId` is a commitment's id. */
export default function PurposeField({ options, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatDate } = useFormat();
  const { describeDueDate, describeObligation } = useCommitmentText();
  const { paychecksById } = usePlan(selectPlanIndex);
  const label = t('payments.purpose.label');

  function describeOption(option) {
    const isDebt = option.targetType === 'debt';
    if (option.dueMonth) return { label: describeObligation(option), hint: describeDueDate(option) };
    if (option.paycheckId) {
      return {
        label: isDebt ? t('payments.purpose.plannedExtra') : t('payments.purpose.planned'),
        hint: t('ledger.paycheck', { date: formatDate(paychecksById.get(option.paycheckId).date) }),
      };
    }
    return {
      label: t(getWordingKeys(option.target.kind).unplanned),
      hint: isDebt ? t('ledger.rows.extraPayment') : t('payments.purpose.unplannedHint'),
    };
  }

  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, { backgroundColor: colors.surfaceMuted }]}
      >
        {options.map((option, index) => (
          <Radio
            key={String(option.id)}
            detail={option.suggestedAmount && formatAmount(option.suggestedAmount)}
            isSelected={option.id === selectedId}
            onPress={() => onSelect(option)}
            style={index > 0 && [styles.dividedRow, { borderTopColor: colors.surface }]}
            {...describeOption(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  dividedRow: { borderTopWidth: size.divider },
});
