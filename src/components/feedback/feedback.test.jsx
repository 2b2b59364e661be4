import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { renderAppHook, renderComponent } from '../../../test/support/renderComponent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useToast';
import { ServiceError } from '../../services/ServiceError';
import Button from '../Button';
import ConfirmSheet from '../sheets/ConfirmSheet';
import ErrorBanner from './ErrorBanner';
import ErrorBoundary from './ErrorBoundary';
import NotSyncedBadge from './NotSyncedBadge';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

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
