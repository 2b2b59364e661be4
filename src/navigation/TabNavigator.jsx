import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurTargetView } from 'expo-blur';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import { createRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FloatingTabBar from './FloatingTabBar';
import { findRoute } from './routes';
import TabBarBackdrop from './TabBarBackdrop';
import TabPlanProvider from './TabPlanProvider';

const Tab = createBottomTabNavigator();

const TABS = [
  { ...findRoute('Home'), icon: House, labelKey: 'navigation.tabs.home' },
  { ...findRoute('Debts'), icon: CreditCard, labelKey: 'navigation.tabs.debts' },
  { ...findRoute('Buckets'), icon: Layers, labelKey: 'navigation.tabs.buckets' },
  { ...findRoute('Together'), icon: HeartHandshake, labelKey: 'navigation.tabs.together' },
];

export default function TabNavigator() {
  const { t } = useTranslation();
  // On Android the tab bar can blur only a BlurTargetView that it references and is not inside.
  const [blurTargetRefs] = useState(() => Object.fromEntries(TABS.map(({ name }) => [name, createRef()])));

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} blurTargetRefs={blurTargetRefs} />}
      screenLayout={({ route, children }) => (
        <BlurTargetView ref={blurTargetRefs[route.name]} style={styles.scene}>
          <TabPlanProvider routeName={route.name}>{children}</TabPlanProvider>
          <TabBarBackdrop />
        </BlurTargetView>
      )}
    >
      {TABS.map(({ name, component, icon, labelKey, selectBadgeCount }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(labelKey), icon, selectBadgeCount }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
