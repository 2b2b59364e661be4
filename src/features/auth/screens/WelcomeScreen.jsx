import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import LegalLinks from '../../../components/LegalLinks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import EmailField from '../components/EmailField';
import WelcomeLayout from '../components/WelcomeLayout';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const expiredUser = useSession((state) => state.expiredUser);
  const hasPendingInvite = useSession((state) => state.pendingInviteCode !== null);
  const requestEmailCode = useSession((state) => state.requestEmailCode);
  const form = useSchemaForm((fields) => z.object({ email: fields.email() }), {
    email: expiredUser?.email ?? '',
  });

  const requestCode = useAsyncAction(
    form.handleSubmit(async ({ email }) => {
      await requestEmailCode({ email });
      navigation.navigate('EmailCode', { email });
    }),
  );

  // A banner replaces the tagline, so that the submit button stays visible in a short window.
  const hasBanner = Boolean(expiredUser || hasPendingInvite || requestCode.error);
  const tagline = hasBanner ? null : t('auth.welcome.message');

  return (
    <WelcomeLayout>
      <ScreenTitle align="center" title={t('auth.welcome.title')} message={tagline} />
      {expiredUser && (
        <Banner
          isAnnounced
          title={t('auth.welcome.expiredTitle')}
          message={t('auth.welcome.expiredMessage')}
        />
      )}
      {hasPendingInvite && (
        <Banner
          icon={HeartHandshake}
          title={t('auth.welcome.invitedTitle')}
          message={t('auth.welcome.invitedMessage')}
        />
      )}
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={() => requestCode.run()} />
      <RefusalBanner error={requestCode.error} keyPrefix="auth.errors" />
      <Button
        label={t('auth.welcome.requestCode')}
        isLoading={requestCode.isRunning}
        onPress={() => requestCode.run()}
      />
      <View>
        <Button
          variant="text"
          label={t('auth.welcome.usePassword')}
          onPress={() => navigation.navigate('PasswordSignIn', { email: form.getValues('email') })}
        />
        <LegalLinks />
      </View>
    </WelcomeLayout>
  );
}
