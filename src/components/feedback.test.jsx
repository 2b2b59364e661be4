import { NavigationContainer, usePreventRemove } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { renderAppHook, renderComponent } from '../../test/support/renderComponent';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useToast } from '../hooks/useToast';
import { ServiceError } from '../services/ServiceError';
import Button from './Button';
import ErrorBanner from './feedback/ErrorBanner';
import ErrorBoundary from './feedback/ErrorBoundary';
import NotSyncedBadge from './feedback/NotSyncedBadge';
import ConfirmSheet from './sheets/ConfirmSheet';
import SheetScreen from './sheets/SheetScreen';
import ThemeProvider from './ThemeProvider';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test.each(['isLoading', 'disabled'])('Button ignores a press while %s', (propName) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance "%s" sets the native colour scheme to "%s"', (appearance, expectedScheme) => {
  const nativeAppearance = { setColorScheme: jest.fn() };

  renderComponent(<ThemeProvider />, { preferences: { appearance }, services: { nativeAppearance } });

  expect(nativeAppearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

describe('useAsyncAction', () => {
  test('runs once on a double tap', async () => {
    const action = jest.fn().mockResolvedValue();
    const { result } = renderAppHook(() => useAsyncAction(action));

    await act(() => Promise.all([result.current.run(), result.current.run()]));

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('keeps the error of a failed run', async () => {
    const error = new ServiceError('unreachable');
    const { result } = renderAppHook(() => useAsyncAction(() => Promise.reject(error)));

    await act(() => result.current.run());

    expect(result.current).toMatchObject({ error, isRunning: false });
  });

  test('clears the error on a successful retry', async () => {
    const action = jest.fn().mockRejectedValueOnce(new ServiceError('unreachable'));
    const { result } = renderAppHook(() => useAsyncAction(action));
    await act(() => result.current.run());

    await act(() => result.current.run());

    expect(result.current.error).toBeNull();
  });
});

describe('ErrorBanner', () => {
  test('announces the message for the error code', () => {
    const { services } = renderComponent(<ErrorBanner error={new ServiceError('storageFull')} />);

    expect(services.screenReader.announce).toHaveBeenCalledWith(expect.stringContaining('out of space'));
  });

  test('shows a generic message for an error without a code', () => {
    renderComponent(<ErrorBanner error={new TypeError('debt is undefined')} />);

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
  });
});

describe('toast', () => {
  function renderToast(message, options) {
    const { result, services } = renderAppHook(useToast);
    act(() => result.current.showToast(message, options));
    return { services };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('announces its message', () => {
    const { services } = renderToast('Debt saved');

    expect(services.screenReader.announce).toHaveBeenCalledWith('Debt saved');
  });

  test('disappears after its timeout', () => {
    renderToast('Debt saved');
    const message = screen.getByText('Debt saved');

    act(() => jest.runOnlyPendingTimers());

    expect(message).not.toBeOnTheScreen();
  });

  test('closes when a sheet opens', () => {
    function ToastAndSheet() {
      const { showToast } = useToast();
      const [isSheetVisible, setIsSheetVisible] = useState(false);
      return (
        <>
          <Button label="Save" onPress={() => showToast('Debt saved')} />
          <Button label="Delete" onPress={() => setIsSheetVisible(true)} />
          <ConfirmSheet isVisible={isSheetVisible} />
        </>
      );
    }
    renderComponent(<ToastAndSheet />);
    pressButton('Save');
    const message = screen.getByText('Debt saved');

    pressButton('Delete');

    expect(message).not.toBeOnTheScreen();
  });

  test('closes when its action runs', () => {
    const onPress = jest.fn();
    renderToast('Debt deleted', { action: { label: 'Undo', onPress } });

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Debt deleted')).toBeNull();
  });
});

describe('delayed feedback', () => {
  const buildPlan = (isOnline) => ({ syncState: { isOnline } });

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('NotSyncedBadge appears at once while offline', () => {
    renderComponent(<NotSyncedBadge />, { plan: buildPlan(false) });

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  test('NotSyncedBadge stays when the connection returns within the grace period', () => {
    const { planStore } = renderComponent(<NotSyncedBadge />, { plan: buildPlan(false) });

    act(() => planStore.setState(buildPlan(true)));

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  test('NotSyncedBadge appears after a grace period while online', () => {
    renderComponent(<NotSyncedBadge />, { plan: buildPlan(true) });
    expect(screen.queryByText('Not synced')).toBeNull();

    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  test('a debounced announcement speaks only the last message', () => {
    function Counter({ message }) {
      useAnnouncement(message, { debounceMs: 500 });
      return null;
    }
    const { services } = renderComponent(<Counter message="$9 left" />);
    screen.rerender(<Counter message="$95 left" />);

    act(() => jest.runOnlyPendingTimers());

    expect(services.screenReader.announce.mock.calls).toEqual([['$95 left']]);
  });
});

test.each([
  ['Delete', 'onConfirm'],
  ['Cancel', 'onCancel'],
  ['Close', 'onCancel'],
])('ConfirmSheet’s %s button calls %s', (buttonName, handlerName) => {
  const handlers = { [handlerName]: jest.fn() };
  renderComponent(<ConfirmSheet isVisible title="Delete this debt?" confirmLabel="Delete" {...handlers} />);

  pressButton(buttonName);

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

    pressButton('Close');

    expect(screen.queryByRole('heading', { name: 'Edit note' })).toBeNull();
  });

  test('stays open when its removal is prevented', () => {
    renderSheetRoute({ hasEdits: true });

    pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Edit note' })).toBeOnTheScreen();
  });
});

describe('ErrorBoundary', () => {
  const renderError = new Error('Render failed');

  function renderFailingChild(onError) {
    const Child = jest.fn(() => {
      throw renderError;
    });
    renderComponent(
      <ErrorBoundary onError={onError}>
        <Child />
      </ErrorBoundary>,
    );
    return Child;
  }

  // React logs every error that a boundary catches.
  let consoleErrorSpy;
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  test('reports the error', () => {
    const onError = jest.fn();

    renderFailingChild(onError);

    expect(onError).toHaveBeenCalledWith(renderError);
  });

  test('renders its children again on retry', () => {
    const Child = renderFailingChild();
    Child.mockImplementation(() => <Text>Recovered</Text>);

    pressButton('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
