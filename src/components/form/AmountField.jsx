import { StyleSheet } from 'react-native';

import { useTextController } from '../../hooks/useTextController';
import AmountInput from './AmountInput';
import Field from './Field';
import InputFrame from './InputFrame';

/**
 * An amount field in the plan's currency. Its value is text: start from `formatAmountInput` and parse with
 * `fields.amount()`. `deps` names the fields to revalidate when it changes. Other props go to the TextInput.
 */
export default function AmountField({ control, name, label, hint, deps, ...textInputProps }) {
  const { inputProps, isFocused, error } = useTextController({ control, name, deps });

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        <AmountInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          isFullWidth
          style={styles.input}
          {...inputProps}
          {...textInputProps}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
});
