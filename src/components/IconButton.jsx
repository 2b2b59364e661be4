import { StyleSheet } from 'react-native';

import { radius, size } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'textPrimary' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  plain: { foreground: 'textSecondary' },
  onHero: { background: 'heroOverlay', foreground: 'onHero' },
};

/**
 * A round icon-only button; `label` is its accessible name.
 * `variant` is 'surface' (on the screen background), 'muted' (on a card or sheet), 'plain' or 'onHero'.
 */
export default function IconButton({ icon, label, variant = 'surface', disabled, ...touchableProps }) {
  const { colors, shadows } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={(size.minTouchTarget - size.iconButton) / 2}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'surface' && shadows.card,
        disabled && styles.disabled,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.iconButton,
    height: size.iconButton,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
