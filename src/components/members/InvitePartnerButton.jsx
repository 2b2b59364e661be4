import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import Button from '../Button';

/** The main action of a screen that needs two members, while the user is alone. */
export default function InvitePartnerButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon={UserPlus}
      label={t('agreements.guard.invite')}
      onPress={() => navigation.navigate('InvitePartner')}
    />
  );
}
