import { size as sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { scaleWithText } from './scaleWithText';

/**
 * A decorative icon. `icon` is a Lucide component; `color` is a key of the theme's `colors`. A `size` below
 * `iconLarge` grows with the system's text size.
 */
export default function Icon({
  icon: LucideIcon,
  color = 'textPrimary',
  size = sizes.icon,
  strokeWidth = sizes.iconStrokeWidth,
}) {
  const { colors } = useTheme();
  const scaledSize = scaleWithText(size, sizes.iconLarge);

  return <LucideIcon aria-hidden color={colors[color]} size={scaledSize} strokeWidth={strokeWidth} />;
}
