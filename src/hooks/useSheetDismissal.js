import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * On iOS, removing a sheet route while a `Sheet` above it is still closing can freeze the app. Spread
 * `dismissalProps` on that `Sheet`, hide it, and pass the navigation to `runAfterDismissal(action)`.
 */
export function useSheetDismissal() {
  const isPresentedRef = useRef(false);
  const pendingActionRef = useRef(null);

  function handleShow() {
    // Android has no dismissal event, and needs no delay.
    isPresentedRef.current = Platform.OS === 'ios';
  }

  function handleDismiss() {
    const pendingAction = pendingActionRef.current;
    isPresentedRef.current = false;
    pendingActionRef.current = null;
    pendingAction?.();
  }

  function runAfterDismissal(action) {
    if (isPresentedRef.current) pendingActionRef.current = action;
    else action();
  }

  return { dismissalProps: { onShow: handleShow, onDismiss: handleDismiss }, runAfterDismissal };
}
