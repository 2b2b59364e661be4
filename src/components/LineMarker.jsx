import { StyleSheet, View } from 'react-native';

import { fontScaleLimit, typography } from '../constants/theme';
import { scaleWithText } from './scaleWithText';

/** In a row, centres an icon or a dot on the first line of the text beside it, whose variant is `textVariant`. */
export default function LineMarker({ textVariant, children }) {
  const { lineHeight } = typography[textVariant];
  const minHeight = scaleWithText(lineHeight, lineHeight * fontScaleLimit.max);

  return <View style={[styles.marker, { minHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  marker: { alignSelf: 'flex-start', justifyContent: 'center' },
});
