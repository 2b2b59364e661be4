import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../components/IconButton';
import { radius, size, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import PaywallHero from './PaywallHero';

// Window heights in points, at the default text size. A shorter window needs the room for the benefits.
const MIN_HEIGHT_FOR_LOGO = 780;
const MIN_HEIGHT_FOR_PINNED_PANEL = 640;

// Concentric zeros behind the logo. `top` is relative to the safe area.
const RINGS = [
  { width: 144, height: 168, top: 2, opacity: 0.05 },
  { width: 228, height: 252, top: -40, opacity: 0.035 },
  { width: 312, height: 336, top: -82, opacity: 0.02 },
];

/** The Paywall's gradient hero over a panel that holds `children`. */
export default function PaywallLayout({ feature, headerAction, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  const isPanelPinned = scaledHeight >= MIN_HEIGHT_FOR_PINNED_PANEL;

  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const panel = (
    <View style={[styles.panel, { backgroundColor: colors.background, paddingBottom }]}>{children}</View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.heroStart }]}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient colors={[colors.heroTrack, colors.heroEnd]} style={StyleSheet.absoluteFill} />
      {RINGS.map((ring) => (
        <View
          key={ring.width}
          style={[styles.ring, ring, { marginTop: insets.top, borderColor: colors.onHero }]}
        />
      ))}
      <View style={styles.header}>
        <IconButton
          icon={X}
          variant="onHero"
          label={t('common.actions.close')}
          onPress={() => navigation.goBack()}
        />
        {headerAction}
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <PaywallHero feature={feature} hasLogo={scaledHeight >= MIN_HEIGHT_FOR_LOGO} />
        {!isPanelPinned && panel}
      </ScrollView>
      {isPanelPinned && panel}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  ring: { position: 'absolute', alignSelf: 'center', borderWidth: 20, borderRadius: radius.full },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.header,
    paddingLeft: spacing.screenHorizontal,
    paddingRight: spacing.md,
  },
  scrollContent: { flexGrow: 1 },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    paddingHorizontal: spacing.screenHorizontal,
    paddingTop: spacing.xl,
    gap: spacing.md,
  },
});
