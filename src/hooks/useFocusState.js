import { useState } from 'react';

/** Tracks the focus of the input that receives `focusProps`, and calls the optional handlers. */
export function useFocusState({ onFocus, onBlur } = {}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return { isFocused, focusProps: { onFocus: handleFocus, onBlur: handleBlur } };
}
