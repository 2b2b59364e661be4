import { useController } from 'react-hook-form';

import { useFocusState } from './useFocusState';

/** Binds a text input to a form field. `deps` names the fields to revalidate when this one changes. */
export function useTextController({ control, name, deps }) {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  // An empty field is validated on submit only, so that moving through a form raises no errors.
  const { isFocused, focusProps } = useFocusState({ onBlur: field.value === '' ? undefined : field.onBlur });

  return {
    isFocused,
    error: fieldState.error?.message,
    inputProps: {
      ref: field.ref,
      value: field.value,
      readOnly: field.disabled,
      onChangeText: field.onChange,
      ...focusProps,
    },
  };
}
