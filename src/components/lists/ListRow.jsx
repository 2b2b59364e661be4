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

function getLayoutStyles({ isLargeText, hasChevron }) {
  if (isLargeText) return stackedStyles;
  return hasChevron ? inlineStyles : wrappingStyles;
}

/**
 * A row of a `RowGroup` or `ListScreen`. With `onPress`, the whole row is one button.
 * `title`, `subtitle` and `trailing` take a string or elements; several `trailing` elements stack,
 * right-aligned. At large text sizes, a `trailing` wider than a switch continues below the text instead.
 * `leading` is an `IconTile`, `Icon`, `Avatar` or `StatusIcon`. `children` go below the text, at its inset.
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
  const layoutStyles = getLayoutStyles({ isLargeText, hasChevron });
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading && (
        <View
          style={[styles.leading, isLargeText ? styles.leadingOnFirstLine : children && styles.leadingTop]}
        >
          {leading}
        </View>
      )}
      <View
        style={[
          styles.body,
          isLargeText && styles.largeTextBody,
          children && styles.tallBody,
          hasDivider && styles.divider,
          { borderTopColor: colors.divider },
        ]}
      >
        <View style={styles.summary}>
          <View style={[styles.columns, layoutStyles.columns]}>
            <View style={[styles.text, layoutStyles.text]}>
              <TextSlot variant="label" color={titleColor} maxLineCount={4}>
                {title}
              </TextSlot>
              <TextSlot variant="footnote" color={subtitleColor}>
                {subtitle}
              </TextSlot>
            </View>
            {Boolean(trailing) && (
              <View style={layoutStyles.trailing}>
                <TextSlot variant="footnote" color="textSecondary" align={isLargeText ? 'left' : 'right'}>
                  {trailing}
                </TextSlot>
              </View>
            )}
          </View>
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
  leadingOnFirstLine: { alignSelf: 'flex-start', minHeight: 64 },
  body: { flex: 1, justifyContent: 'center', minHeight: size.rowSingleLine, paddingVertical: 9 },
  largeTextBody: { paddingVertical: spacing.md },
  tallBody: { paddingVertical: spacing.lg },
  divider: { borderTopWidth: size.divider },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  details: { gap: spacing.sm, paddingTop: spacing.sm },
});

const inlineStyles = StyleSheet.create({
  text: { flexBasis: MIN_TEXT_WIDTH },
  trailing: { alignItems: 'flex-end', gap: 1, maxWidth: '58%' },
});

// In these two layouts, `trailing` wraps when less than the text's `flexBasis` would remain beside it.
const wrappingStyles = StyleSheet.create({
  columns: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexBasis: MIN_TEXT_WIDTH },
  trailing: { alignItems: 'flex-end', gap: 1, maxWidth: '85%' },
});

const stackedStyles = StyleSheet.create({
  columns: { flexWrap: 'wrap' },
  text: { flexBasis: '72%' },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    maxWidth: '100%',
  },
});
