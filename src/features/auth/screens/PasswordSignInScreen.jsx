import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import CredentialsForm from '../components/CredentialsForm';
import { SUBMIT_BUTTON_CLEARANCE } from '../keyboardClearance';

export default function PasswordSignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const signInWithPassword = useSession((state) => state.signInWithPassword);
  const form = useSchemaForm(
    (fields) =>
      z.object({ email: fields.email(), password: z.string().min(1, t('auth.fields.passwordEmpty')) }),
    { email: route.params.email, password: '' },
  );

  function navigateWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  // In the header, because the keyboard opens with the screen and covers what is below the form.
  const signUpButton = (
    <Button
      variant="secondary"
      size="pill"
      label={t('auth.signIn.signUp')}
      onPress={() => navigateWithEmail('PasswordSignUp')}
    />
  );

  return (
    <Screen header={<ScreenHeader trailing={signUpButton} />} bottomOffset={SUBMIT_BUTTON_CLEARANCE}>
      <ScreenTitle title={t('auth.signIn.title')} message={t('auth.signIn.message')} />
      <CredentialsForm
        form={form}
        passwordType="password"
        submitLabel={t('auth.signIn.submit')}
        onSubmit={signInWithPassword}
      />
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigateWithEmail('PasswordReset')}
      />
    </Screen>
  );
}
