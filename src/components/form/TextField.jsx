import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { fontScaleLimit, size, spacing, typography } from '../../constants/theme';
import { useTextController } from '../../hooks/useTextController';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Field from './Field';
import InputFrame from './InputFrame';
import { getInputTextStyle, getInputThemeProps } from './inputStyles';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false };
const PROPS_BY_TYPE = {
  text: { autoCapitalize: 'sentences', autoComplete: 'off' },
  givenName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'given-name' },
  email: { ...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM_PROPS, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_PROPS, autoComplete: 'new-password' },
};

/**
 * A text field. `type` selects the keyboard and autofill: 'text', 'givenName', 'email', 'password' or
 * 'newPassword'; the last two get a reveal button. `icon` is a leading Lucide icon and `trailing` an element.
 * Other props go to the TextInput, such as `multiline`, `placeholder`, or `returnKeyType="next"` with
 * `onSubmitEditing={() => form.setFocus('password')}`. Limit length in the schema: `maxLength` truncates.
 */
export default function TextField({
  control,
  name,
  label,
  hint,
  type = 'text',
  icon,
  trailing,
  ...textInputProps
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { inputProps, isFocused, error } = useTextController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';
  const { multiline, returnKeyType } = textInputProps;

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          maxFontSizeMultiplier={fontScaleLimit.max}
          returnKeyType={multiline ? undefined : 'done'}
          submitBehavior={returnKeyType === 'next' ? 'submit' : undefined}
          style={[getInputTextStyle(theme, 'body'), styles.input, multiline && styles.multilineInput]}
          {...getInputThemeProps(theme)}
          {...PROPS_BY_TYPE[type]}
          {...inputProps}
          {...textInputProps}
        />
        {trailing}
        {isPassword && (
          <Touchable
            aria-label={isRevealed ? t('forms.fields.hidePassword') : t('forms.fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <Icon icon={isRevealed ? EyeOff : Eye} color="textSecondary" />
          </Touchable>
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: spacing.md },
  multilineInput: { minHeight: 120, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  revealButton: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
