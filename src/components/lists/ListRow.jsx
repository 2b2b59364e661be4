import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import TextSlot from '../TextSlot';
import Touchable from '../Touchable';
import { RowDividerContext } from './RowDividerContext';

// In points. A narrower text column holds about one word a line.
const MIN_TEXT_WIDTH = 108;

/**
 * A row of a `RowGroup` or `ListScreen`. With `onPress`, the whole row is one button.
 * `title`, `subtitle` and `trailing` take a string or elements; several `trailing` elements stack,
 * right-aligned. `leading` is an `IconTile`, `Icon`, `Avatar` or `StatusIcon`. `children` go below the
 * text, at its inset.
 */
export default function ListRow({
  title,
  titleColor = 'textPrimary',
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  hasChevron = false,
  style,
  children,
  ...containerProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasDivider = useContext(RowDividerContext);
  const canTrailingWrap = isLargeText || !hasChevron;
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading && <View style={[styles.leading, children && styles.leadingTop]}>{leading}</View>}
      <View
        style={[
          styles.body,
          children && styles.tallBody,
          hasDivider && styles.divider,
          { borderTopColor: colors.divider },
        ]}
      >
        <View style={[styles.summary, canTrailingWrap && styles.wrappingSummary]}>
          <View style={[styles.text, isLargeText && styles.wideText]}>
            <TextSlot variant="label" color={titleColor} maxLineCount={3}>
              {title}
            </TextSlot>
            <TextSlot variant="footnote" color={subtitleColor}>
              {subtitle}
            </TextSlot>
          </View>
          {Boolean(trailing) && (
            <View style={[styles.trailing, canTrailingWrap && styles.wideTrailing]}>
              <TextSlot variant="footnote" color="textSecondary" align="right">
                {trailing}
              </TextSlot>
            </View>
          )}
          {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
        </View>
        {children && <View style={styles.details}>{children}</View>}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.cardPadding },
  leading: { justifyContent: 'center', paddingVertical: spacing.sm },
  leadingTop: { justifyContent: 'flex-start', paddingTop: 18 },
  body: { flex: 1, justifyContent: 'center', minHeight: size.rowSingleLine, paddingVertical: 9 },
  tallBody: { paddingVertical: spacing.lg },
  divider: { borderTopWidth: size.divider },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, gap: 1 },
  trailing: { alignItems: 'flex-end', gap: 1, maxWidth: '58%' },
  // `trailing` wraps below the text when less than the text's `flexBasis` would remain beside it.
  wrappingSummary: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideText: { flexBasis: '60%' },
  wideTrailing: { maxWidth: '85%' },
  details: { gap: spacing.sm, paddingTop: spacing.sm },
});
