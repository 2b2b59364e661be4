import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import RowGroup from '../../../components/lists/RowGroup';
import Logo from '../../../components/Logo';
import { spacing } from '../../../constants/theme';
import AccountSection from '../components/AccountSection';
import DataSection from '../components/DataSection';
import DeviceSection from '../components/DeviceSection';
import PlanCard from '../components/PlanCard';
import SettingsRow from '../components/SettingsRow';
import SubscriptionSection from '../components/SubscriptionSection';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PlanCard />
      <SubscriptionSection />
      <DataSection />
      <DeviceSection />
      <AccountSection />
      <RowGroup>
        <SettingsRow
          hasChevron
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <View style={styles.version}>
        <Logo size={16} />
        <AppText variant="caption" color="textSecondary">
          {t('settings.about.nameAndVersion', { version: Constants.expoConfig.version })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
