import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

/** Fills a line with buttons, and stacks them when their labels do not fit side by side. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
