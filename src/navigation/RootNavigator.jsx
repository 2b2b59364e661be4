import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import BackgroundTasks from './BackgroundTasks';
import { listStackRoutes } from './routes';
import { getScreenOptions } from './screenOptions';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const FIRST_ROUTE_BY_STAGE = {
  signedOut: 'Welcome',
  noHousehold: 'HouseholdSetup',
  locked: 'Unlock',
  syncing: 'FirstSync',
  ready: 'Tabs',
};

function buildInitialState(stage, isInviteStepPending) {
  const routes = [{ name: FIRST_ROUTE_BY_STAGE[stage] }];
  if (stage === 'ready' && isInviteStepPending) {
    routes.push({ name: 'InvitePartner' });
  }
  return { routes };
}

function buildNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
}

/** Each session stage has its own stack, so no screen outlives its stage or its account. */
export default function RootNavigator({ navigationRef }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const stage = useSession((state) => state.stage);
  const isInviteStepPending = useSession((state) => state.isInviteStepPending);

  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={buildNavigationTheme(theme)}
      initialState={buildInitialState(stage, isInviteStepPending)}
    >
      <Stack.Navigator
        screenOptions={({ navigation, route }) => getScreenOptions({ navigation, route, isMotionReduced })}
      >
        {stage === 'ready' && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {listStackRoutes(stage).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
