import { useNavigation } from '@react-navigation/native';

import { playSuccessHaptic } from '../services/haptics';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardPrompt } from './useDiscardPrompt';
import { usePlan } from './usePlan';
import { useToast } from './useToast';

/**
 * Returns the async actions `saveRecord` and `deleteRecord`, and the `promptProps` of `useDiscardPrompt(isDirty)`.
 * Each action's `run(changes, message)` saves `changes`, closes the editor and shows `message` in a toast.
 */
export function useEditorCommit(isDirty) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const saveChanges = usePlan((state) => state.saveChanges);
  const { promptProps, skipPrompt } = useDiscardPrompt(isDirty);

  async function saveAndClose(changes) {
    await saveChanges(changes);
    skipPrompt();
    navigation.goBack();
  }

  const saveRecord = useAsyncAction(async (changes, message) => {
    await saveAndClose(changes);
    playSuccessHaptic();
    showToast(message);
  });

  const deleteRecord = useAsyncAction(async (changes, message) => {
    await saveAndClose(changes);
    showToast(message, { tone: 'info' });
  });

  return { saveRecord, deleteRecord, promptProps };
}
