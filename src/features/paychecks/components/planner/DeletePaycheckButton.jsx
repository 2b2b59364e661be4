import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import IconButton from '../../../../components/IconButton';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { buildDeletePaycheckChanges } from '../../../../domain/planner/planChanges';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useToast } from '../../../../hooks/useToast';
import { usePlanner } from '../../hooks/usePlanner';

const PAYCHECK_KEYS = {
  action: 'paychecks.delete.action',
  title: 'paychecks.delete.title',
  message: 'paychecks.delete.message',
  done: 'paychecks.delete.done',
};
const DRAFT_KEYS = {
  action: 'paychecks.draft.delete',
  title: 'paychecks.draft.deleteTitle',
  message: 'paychecks.draft.deleteMessage',
  done: 'paychecks.draft.deleted',
};

/** Deletes the open paycheck or draft after asking. */
export default function DeletePaycheckButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { plan, actions } = usePlanner();
  const [isConfirming, setIsConfirming] = useState(false);
  const textKeys = plan.isCorrection ? PAYCHECK_KEYS : DRAFT_KEYS;

  const deletion = useAsyncAction(async () => {
    await actions.commitChanges(buildDeletePaycheckChanges(plan.paycheckId));
    setIsConfirming(false);
    showToast(t(textKeys.done));

    // Also closes the paycheck's Payday Promise, which has nothing left to show.
    const earlierRoutes = navigation.getState().routes.slice(0, -1);
    const routes = earlierRoutes.filter((route) => route.params?.paycheckId !== plan.paycheckId);
    navigation.reset({ ...navigation.getState(), routes, index: routes.length - 1 });
  });

  return (
    <>
      <IconButton icon={Trash} label={t(textKeys.action)} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(textKeys.title)}
        message={t(textKeys.message)}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        isLoading={deletion.isRunning}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={deletion.error} />
      </ConfirmSheet>
    </>
  );
}
