import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import FocusRing from './FocusRing';

const BORDER_WIDTH = 1;

/** The bordered box of an input, with an optional leading `icon`. */
export default function InputFrame({ icon, isFocused, hasError, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.inputBorder }, style]}>
      {icon ? <Icon icon={icon} color="textSecondary" /> : null}
      {children}
      <FocusRing isFocused={isFocused} hasError={hasError} style={styles.ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.lg,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.md,
  },
  ring: { inset: -BORDER_WIDTH, borderRadius: radius.md },
});
