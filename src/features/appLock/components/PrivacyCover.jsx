import { StatusBar } from 'expo-status-bar';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GradientFill from '../../../components/GradientFill';
import Logo from '../../../components/Logo';
import { fontScaleLimit, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** An opaque, full-screen logo. While `isLocked`, it also shows the unlock button. */
export default function PrivacyCover({ isLocked, hasFailed, onUnlock }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg };
  useAnnouncement(hasFailed ? t('appLock.failed') : null);

  return (
    <View style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <GradientFill colorKeys={['heroStart', 'heroEnd']} isDiagonal />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, insetStyle]}>
        <View style={styles.summary}>
          <Logo size={104} />
          <AppText
            role="heading"
            variant="title"
            color="onHero"
            align="center"
            maxFontSizeMultiplier={fontScaleLimit.title}
            style={styles.title}
          >
            {isLocked ? t('appLock.title') : t('common.appName')}
          </AppText>
          {isLocked && (
            <AppText color="onHeroSecondary" align="center">
              {hasFailed ? t('appLock.failed') : t('appLock.message')}
            </AppText>
          )}
        </View>
        {isLocked && (
          <Button variant="onHero" icon={LockKeyholeOpen} label={t('appLock.unlock')} onPress={onUnlock} />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenHorizontal },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.xl },
});
