import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSheetDismissal } from './useSheetDismissal';

/**
 * Asks before any button or gesture removes the screen while `isDirty`. Render
 * `<ConfirmSheet {...promptProps} />`, and call `skipPrompt()` after a successful save, before navigating.
 */
export function useDiscardPrompt(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isPromptSkippedRef = useRef(false);
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();

  // A prevented swipe back would present the prompt during the cancelled transition, which can freeze iOS.
  useEffect(() => {
    if (!isDirty) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isDirty, navigation]);

  usePreventRemove(isDirty, ({ data }) => {
    if (isPromptSkippedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function skipPrompt() {
    isPromptSkippedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    runAfterDismissal(() => navigation.dispatch(blockedAction));
  }

  const promptProps = {
    ...dismissalProps,
    isVisible: blockedAction !== null,
    title: t('forms.discard.title'),
    message: t('forms.discard.message'),
    confirmLabel: t('forms.discard.confirm'),
    cancelLabel: t('forms.discard.cancel'),
    isDestructive: true,
    onConfirm: discardChanges,
    onCancel: () => setBlockedAction(null),
  };
  return { promptProps, skipPrompt };
}
