import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';

/** Returns the padding that keeps a screen's content clear of its edges, the home bar and the tab bar. */
export function useScreenContentStyle({ hasFooter }) {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomClearance = isTabScreen ? spacing.tabBarClearance : spacing.xxl;

  return {
    flexGrow: 1,
    paddingHorizontal: spacing.screenHorizontal,
    paddingTop: spacing.sm,
    paddingBottom: hasFooter ? spacing.lg : insets.bottom + bottomClearance,
  };
}
