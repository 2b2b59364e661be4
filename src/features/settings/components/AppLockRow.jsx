import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import Switch from '../../../components/form/Switch';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePreferences } from '../../../hooks/usePreferences';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import SettingsRow from './SettingsRow';

/** The lock is enabled only after a successful prompt, which proves that the user can unlock it. */
export default function AppLockRow() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { showToast } = useToast();
  const isEnabled = usePreferences((state) => state.isAppLockEnabled);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const title = t('settings.appLock.title');

  const { run: enableLock } = useAsyncAction(async () => {
    const outcome = await biometrics.authenticate({
      promptMessage: t('settings.appLock.prompt'),
      cancelLabel: t('common.actions.cancel'),
    });
    if (outcome === 'success') updatePreferences({ isAppLockEnabled: true });
    if (outcome === 'notEnrolled') showToast(t('settings.appLock.notEnrolled'), { tone: 'error' });
    if (outcome === 'failed') showToast(t('settings.appLock.failed'), { tone: 'error' });
  });
  const disableLock = () => updatePreferences({ isAppLockEnabled: false });

  return (
    <SettingsRow
      icon={LockKeyhole}
      title={title}
      subtitle={t('settings.appLock.hint')}
      trailing={<Switch label={title} value={isEnabled} onChange={isEnabled ? disableLock : enableLock} />}
    />
  );
}
