import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../AppText';
import TextSlot from '../TextSlot';

/** The large title of a tab. With an `overline` above it, the title is smaller. `trailing` holds its actions. */
export default function TabHeader({ title, overline, trailing }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
      <View style={[styles.titles, isLargeText && styles.wideTitles]}>
        <TextSlot variant="footnote" color="textSecondary" maxLineCount={1}>
          {overline}
        </TextSlot>
        <AppText
          role="heading"
          variant={overline ? 'heading' : 'title'}
          maxLineCount={2}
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
  // At large text sizes, a button that would squeeze the title wraps below it.
  wrappingHeader: { flexWrap: 'wrap' },
  wideTitles: { flexBasis: '50%' },
});
