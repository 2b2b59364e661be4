import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

/** Lays out chips or small buttons in a row that wraps. */
export default function ChipRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
