import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import HeroCard from '../../../components/HeroCard';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import RowGroup from '../../../components/lists/RowGroup';
import Logo from '../../../components/Logo';
import OperatorContact from '../../../components/OperatorContact';
import { fontScaleLimit, spacing } from '../../../constants/theme';
import SettingsRow from '../components/SettingsRow';

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <HeroCard style={styles.hero}>
        <Logo size={56} />
        <AppText variant="title" color="onHero" maxFontSizeMultiplier={fontScaleLimit.title}>
          {t('common.appName')}
        </AppText>
        <AppText variant="bodySmall" color="onHeroSecondary" align="center">
          {t('auth.welcome.title')}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {t('settings.about.version', { version: Constants.expoConfig.version })}
        </AppText>
      </HeroCard>
      <RowGroup>
        <SettingsRow icon={Scale} title={t('settings.about.adviceTitle')}>
          <AppText variant="footnote" color="textSecondary">
            {t('settings.about.adviceMessage')}
          </AppText>
        </SettingsRow>
        <SettingsRow icon={LockKeyhole} title={t('settings.about.encryptionTitle')}>
          <AppText variant="footnote" color="textSecondary">
            {t('settings.about.encryptionMessage')}
          </AppText>
        </SettingsRow>
      </RowGroup>
      <RowGroup>
        <SettingsRow
          hasChevron
          icon={FileText}
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingsRow
          hasChevron
          icon={ShieldCheck}
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <OperatorContact />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
});
