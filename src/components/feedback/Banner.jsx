import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { TONE_COLORS, TONE_ICONS } from '../../constants/tones';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import Button from '../Button';
import Icon from '../Icon';
import LineMarker from '../LineMarker';
import TextSlot from '../TextSlot';
import Touchable from '../Touchable';

const ACTION_VARIANTS = { info: 'outline', warning: 'warning' };

/**
 * An inline notice with a `title`, a `message` or both. `tone` is 'info', 'warning', 'error', 'success' or
 * 'neutral'; `icon={null}` removes its icon. Give it either a button, `action` (`{ label, onPress, isLoading }`),
 * or `onPress`, which makes the whole banner a link. Errors and successes are announced to screen readers;
 * set `isAnnounced` on another tone that appears in response to an action.
 */
export default function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onPress,
  isAnnounced = tone === 'error' || tone === 'success',
}) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];
  const textParts = [title, message].filter((part) => typeof part === 'string');
  useAnnouncement(isAnnounced ? textParts.join('\n') : null);
  const iconElement = icon && <Icon icon={icon} color={foreground} />;

  const content = (
    <View
      accessible={!onPress}
      role={isAnnounced ? 'alert' : undefined}
      style={[styles.content, onPress && styles.linkContent]}
    >
      {icon && !onPress ? <LineMarker textVariant="label">{iconElement}</LineMarker> : iconElement}
      <View style={styles.text}>
        <TextSlot variant="label" color={foreground}>
          {title}
        </TextSlot>
        <TextSlot variant="footnote">{message}</TextSlot>
      </View>
      {onPress && <Icon icon={ChevronRight} color={foreground} size={18} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={bannerStyle}>
        {content}
      </Touchable>
    );
  }

  return (
    <View style={bannerStyle}>
      {content}
      {action && <Button size="small" variant={ACTION_VARIANTS[tone] ?? 'neutral'} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    borderRadius: radius.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The action wraps below the text when less than `flexBasis` would remain beside it.
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 190, flexDirection: 'row', gap: spacing.md },
  linkContent: { alignItems: 'center' },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
