import { NavigationContainer, usePreventRemove } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { renderAppHook, renderComponent } from '../../test/support/renderComponent';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useToast } from '../hooks/useToast';
import { ServiceError } from '../services/ServiceError';
import Button from './Button';
import ErrorBanner from './feedback/ErrorBanner';
import ErrorBoundary from './feedback/ErrorBoundary';
import ToastProvider from './feedback/ToastProvider';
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
    const { result, services } = renderAppHook(useToast, ToastProvider);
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

  test('closes when its action runs', () => {
    const onPress = jest.fn();
    renderToast('Debt deleted', { action: { label: 'Undo', onPress } });

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Debt deleted')).toBeNull();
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
