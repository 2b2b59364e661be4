import { StyleSheet, View } from 'react-native';

import { fractionScale, radius, size, spacing } from '../../constants/theme';
import { useFocusState } from '../../hooks/useFocusState';
import { useTheme } from '../../hooks/useTheme';
import AmountInput from './AmountInput';
import FocusRing from './FocusRing';

// The pill is drawn shorter than its touch target.
const PILL_INSET = 5;

/**
 * The amount pill at the end of a row. `value` is text: start from `formatAmountInput`, read it with
 * `parseAmountInput`. `label` is for screen readers. `error` outlines the pill; show the message under the
 * row with FieldError. Other props, such as `onChangeText`, go to the TextInput.
 */
export default function InlineAmountInput({ label, error, onFocus, onBlur, ...textInputProps }) {
  const { colors } = useTheme();
  const { isFocused, focusProps } = useFocusState({ onFocus, onBlur });

  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
        <FocusRing isFocused={isFocused} hasError={Boolean(error)} style={styles.ring} />
      </View>
      <AmountInput
        aria-label={label}
        accessibilityHint={error}
        variant="label"
        fractionScale={fractionScale.small}
        style={styles.input}
        {...focusProps}
        {...textInputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: 92, maxWidth: 224 },
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    bottom: PILL_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.sm,
  },
  ring: { borderRadius: radius.sm },
  input: {
    minHeight: size.minTouchTarget,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
});
