import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { radius, spacing } from '../constants/theme';
import { usePlan } from '../hooks/usePlan';
import { useTheme } from '../hooks/useTheme';

const BADGE_SIZE = 11;
// The bar has no room for larger labels; iOS shows its large content viewer on a long press instead.
const MAX_FONT_SCALE = 1.15;
// React Native maps 'tab' to no trait on iOS, so VoiceOver would not present it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const selectZeroBadgeCount = () => 0;

export default function TabButton({
  label,
  icon,
  selectBadgeCount = selectZeroBadgeCount,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const badgeCount = usePlan(selectBadgeCount);
  const color = isSelected ? 'primaryText' : 'textSecondary';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('navigation.tabs.withBadge', { label, count: badgeCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <View>
        <Icon icon={icon} color={color} size={22} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]} />
        )}
      </View>
      <AppText variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.full,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -5,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
