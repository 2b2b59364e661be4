import { AppState } from 'react-native';

import { readClockState } from './planStore';

const UPDATE_INTERVAL_MS = 60_000;

/** Keeps `today` and `currentTime` in `planStore` current. Returns the function that stops it. */
export function startPlanClock(planStore, clock) {
  const updateTime = () => planStore.setState(readClockState(clock));

  const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') updateTime();
  });

  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}
