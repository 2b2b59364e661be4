import { useNavigation, useRoute } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import IconButton from '../../../../components/IconButton';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { buildDeletePaycheckChanges } from '../../../../domain/planner/planChanges';
import { useConfirmedAction } from '../../../../hooks/useConfirmedAction';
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
  const plannerRoute = useRoute();
  const { showToast } = useToast();
  const { plan, actions } = usePlanner();
  const textKeys = plan.isCorrection ? PAYCHECK_KEYS : DRAFT_KEYS;

  const { sheetProps, error, openSheet } = useConfirmedAction(async () => {
    await actions.commitChanges(buildDeletePaycheckChanges(plan.paycheckId));
    showToast(t(textKeys.done), { tone: 'info' });

    // Also closes the paycheck's Payday Promise, which has nothing left to show.
    const navigationState = navigation.getState();
    const routes = navigationState.routes.filter(
      ({ key, params }) => key !== plannerRoute.key && params?.paycheckId !== plan.paycheckId,
    );
    navigation.reset({ ...navigationState, routes, index: routes.length - 1 });
  });

  return (
    <>
      <IconButton icon={Trash} label={t(textKeys.action)} onPress={openSheet} />
      <ConfirmSheet
        title={t(textKeys.title)}
        message={t(textKeys.message)}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        {...sheetProps}
      >
        <ErrorBanner error={error} />
      </ConfirmSheet>
    </>
  );
}
