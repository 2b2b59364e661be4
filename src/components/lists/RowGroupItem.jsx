import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { RowDividerContext } from './RowDividerContext';

/** Wraps row `index` of `count` in a virtualized list, so that the rows look like one `RowGroup`. */
export default function RowGroupItem({ index, count, children }) {
  const { colors } = useTheme();
  const isFirst = index === 0;
  const isLast = index === count - 1;

  return (
    <View style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}>
      <RowDividerContext value={!isFirst}>{children}</RowDividerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg, paddingTop: spacing.xxs },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg, paddingBottom: spacing.xxs },
});
