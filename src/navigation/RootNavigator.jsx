import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import AddMenuScreen from './AddMenuScreen';
import BackgroundTasks from './BackgroundTasks';
import { listStackRoutes } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const FIRST_ROUTE_BY_STAGE = {
  signedOut: 'Welcome',
  noHousehold: 'HouseholdSetup',
  locked: 'Unlock',
  syncing: 'FirstSync',
  ready: 'Tabs',
};

const OPTIONS_BY_PRESENTATION = {
  card: {},
  flow: { animation: 'slide_from_bottom' },
  // SheetScreen animates its own panel and scrim.
  sheet: {
    presentation: 'transparentModal',
    animation: 'none',
    contentStyle: { backgroundColor: 'transparent' },
  },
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
  const stage = useSession((state) => state.stage);
  const isInviteStepPending = useSession((state) => state.isInviteStepPending);

  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={buildNavigationTheme(theme)}
      initialState={buildInitialState(stage, isInviteStepPending)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AddMenu" component={AddMenuScreen} options={OPTIONS_BY_PRESENTATION.sheet} />
          </>
        )}
        {listStackRoutes(stage).map(({ name, component, presentation = 'card' }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={OPTIONS_BY_PRESENTATION[presentation]}
          />
        ))}
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
