import { BlurView } from 'expo-blur';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { radius, size, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import TabButton from './TabButton';

const ADD_BUTTON_INDEX = 2;

export default function FloatingTabBar({ state, descriptors, navigation, insets, blurTargetRefs }) {
  const { t } = useTranslation();
  const { isDark, colors, shadows } = useTheme();
  const selectedRoute = state.routes[state.index];

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const tabButtons = state.routes.map((route) => {
    const { title, icon, selectBadgeCount } = descriptors[route.key].options;
    return (
      <TabButton
        key={route.key}
        label={title}
        icon={icon}
        selectBadgeCount={selectBadgeCount}
        isSelected={route === selectedRoute}
        onPress={() => selectTab(route)}
      />
    );
  });

  return (
    <View style={[styles.bar, shadows.floating, { bottom: Math.max(insets.bottom, size.tabBarInset) }]}>
      <BlurView
        tint={isDark ? 'dark' : 'light'}
        blurMethod="dimezisBlurViewSdk31Plus"
        blurTarget={blurTargetRefs[selectedRoute.name]}
        style={[StyleSheet.absoluteFill, styles.blur]}
      />
      <View
        role="tablist"
        style={[styles.tabs, { backgroundColor: colors.tabBar, borderColor: colors.tabBarBorder }]}
      >
        {tabButtons.slice(0, ADD_BUTTON_INDEX)}
        <View style={styles.addButtonGap} />
        {tabButtons.slice(ADD_BUTTON_INDEX)}
      </View>
      {/* A tab list may contain only tabs, so the add button is a sibling drawn over the gap. */}
      <Touchable
        aria-label={t('navigation.addMenu.title')}
        onPress={() => navigation.navigate('AddMenu')}
        style={[styles.addButton, shadows.primary, { backgroundColor: colors.primary }]}
      >
        <Icon icon={Plus} color="onPrimary" size={24} strokeWidth={2.25} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: size.tabBarInset,
    right: size.tabBarInset,
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  blur: { borderRadius: radius.full, overflow: 'hidden' },
  tabs: {
    flexDirection: 'row',
    minHeight: size.tabBarHeight,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  addButtonGap: { width: size.addButton + spacing.md },
  addButton: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: size.addButton,
    height: size.addButton,
    borderRadius: radius.full,
  },
});
