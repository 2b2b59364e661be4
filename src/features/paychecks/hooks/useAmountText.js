import { useState } from 'react';

import { useFormat } from '../../../hooks/useFormat';

/**
 * Binds a text input to `amount`. The typed text stays until something else changes `amount`. Empty or invalid
 * text calls `onChange(0)`, and invalid text also sets `errorMessage`.
 */
export function useAmountText(amount, onChange) {
  const { formatAmountInput, parseAmountInput } = useFormat();
  const [typedValue, setTypedValue] = useState(null);

  const text = typedValue?.amount === amount ? typedValue.text : formatAmountInput(amount || null);
  const { error, message } = parseAmountInput(text);

  function changeText(typedText) {
    const typedAmount = parseAmountInput(typedText).amount ?? 0;
    setTypedValue({ text: typedText, amount: typedAmount });
    onChange(typedAmount);
  }

  return { text, errorMessage: error === 'empty' ? undefined : message, changeText };
}
