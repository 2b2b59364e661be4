import { StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFocusState } from '../../hooks/useFocusState';
import { useKeypadProps } from '../../hooks/useKeypadProps';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Field from './Field';
import InputFrame from './InputFrame';
import { getInputThemeProps, inputStyles } from './inputStyles';

const CODE_LENGTH = 6;
const BOX_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);
const PROPS_BY_TYPE = {
  numeric: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: { keyboardType: 'ascii-capable', autoCapitalize: 'characters', autoComplete: 'off' },
};

/**
 * Six boxes over one input. `type` is 'numeric' or 'alphanumeric'. `normalizeText(text)` receives all that
 * was typed, pasted or autofilled and returns the code so far, which goes to `onChangeText`.
 * `onComplete(code)` fires when a change yields six characters. `label` is for screen readers and `error` is
 * shown below. Other props go to the TextInput.
 */
export default function CodeInput({
  label,
  value,
  type = 'numeric',
  error,
  normalizeText,
  onChangeText,
  onComplete,
  ...textInputProps
}) {
  const theme = useTheme();
  const keypadProps = useKeypadProps();
  const { isFocused, focusProps } = useFocusState();
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text) {
    // A whole code pasted after earlier characters replaces them.
    const appendedText = text.startsWith(value) ? text.slice(value.length) : '';
    const appendedCode = normalizeText(appendedText);
    const code = appendedCode.length === CODE_LENGTH ? appendedCode : normalizeText(text);

    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {BOX_INDEXES.map((index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              hasError={Boolean(error)}
              style={[styles.box, index === CODE_LENGTH / 2 && styles.groupStart]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </InputFrame>
          ))}
        </View>
        {/* The opacity hides the caret. `caretHidden` would also disable Android's Paste menu. */}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={handleChangeText}
          autoCorrect={false}
          style={[StyleSheet.absoluteFill, inputStyles.reset, inputStyles.invisible]}
          {...getInputThemeProps(theme)}
          {...PROPS_BY_TYPE[type]}
          {...keypadProps}
          {...focusProps}
          {...textInputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 64, justifyContent: 'center', paddingHorizontal: 0 },
  groupStart: { marginLeft: spacing.sm },
});
