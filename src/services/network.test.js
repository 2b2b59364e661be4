import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { createNetworkService } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

async function subscribeToNetwork() {
  const reports = [];
  createNetworkService().subscribe((isOnline) => reports.push(isOnline));
  await waitForStateRequest();
  return reports;
}

function waitForStateRequest() {
  return Promise.allSettled(getNetworkStateAsync.mock.results.map((result) => result.value));
}

test('reports the initial state and then each change', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const reports = await subscribeToNetwork();

  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  emitNetworkState({ isConnected: true });

  expect(reports).toEqual([false, true]);
});

test.each([
  ['ignores an event that repeats the state', 'WIFI', [true]],
  ['reports a switch to another network', 'CELLULAR', [true, true]],
])('%s', async (_description, type, expectedReports) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, type: 'WIFI' });
  const reports = await subscribeToNetwork();

  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  emitNetworkState({ isConnected: true, type });

  expect(reports).toEqual(expectedReports);
});

test('reports again on a return to the foreground', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const reports = await subscribeToNetwork();

  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  await waitForStateRequest();

  expect(reports).toEqual([true, true]);
});

test('reports online if the state cannot be read', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));

  expect(await subscribeToNetwork()).toEqual([true]);
});
