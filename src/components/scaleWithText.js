import { PixelRatio } from 'react-native';

/** Grows a graphic's `size` with the system's text size, up to `maxSize`. It never returns less than `size`. */
export function scaleWithText(size, maxSize) {
  const scaledSize = Math.round(size * PixelRatio.getFontScale());
  return Math.max(size, Math.min(scaledSize, maxSize));
}
