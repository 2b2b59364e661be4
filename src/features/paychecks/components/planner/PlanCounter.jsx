import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../../components/amounts/Amount';
import AppText from '../../../../components/AppText';
import { fontScaleLimit, typography } from '../../../../constants/theme';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useFormat } from '../../../../hooks/useFormat';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { getSpokenText } from '../../../../i18n/amountMask';

// Lets the screen reader echo a run of keystrokes before the total interrupts it.
const ANNOUNCEMENT_DELAY_MS = 500;
const MIN_WIDTH = 150;

const LEFT_KEYS = { labelKey: 'paychecks.counter.left', spokenKey: 'paychecks.leftToAssign' };
const APPEARANCES_BY_STATUS = {
  empty: { ...LEFT_KEYS, color: 'textSecondary', hintKey: 'paychecks.counter.emptyHint' },
  under: { ...LEFT_KEYS, color: 'primaryText', hintKey: 'paychecks.counter.unbalancedHint' },
  invalid: { ...LEFT_KEYS, color: 'primaryText', hintKey: 'paychecks.counter.invalidHint' },
  balanced: { ...LEFT_KEYS, color: 'textPrimary', hintKey: 'paychecks.counter.balancedHint' },
  over: {
    labelKey: 'paychecks.counter.over',
    spokenKey: 'paychecks.counter.overSpoken',
    color: 'warning',
    hintKey: 'paychecks.counter.unbalancedHint',
  },
  short: {
    labelKey: 'paychecks.counter.short',
    spokenKey: 'paychecks.counter.shortSpoken',
    color: 'warning',
    hintKey: 'paychecks.counter.shortHint',
  },
};

/** The left-to-assign counter, announced to screen readers. `status` and `amount` come from `usePlanStatus`. */
export default function PlanCounter({ status, amount }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { labelKey, spokenKey, hintKey, color } = APPEARANCES_BY_STATUS[status];
  const spokenText = t(spokenKey, { amount: format.getAmountParts(amount).text });
  const hint = t(hintKey, { zero: format.formatUnmaskedAmount(0) });
  // A hidden total sounds the same at every amount, so the hint says whether the plan balances.
  useAnnouncement(format.areAmountsHidden ? hint : spokenText, { debounceMs: ANNOUNCEMENT_DELAY_MS });

  // The footer is pinned above the keyboard, so large text is limited and keeps only a hint about an error.
  const isHintVisible = !isLargeText || status === 'invalid';
  const scaleProps = isLargeText && { maxFontSizeMultiplier: fontScaleLimit.title };
  const amountElement = (
    <Amount amount={amount} variant="heading" color={color} maxWidth={MIN_WIDTH} {...scaleProps} />
  );

  return (
    <View
      accessible
      role="status"
      aria-label={getSpokenText(spokenText)}
      accessibilityHint={hint}
      style={[styles.counter, isLargeText && styles.fullWidth]}
    >
      <AppText variant="footnoteStrong" style={styles.total} {...scaleProps}>
        <Trans i18nKey={labelKey} components={{ amount: amountElement }} />
      </AppText>
      {isHintVisible && (
        <AppText variant="footnote" color={status === 'invalid' ? 'error' : 'textSecondary'}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 3, flexShrink: 1, flexBasis: MIN_WIDTH },
  fullWidth: { flexBasis: '100%' },
  total: { lineHeight: typography.heading.lineHeight },
});
