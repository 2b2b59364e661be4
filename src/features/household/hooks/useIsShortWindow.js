import { useWindowDimensions } from 'react-native';

// In points, at the default text size.
const MIN_REGULAR_WINDOW_HEIGHT = 760;

/** Whether the window is so short, or the text so large, that a picture would push a code out of view. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
}
