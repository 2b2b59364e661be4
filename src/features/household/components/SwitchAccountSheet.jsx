import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Sheet from '../../../components/sheets/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';

/** The way back from Household Setup, which has no Settings: sign out or delete the account. */
export default function SwitchAccountSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSession((state) => state.user?.email);
  const signOut = useAsyncAction(useSession((state) => state.signOut));

  function openDeleteAccount() {
    onClose();
    navigation.navigate('DeleteAccount');
  }

  const footer = (
    <>
      <Button
        label={t('household.accountLinks.signOut')}
        isLoading={signOut.isRunning}
        onPress={signOut.run}
      />
      <Button variant="destructive" label={t('household.accountLinks.delete')} onPress={openDeleteAccount} />
    </>
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('household.setup.signOutTitle')} footer={footer}>
      <AppText color="textSecondary">{t('household.setup.signOutMessage', { email })}</AppText>
      <ErrorBanner error={signOut.error} />
    </Sheet>
  );
}
