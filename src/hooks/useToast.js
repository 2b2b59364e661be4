import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `{ showToast, dismissToast }`. `showToast(message, { tone, action })` replaces the current toast.
 * `tone` is 'success' (default), 'info' or 'error'; `action` is `{ label, onPress }`, such as Undo.
 */
export function useToast() {
  return useContext(ToastContext);
}
