import { StyleSheet, View } from 'react-native';

import { fontScaleLimit, size, spacing } from '../../constants/theme';
import AppText from '../AppText';
import TextSlot from '../TextSlot';

/** The large title of a tab. With an `overline` above it, the title is smaller. `trailing` holds its actions. */
export default function TabHeader({ title, overline, trailing }) {
  return (
    <View style={styles.header}>
      <View style={overline ? styles.sentenceTitle : styles.wordTitle}>
        <TextSlot
          variant="footnote"
          color="textSecondary"
          maxLineCount={1}
          maxFontSizeMultiplier={fontScaleLimit.title}
        >
          {overline}
        </TextSlot>
        <AppText
          role="heading"
          variant={overline ? 'heading' : 'title'}
          maxLineCount={2}
          maxFontSizeMultiplier={fontScaleLimit.regular}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.actions}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: spacing.screenHorizontal,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // A sentence wraps beside the actions. A single word cannot, so the actions wrap below it.
  sentenceTitle: { flex: 1 },
  wordTitle: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
