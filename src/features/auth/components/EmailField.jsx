import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import TextField from '../../../components/form/TextField';

/** The `email` field of a sign-in form. */
export default function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      name="email"
      type="email"
      icon={Mail}
      label={t('auth.fields.email')}
      placeholder={t('auth.fields.emailPlaceholder')}
      {...fieldProps}
    />
  );
}
