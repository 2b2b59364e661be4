import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../constants/theme';
import AppText from '../AppText';
import TextSlot from '../TextSlot';
import Touchable from '../Touchable';

/**
 * The heading above a card; in a `Screen`, use `Section` to keep the two together. `badge` follows the
 * title. At the right goes `trailing` (a string or an element) or the link `action` (`{ label, onPress }`).
 * Either wraps below a title that leaves it no room.
 */
export default function SectionHeader({ title, badge, trailing, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        <AppText role="heading" variant="label" style={styles.text}>
          {title}
        </AppText>
        {badge}
      </View>
      <TextSlot variant="footnote" color="textSecondary" style={styles.text}>
        {trailing}
      </TextSlot>
      {action && (
        <Touchable accessibilityHint={title} onPress={action.onPress} style={styles.action}>
          <AppText variant="footnoteStrong" color="primaryText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  titleGroup: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  // The negative margin keeps the touch target from adding to the header's height.
  action: {
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
