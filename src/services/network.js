import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

export function createNetworkService() {
  return {
    /**
     * Calls `onChange(isOnline)` with the initial state, on every change, and on every return to the
     * foreground, since a suspended app loses its connections without an event.
     */
    subscribe(onChange) {
      let isSubscribed = true;
      let reportedState = null;

      // Android repeats its event whenever the signal strength changes, and each report reconnects Firestore.
      function reportState(state) {
        if (!isSubscribed || shallow(state, reportedState)) return;
        reportedState = state;
        // An unknown state counts as online, so that it never prevents a request.
        onChange(state.isConnected !== false);
      }

      function reportCurrentState() {
        reportedState = null;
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
