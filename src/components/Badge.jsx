import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { TONE_COLORS } from '../constants/tones';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/** A small static pill. `tone` is a key of `TONE_COLORS`. In a column, set `alignSelf` through `style`. */
export default function Badge({ label, tone = 'info', icon, style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    borderRadius: radius.sm,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
