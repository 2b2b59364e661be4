import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from './useAsyncAction';
import { useDiscardPrompt } from './useDiscardPrompt';
import { usePlan } from './usePlan';
import { useToast } from './useToast';

/**
 * Returns `commit`, an async action whose `run(changes, message)` saves `changes`, closes the editor and shows
 * `message` in a toast, and the `promptProps` of `useDiscardPrompt(isDirty)`.
 */
export function useEditorCommit(isDirty) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const saveChanges = usePlan((state) => state.saveChanges);
  const { promptProps, skipPrompt } = useDiscardPrompt(isDirty);

  const commit = useAsyncAction(async (changes, message) => {
    await saveChanges(changes);
    skipPrompt();
    navigation.goBack();
    showToast(message);
  });

  return { commit, promptProps };
}
