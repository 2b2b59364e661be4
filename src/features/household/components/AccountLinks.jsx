import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';

/** The account actions of Settings, for a locked phone, which cannot open Settings. */
export default function AccountLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const email = useSession((state) => state.user?.email);
  const signOut = useAsyncAction(useSession((state) => state.signOut));

  return (
    <View style={styles.container}>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('household.accountLinks.signedInAs', { email })}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="text"
          size="small"
          label={t('household.accountLinks.signOut')}
          isLoading={signOut.isRunning}
          onPress={signOut.run}
        />
        <Button
          variant="text"
          size="small"
          label={t('household.accountLinks.leave')}
          onPress={() => navigate('LeaveHousehold')}
        />
        <Button
          variant="text"
          size="small"
          label={t('household.accountLinks.delete')}
          onPress={() => navigate('DeleteAccount')}
        />
      </View>
      <ErrorBanner error={signOut.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
