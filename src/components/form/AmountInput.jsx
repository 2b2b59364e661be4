import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import { fontScaleLimit, spacing, typography } from '../../constants/theme';
import { useFocusState } from '../../hooks/useFocusState';
import { useFormat } from '../../hooks/useFormat';
import { useKeypadProps } from '../../hooks/useKeypadProps';
import { useTheme } from '../../hooks/useTheme';
import { getSpokenText } from '../../i18n/amountMask';
import AppText from '../AppText';
import { getInputTextStyle, getInputThemeProps, inputStyles } from './inputStyles';

const PLACEHOLDER = '0';
const UNMARKED_NUMBER = /^[\d\s.,']*$/;

/**
 * The base of the amount inputs. It shows `value` as typed while focused or invalid, and formatted
 * otherwise. The formatted text lies under the input and never replaces `value`, because deleting digits
 * from "1,860" would leave "1,86", a different amount. The formatted text is masked while amounts are hidden.
 * Other props go to the TextInput.
 */
export default function AmountInput({
  ref,
  value,
  accessibilityHint,
  variant = 'body',
  fractionScale = 1,
  isFullWidth = false,
  paddingVertical = spacing.md,
  maxFontSizeMultiplier = fontScaleLimit.max,
  trailing,
  onFocus,
  onBlur,
  style,
  ...textInputProps
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const keypadProps = useKeypadProps(textInputProps.returnKeyType);
  const inputRef = useRef(null);
  const { isFocused, focusProps } = useFocusState({ onFocus, onBlur });
  useImperativeHandle(ref, () => inputRef.current);

  const { amount, error } = format.parseAmountInput(value);
  const parts = isFocused || error ? null : format.getAmountParts(amount);
  const needsSymbol = !parts && UNMARKED_NUMBER.test(value);
  const { fontSize, letterSpacing } = typography[variant];
  const fractionStyle = { fontSize: fontSize * fractionScale, letterSpacing: letterSpacing * fractionScale };
  const textProps = { variant, maxFontSizeMultiplier, numberOfLines: 1, 'aria-hidden': true };
  const symbolColor = value === '' ? 'textSecondary' : 'textPrimary';
  // Layout follows a keystroke by one frame, so the input overhangs by one character to avoid scrolling.
  const overhangStyle = { right: isFullWidth ? 0 : -fontSize };

  function renderSymbol(symbol) {
    return needsSymbol && symbol !== '' ? (
      <AppText {...textProps} color={symbolColor} style={[styles.text, styles.symbol]}>
        {symbol}
      </AppText>
    ) : null;
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={[styles.row, style]}
    >
      {renderSymbol(format.currencyPrefix)}
      <View style={[styles.valueContainer, { paddingVertical }, isFullWidth && styles.fullWidth]}>
        {parts ? (
          <AppText {...textProps} style={styles.text}>
            {parts.leading}
            <Text style={fractionStyle}>{parts.fraction}</Text>
            {parts.trailing}
          </AppText>
        ) : (
          <AppText
            {...textProps}
            color="textSecondary"
            style={[styles.text, value !== '' && styles.measuringText]}
          >
            {value || PLACEHOLDER}
          </AppText>
        )}
        <View style={[StyleSheet.absoluteFill, isFocused && overhangStyle]}>
          <TextInput
            ref={inputRef}
            accessibilityHint={getSpokenText(accessibilityHint)}
            // Screen readers speak the input's value even while it is drawn invisibly.
            value={format.areAmountsHidden && parts ? t('common.amounts.hidden') : value}
            inputMode="decimal"
            autoComplete="off"
            // Android selects at the first layout after focus. Without the overhang, that can follow a keystroke.
            selectTextOnFocus={!isFullWidth}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[
              getInputTextStyle(theme, variant),
              styles.text,
              styles.input,
              parts && inputStyles.invisible,
            ]}
            {...getInputThemeProps(theme)}
            {...keypadProps}
            {...focusProps}
            {...textInputProps}
          />
        </View>
      </View>
      {renderSymbol(format.currencySuffix)}
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  symbol: { flexShrink: 0 },
  valueContainer: { flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
  fullWidth: { flexGrow: 1 },
  text: { fontVariant: ['tabular-nums'] },
  // Sizes the container to the typed text, which the input draws.
  measuringText: { opacity: 0, paddingRight: 2 },
  input: { flex: 1 },
});
