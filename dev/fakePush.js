import { createStore } from 'zustand/vanilla';

import { ServiceError } from '../src/services/ServiceError';

const DEFAULT_STATE = {
  isReachable: true,
  permission: 'undetermined',
  // The permission that results from the system prompt: 'granted' or 'denied'.
  promptResult: 'granted',
  hasOpenedSystemSettings: false,
  scheduledReminders: [],
};

/** A PushService that displays nothing. `store` is a zustand store of its settings and `scheduledReminders`. */
export function createFakePush(initialState) {
  const store = createStore(() => ({ ...DEFAULT_STATE, ...initialState }));
  let pressListener = null;
  let pendingPressData = null;

  function simulateRequest() {
    if (!store.getState().isReachable) throw new ServiceError('unreachable');
    return store.getState();
  }

  async function requestPermission() {
    const { permission, promptResult } = simulateRequest();
    if (permission === 'undetermined') store.setState({ permission: promptResult });
    return store.getState().permission;
  }

  async function schedule(reminder) {
    const { scheduledReminders } = simulateRequest();
    store.setState({ scheduledReminders: [...scheduledReminders, reminder] });
  }

  async function cancelAll() {
    simulateRequest();
    store.setState({ scheduledReminders: [] });
  }

  function subscribeToPresses(onPress) {
    pressListener = onPress;
    if (pendingPressData) onPress(pendingPressData);
    pendingPressData = null;
    return () => {
      pressListener = null;
    };
  }

  /** Presses a scheduled reminder. With no subscriber, as on a cold start, the next one receives it. */
  function simulatePress({ data }) {
    if (pressListener) pressListener(data);
    else pendingPressData = data;
  }

  return {
    getPermission: async () => simulateRequest().permission,
    requestPermission,
    getToken: async () => (store.getState().permission === 'granted' ? 'fake-push-token' : null),
    schedule,
    cancelAll,
    subscribeToPresses,
    openSystemSettings: () => store.setState({ hasOpenedSystemSettings: true }),
    simulatePress,
    store,
  };
}
