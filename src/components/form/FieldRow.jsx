import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Puts two fields side by side, or stacks them at large text sizes. `widthRatio` is first to second. */
export default function FieldRow({ widthRatio = 1, children }) {
  const isLargeText = useIsLargeText();
  const [firstField, secondField] = children;

  if (isLargeText) {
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
