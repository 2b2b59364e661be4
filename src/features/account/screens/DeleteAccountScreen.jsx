import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import ScreenTitle from '../../../components/layout/ScreenTitle';
import { useSession } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import ConsequenceList from '../components/ConsequenceList';
import DepartureLayout from '../components/DepartureLayout';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const email = useSession((state) => state.user?.email);
  const deleteAccount = useSession((state) => state.deleteAccount);
  const isOnlyMember = useSession((state) => state.household?.memberIds.length === 1);

  async function confirmDeletion() {
    await deleteAccount();
    showToast(t('account.delete.done'), { tone: 'info' });
  }

  const accountConsequence = {
    icon: UserRoundX,
    tone: 'error',
    title: t('account.delete.accountTitle'),
    message: t('account.delete.accountMessage'),
  };
  const confirmation = {
    title: t('account.delete.confirmTitle'),
    message: isOnlyMember ? t('account.delete.confirmSolo') : t('account.delete.confirmMessage'),
    confirmLabel: t('account.delete.confirm'),
    cancelLabel: t('account.delete.cancel'),
  };

  return (
    <DepartureLayout
      actionLabel={t('account.delete.action')}
      confirmation={confirmation}
      onConfirm={confirmDeletion}
    >
      <ScreenTitle title={t('account.delete.title')} message={t('account.delete.message', { email })} />
      <ConsequenceList leadingConsequences={[accountConsequence]} />
    </DepartureLayout>
  );
}
