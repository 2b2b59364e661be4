import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { playSuccessHaptic } from '../../../services/haptics';
import InviteCodeField from '../components/InviteCodeField';
import { createInviteCodeSchema } from '../inviteCodeSchema';

/** The optional param `code` comes from an invite link. */
export default function UnlockWithCodeScreen({ route }) {
  const { t } = useTranslation();
  const unlockWithCode = useSession((state) => state.unlockWithCode);
  const form = useSchemaForm(() => z.object({ code: createInviteCodeSchema(t) }), { code: '' });
  const unlock = useAsyncAction(
    form.handleSubmit(async ({ code }) => {
      Keyboard.dismiss();
      await unlockWithCode(code);
      playSuccessHaptic();
    }),
  );

  const footer = (
    <Button label={t('household.unlock.submit')} isLoading={unlock.isRunning} onPress={() => unlock.run()} />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t('household.unlock.withCode.title')}
        message={t('household.unlock.withCode.message')}
      />
      <InviteCodeField
        form={form}
        label={t('household.unlock.withCode.label')}
        linkCode={route.params?.code}
        onComplete={unlock.run}
      />
      <RefusalBanner error={unlock.error} keyPrefix="household.errors" />
    </Screen>
  );
}
