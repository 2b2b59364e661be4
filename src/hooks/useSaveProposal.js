import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '../services/haptics';
import { selectPartner } from '../store/selectors/members';
import { useAsyncAction } from './useAsyncAction';
import { useMemberName } from './useMemberName';
import { usePlan } from './usePlan';
import { useToast } from './useToast';

/** Returns the async action whose `run(changes)` saves a proposal or a renewal, then calls `onSaved`. */
export function useSaveProposal(onSaved) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getMemberName = useMemberName();
  const partner = usePlan(selectPartner);
  const saveChanges = usePlan((state) => state.saveChanges);

  return useAsyncAction(async (changes) => {
    await saveChanges(changes);
    playSuccessHaptic();
    showToast(t('agreements.toasts.proposed', { name: getMemberName(partner.id) }));
    onSaved?.();
  });
}
