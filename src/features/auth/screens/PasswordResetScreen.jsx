import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import EmailField from '../components/EmailField';
import { SUBMIT_BUTTON_CLEARANCE } from '../keyboardClearance';

export default function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const sendPasswordReset = useSession((state) => state.sendPasswordReset);
  const form = useSchemaForm((fields) => z.object({ email: fields.email() }), { email: route.params.email });
  const [recipientEmail, setRecipientEmail] = useState(null);
  const sentMessage = recipientEmail && t('auth.reset.sentMessage', { email: recipientEmail });
  useAnnouncement(sentMessage);

  const sendLink = useAsyncAction(
    form.handleSubmit(async ({ email }) => {
      await sendPasswordReset({ email });
      setRecipientEmail(email);
    }),
  );

  if (sentMessage) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="allClear"
          title={t('auth.reset.sentTitle')}
          message={sentMessage}
          action={{ label: t('auth.reset.backToSignIn'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader />} bottomOffset={SUBMIT_BUTTON_CLEARANCE}>
      <ScreenTitle title={t('auth.reset.title')} message={t('auth.reset.message')} />
      <EmailField
        control={form.control}
        autoFocus={route.params.email === ''}
        returnKeyType="send"
        onSubmitEditing={() => sendLink.run()}
      />
      <RefusalBanner error={sendLink.error} keyPrefix="auth.errors" />
      <Button label={t('auth.reset.submit')} isLoading={sendLink.isRunning} onPress={() => sendLink.run()} />
    </Screen>
  );
}
