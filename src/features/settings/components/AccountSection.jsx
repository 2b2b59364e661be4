import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import { useSession } from '../../../hooks/useSession';
import SettingsRow from './SettingsRow';
import SignOutConfirmSheet from './SignOutConfirmSheet';

export default function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSession((state) => state.user?.email);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Section title={t('settings.account.title')} trailing={email}>
      <RowGroup>
        <SettingsRow
          icon={LogOut}
          title={t('settings.account.signOut')}
          onPress={() => setIsSignOutVisible(true)}
        />
        <SettingsRow
          isDestructive
          icon={DoorOpen}
          title={t('settings.account.leave')}
          onPress={() => navigation.navigate('LeaveHousehold')}
        />
        <SettingsRow
          isDestructive
          icon={Trash}
          title={t('settings.account.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutConfirmSheet
        email={email}
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Section>
  );
}
