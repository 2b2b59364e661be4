import { useTranslation } from 'react-i18next';

import ScreenTitle from '../../../components/layout/ScreenTitle';
import { useSession } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import ConsequenceList from '../components/ConsequenceList';
import DepartureLayout from '../components/DepartureLayout';

export default function LeaveHouseholdScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const leaveHousehold = useSession((state) => state.leaveHousehold);
  const isOnlyMember = useSession((state) => state.household?.memberIds.length === 1);

  async function confirmLeaving() {
    await leaveHousehold();
    showToast(t('account.leave.done'), { tone: 'info' });
  }

  const confirmation = {
    title: t('account.leave.confirmTitle'),
    message: isOnlyMember ? t('account.leave.confirmSolo') : t('account.leave.confirmShared'),
    confirmLabel: t('account.leave.confirm'),
    cancelLabel: t('account.leave.cancel'),
  };

  return (
    <DepartureLayout
      actionLabel={t('account.leave.action')}
      confirmation={confirmation}
      onConfirm={confirmLeaving}
    >
      <ScreenTitle title={t('account.leave.title')} message={t('account.leave.message')} />
      <ConsequenceList />
    </DepartureLayout>
  );
}
