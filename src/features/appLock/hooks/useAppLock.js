import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePreferences } from '../../../hooks/usePreferences';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** While `isEnabled`, locks at launch and in the background, and prompts once when the app becomes active. */
export function useAppLock(isEnabled) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { showToast } = useToast();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [hasFailed, setHasFailed] = useState(false);
  const shouldPromptRef = useRef(isEnabled);

  const { run: unlockApp, isRunning: isPrompting } = useAsyncAction(async () => {
    const outcome = await biometrics.authenticate({
      promptMessage: t('appLock.prompt'),
      cancelLabel: t('common.actions.cancel'),
    });
    setHasFailed(outcome === 'failed');
    if (outcome === 'success') setIsLocked(false);

    // No prompt can succeed without a device passcode, and removing the passcode required knowing it.
    if (outcome === 'notEnrolled') {
      setIsLocked(false);
      updatePreferences({ isAppLockEnabled: false });
      showToast(t('appLock.turnedOff'), { tone: 'info' });
    }
  });

  const lockApp = useEffectEvent(() => {
    Keyboard.dismiss();
    setIsLocked(true);
    // Android's passcode screen moves the app to the background, so cancelling it must not prompt again.
    shouldPromptRef.current = !isPrompting;
  });

  const promptOnce = useEffectEvent(() => {
    if (!shouldPromptRef.current) return;
    shouldPromptRef.current = false;
    unlockApp();
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    if (AppState.currentState === 'active') promptOnce();

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') lockApp();
      if (appState === 'active') promptOnce();
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked: isEnabled && isLocked, hasFailed, unlockApp };
}
