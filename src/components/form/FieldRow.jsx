import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';

const MAX_ROW_FONT_SCALE = 1.3;

/** Puts two fields side by side, or stacks them at large text sizes. `widthRatio` is first to second. */
export default function FieldRow({ widthRatio = 1, children }) {
  const { fontScale } = useWindowDimensions();
  const [firstField, secondField] = children;

  if (fontScale > MAX_ROW_FONT_SCALE) {
    return <View style={styles.column}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      <View style={{ flex: widthRatio }}>{firstField}</View>
      <View style={styles.secondField}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.xl },
  secondField: { flex: 1 },
});
