import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastContext } from '../../hooks/useToast';
import Toast from './Toast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

// iOS presents modal routes above the root view, so only a window overlay is visible over them.
function ToastOverlay({ children }) {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

/** Shows the toasts of `useToast` over `children`. It needs the safe-area and keyboard providers above it. */
export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const contextValue = useMemo(
    () => ({
      showToast(message, { tone = 'success', action } = {}) {
        setToast((previousToast) => ({ id: (previousToast?.id ?? 0) + 1, message, tone, action }));
      },
      dismissToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const needsAttention = Boolean(toast.action) || toast.tone === 'error';
    const timeoutId = setTimeout(() => setToast(null), needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={contextValue}>
      {children}
      {toast && (
        <ToastOverlay key={toast.id}>
          <Toast
            message={toast.message}
            tone={toast.tone}
            action={toast.action}
            onDismiss={contextValue.dismissToast}
          />
        </ToastOverlay>
      )}
    </ToastContext>
  );
}
