import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import RowGroup from '../lists/RowGroup';

/** The outlined group of `ListRow`s that holds a sheet's secondary actions. */
export default function ActionPanel({ children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.panel, { borderColor: colors.progressTrack }]}>
      <RowGroup variant="plain">{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: size.divider, borderRadius: radius.md, paddingHorizontal: spacing.cardPadding },
});
