import { useWindowDimensions } from 'react-native';

// In points.
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on the smallest phones, and on larger ones with display zoom. */
export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
