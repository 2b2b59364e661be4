import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import Touchable from './Touchable';

/** A padded, raised surface. With `onPress`, the whole card is one button. */
export default function Card({ onPress, style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, shadows.card, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, padding: spacing.cardPadding },
});
