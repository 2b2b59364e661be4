import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../constants/theme';
import AppText from './AppText';
import TextSlot from './TextSlot';

/** The large title of a tab. With an `overline` above it, the title is smaller. `trailing` holds its actions. */
export default function TabHeader({ title, overline, trailing }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <TextSlot variant="footnote" color="textSecondary" numberOfLines={1}>
          {overline}
        </TextSlot>
        <AppText
          role="heading"
          variant={overline ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: spacing.screenHorizontal,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
});
