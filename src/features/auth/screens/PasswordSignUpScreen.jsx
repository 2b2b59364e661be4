import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import LegalLinks from '../../../components/LegalLinks';
import { countCharacters } from '../../../domain/limits';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import CredentialsForm from '../components/CredentialsForm';
import { SUBMIT_BUTTON_CLEARANCE } from '../keyboardClearance';

const MIN_PASSWORD_LENGTH = 8;

export default function PasswordSignUpScreen({ route }) {
  const { t } = useTranslation();
  const signUpWithPassword = useSession((state) => state.signUpWithPassword);
  const form = useSchemaForm(
    (fields) =>
      z.object({
        email: fields.email(),
        password: z
          .string()
          .refine(
            (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
            t('auth.fields.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
          ),
      }),
    { email: route.params.email, password: '' },
  );

  return (
    <Screen header={<ScreenHeader />} bottomOffset={SUBMIT_BUTTON_CLEARANCE}>
      <ScreenTitle title={t('auth.signUp.title')} message={t('auth.signUp.message')} />
      <CredentialsForm
        form={form}
        passwordType="newPassword"
        passwordHint={t('auth.fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        submitLabel={t('auth.signUp.submit')}
        onSubmit={signUpWithPassword}
      />
      <LegalLinks />
    </Screen>
  );
}
