import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import { selectRecoveryKeySavedAt } from '../../../store/selectors/recoveryKey';
import { selectOutboxEntries } from '../../../store/selectors/syncStatus';

/** Confirms signing out, with a warning about unsent edits and one about an unsaved recovery key. */
export default function SignOutConfirmSheet({ email, isVisible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentCount = usePlan(selectOutboxEntries).length;
  const isKeySaved = usePlan(selectRecoveryKeySavedAt) !== null;
  const signOut = useAsyncAction(useSession((state) => state.signOut));

  function openRecoveryKey() {
    onClose();
    navigation.navigate('RecoveryKey');
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message', { email })}
      confirmLabel={t('settings.signOut.confirm')}
      isLoading={signOut.isRunning}
      onConfirm={signOut.run}
      onCancel={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('settings.data.unsent', { count: unsentCount })}
          message={t('settings.signOut.unsentMessage')}
        />
      )}
      {!isKeySaved && (
        <Banner
          tone="warning"
          icon={KeyRound}
          title={t('settings.signOut.keyTitle')}
          message={t('settings.signOut.keyMessage')}
          onPress={openRecoveryKey}
        />
      )}
      <ErrorBanner error={signOut.error} />
    </ConfirmSheet>
  );
}
