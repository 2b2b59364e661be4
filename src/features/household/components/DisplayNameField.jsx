import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '../../../components/form/TextField';
import InitialAvatar from '../../../components/members/InitialAvatar';
import { size } from '../../../constants/theme';

/** The `displayName` field, with a live preview of the avatar in `colorKey`. */
export default function DisplayNameField({ control, colorKey, ...fieldProps }) {
  const { t } = useTranslation();
  const displayName = useWatch({ control, name: 'displayName' });

  return (
    <TextField
      control={control}
      name="displayName"
      type="givenName"
      label={t('household.fields.displayName')}
      trailing={<InitialAvatar name={displayName} colorKey={colorKey} size={size.avatarMedium} />}
      {...fieldProps}
    />
  );
}
