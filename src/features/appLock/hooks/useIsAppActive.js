import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** `false` in the background and, on iOS, in the app switcher or under a system prompt. */
export function useIsAppActive() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return appState !== 'inactive' && appState !== 'background';
}
