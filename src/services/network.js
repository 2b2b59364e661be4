import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

export function createNetworkService() {
  return {
    /**
     * Calls `onChange(isOnline)` with the initial state, on every change, and on every return to the
     * foreground, since a suspended app loses its connections without an event.
     */
    subscribe(onChange) {
      let isSubscribed = true;

      // An unknown state counts as online, so that it never prevents a request.
      function reportState({ isConnected }) {
        if (isSubscribed) onChange(isConnected !== false);
      }

      function reportCurrentState() {
        getNetworkStateAsync().then(reportState, () => reportState({}));
      }

      const networkSubscription = addNetworkStateListener(reportState);
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') reportCurrentState();
      });
      reportCurrentState();

      return () => {
        isSubscribed = false;
        networkSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
