import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Logo from '../../../components/Logo';
import { radius, size, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { SUBMIT_BUTTON_CLEARANCE } from '../keyboardClearance';
import WelcomeIllustration from './WelcomeIllustration';

// In points below the status bar. With less, the illustration's zero would touch the app name.
const MIN_HERO_HEIGHT = 236;

/** The illustration, in whatever height is left above a panel that holds `children`. */
export default function WelcomeLayout({ children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundStyle = { backgroundColor: colors.background };

  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_BUTTON_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={backgroundStyle}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, { paddingTop: insets.top, minHeight: insets.top + MIN_HERO_HEIGHT }]}>
        <View style={styles.illustration}>
          <WelcomeIllustration />
        </View>
        <View style={styles.wordmark}>
          <Logo size={29} />
          <AppText variant="heading" color="onHero" allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
        </View>
      </View>
      <View style={[styles.panel, backgroundStyle, { paddingBottom: insets.bottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  // Extends behind the panel's rounded corners.
  illustration: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radius.sheet },
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: size.header,
  },
  panel: {
    gap: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    paddingHorizontal: spacing.screenHorizontal,
    paddingTop: spacing.xxl + spacing.xs,
  },
});
