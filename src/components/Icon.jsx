import { size as sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** A decorative icon. `icon` is a Lucide component; `color` is a key of the theme's `colors`. */
export default function Icon({
  icon: LucideIcon,
  color = 'textPrimary',
  size = sizes.icon,
  strokeWidth = sizes.iconStrokeWidth,
}) {
  const { colors } = useTheme();
  return <LucideIcon aria-hidden color={colors[color]} size={size} strokeWidth={strokeWidth} />;
}
