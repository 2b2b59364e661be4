import { AppState } from 'react-native';

const changeListeners = new Set();

// The preset's AppState mock discards its listeners.
beforeEach(() => {
  changeListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  });
});

/** `appState` is 'active', 'inactive' or 'background'. */
export function emitAppState(appState) {
  AppState.currentState = appState;
  for (const listener of [...changeListeners]) listener(appState);
}
