import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fractionScale, size, spacing, typography } from '../../constants/theme';
import { useFocusState } from '../../hooks/useFocusState';
import { useFormat } from '../../hooks/useFormat';
import Icon from '../Icon';
import AmountInput from './AmountInput';
import FieldError from './FieldError';

const MAX_FONT_SCALE = 1.2;
const ICON_SLOT_WIDTH = spacing.sm + size.iconLarge;
const AVERAGE_CHARACTER_WIDTH = typography.display.fontSize * 0.6;

/** Estimates the width in points of the formatted `value` in the display variant. */
function estimateDisplayWidth(value, format) {
  const { amount, error } = format.parseAmountInput(value);
  if (error) {
    return value.length * AVERAGE_CHARACTER_WIDTH;
  }
  const { leading, fraction, trailing } = format.getUnmaskedAmountParts(amount);
  return (leading.length + fraction.length * fractionScale.large + trailing.length) * AVERAGE_CHARACTER_WIDTH;
}

/**
 * The large centred amount of a screen. `value` is text: start from `formatAmountInput`, read it with
 * `parseAmountInput`. `label` is for screen readers and `error` is shown below. Other props, such as
 * `onChangeText` and `autoFocus`, go to the TextInput. In a form, spread `useTextController`'s `inputProps`.
 */
export default function HeroAmountInput({ label, value, error, onFocus, onBlur, ...textInputProps }) {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { isFocused, focusProps } = useFocusState({ onFocus, onBlur });

  const displayWidth = estimateDisplayWidth(value, format) * Math.min(fontScale, MAX_FONT_SCALE);
  const availableWidth = width - 2 * (spacing.screenHorizontal + ICON_SLOT_WIDTH);

  return (
    <View style={styles.container}>
      <AmountInput
        aria-label={label}
        accessibilityHint={error}
        value={value}
        variant={displayWidth <= availableWidth ? 'display' : 'title'}
        fractionScale={fractionScale.large}
        paddingVertical={0}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        trailing={
          <View style={styles.iconSlot}>
            {!isFocused && <Icon icon={Pencil} color="textSecondary" size={18} />}
          </View>
        }
        style={styles.input}
        {...focusProps}
        {...textInputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  input: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: size.input,
    paddingLeft: ICON_SLOT_WIDTH,
  },
  iconSlot: {
    width: ICON_SLOT_WIDTH,
    paddingLeft: spacing.sm,
    paddingTop: spacing.xs,
    pointerEvents: 'none',
  },
});
