import { NavigationContainer, usePreventRemove } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { renderComponent } from '../../../test/support/renderComponent';
import ConfirmSheet from './ConfirmSheet';
import SheetScreen from './SheetScreen';

test.each([
  ['Delete', 'onConfirm'],
  ['Cancel', 'onCancel'],
  ['Close', 'onCancel'],
])('ConfirmSheet’s %s button calls %s', (buttonName, handlerName) => {
  const handlers = { [handlerName]: jest.fn() };
  renderComponent(<ConfirmSheet isVisible title="Delete this debt?" confirmLabel="Delete" {...handlers} />);

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

describe('SheetScreen', () => {
  const Stack = createNativeStackNavigator();
  const HomeScreen = () => <Text>Home</Text>;

  function EditorScreen({ route }) {
    usePreventRemove(route.params.hasEdits, () => {});
    return <SheetScreen title="Edit note" />;
  }

  function renderSheetRoute(params) {
    renderComponent(
      <GestureHandlerRootView>
        <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Editor', params }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Editor" component={EditorScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>,
    );
  }

  test('goes back when closed', () => {
    renderSheetRoute({ hasEdits: false });

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByRole('heading', { name: 'Edit note' })).toBeNull();
  });

  test('stays open when its removal is prevented', () => {
    renderSheetRoute({ hasEdits: true });

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByRole('heading', { name: 'Edit note' })).toBeOnTheScreen();
  });
});
