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

// Window height in points at the default text size. Below it, a pinned footer would hide the plans.
const MIN_HEIGHT_FOR_PINNED_FOOTER = 600;

// Concentric zeros behind the logo. `top` is relative to the safe area.
const RINGS = [
  { width: 144, height: 168, top: 2, opacity: 0.05 },
  { width: 228, height: 252, top: -40, opacity: 0.035 },
  { width: 312, height: 336, top: -82, opacity: 0.02 },
];

/** The Paywall's gradient hero over a panel that holds `children` and then `footer`. */
export default function PaywallLayout({ feature, headerAction, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isFooterPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;

  const panelColorStyle = { backgroundColor: colors.background };
  const footerPanel = (
    <View style={[styles.footer, panelColorStyle, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {footer}
    </View>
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
        <PaywallHero feature={feature} />
        <View style={[styles.panel, panelColorStyle]}>{children}</View>
        {!isFooterPinned && footerPanel}
      </ScrollView>
      {isFooterPinned && footerPanel}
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
    paddingBottom: spacing.xs,
  },
  // The overlap hides the gradient that pixel rounding would show between the panel and the footer.
  footer: {
    marginTop: -1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenHorizontal,
    paddingTop: spacing.md,
  },
});
