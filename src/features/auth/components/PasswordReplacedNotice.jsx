import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../components/feedback/ErrorBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';

// A sign-in passes through the other stages, and each change of stage would present the sheet again.
const SETTLED_STAGES = ['noHousehold', 'locked', 'ready'];

/** Reports that the first sign-in by code removed an unverified password, and offers to set a new one. */
export default function PasswordReplacedNotice() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isVisible = useSession((state) => state.wasPasswordReplaced && SETTLED_STAGES.includes(state.stage));
  const email = useSession((state) => state.user?.email);
  const sendPasswordReset = useSession((state) => state.sendPasswordReset);
  const dismissPasswordNotice = useSession((state) => state.dismissPasswordNotice);

  const sendLink = useAsyncAction(async () => {
    await sendPasswordReset({ email });
    dismissPasswordNotice();
    showToast(t('auth.passwordReplaced.sent', { email }));
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('auth.passwordReplaced.title')}
      message={t('auth.passwordReplaced.message')}
      confirmLabel={t('auth.passwordReplaced.confirm')}
      cancelLabel={t('auth.passwordReplaced.cancel')}
      isLoading={sendLink.isRunning}
      onConfirm={sendLink.run}
      onCancel={dismissPasswordNotice}
    >
      <ErrorBanner error={sendLink.error} />
    </ConfirmSheet>
  );
}
