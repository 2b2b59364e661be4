import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import TextField from '../../../components/form/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import EmailField from './EmailField';

/** The `email` and `password` fields of `form`, and the button that passes their values to `onSubmit`. */
export default function CredentialsForm({ form, passwordType, passwordHint, submitLabel, onSubmit }) {
  const { t } = useTranslation();
  const submit = useAsyncAction(form.handleSubmit(onSubmit));
  const hasInitialEmail = form.formState.defaultValues.email !== '';

  return (
    <>
      <EmailField
        control={form.control}
        autoFocus={!hasInitialEmail}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        type={passwordType}
        icon={Lock}
        label={t('auth.fields.password')}
        hint={passwordHint}
        autoFocus={hasInitialEmail}
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
      />
      <RefusalBanner error={submit.error} keyPrefix="auth.errors" />
      <Button label={submitLabel} isLoading={submit.isRunning} onPress={() => submit.run()} />
    </>
  );
}
