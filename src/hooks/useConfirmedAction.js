import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useSheetDismissal } from './useSheetDismissal';

/**
 * Asks before the async function `action`, which may navigate or unmount its caller. Spread `sheetProps` on a
 * `ConfirmSheet` that shows `error`, and call `openSheet()`. `action` runs once the sheet has closed, and a
 * failure opens the sheet again.
 */
export function useConfirmedAction(action) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isRunning, error, clearError } = useAsyncAction(action);
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();

  function closeSheet() {
    setIsConfirming(false);
    clearError();
  }

  function confirmAction() {
    closeSheet();
    runAfterDismissal(run);
  }

  const sheetProps = {
    ...dismissalProps,
    isVisible: isConfirming || error !== null,
    onConfirm: confirmAction,
    onCancel: closeSheet,
  };
  return { sheetProps, isRunning, error, openSheet: () => setIsConfirming(true) };
}
