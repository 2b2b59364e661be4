import { useWindowDimensions } from 'react-native';

import { fontScaleLimit } from '../constants/theme';

/** Whether the system text size is so large that side-by-side content should stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > fontScaleLimit.regular;
}
