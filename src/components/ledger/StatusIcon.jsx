import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/**
 * The decorative mark of `status`: 'assigned', 'confirmed', 'partial' or 'skipped'. Show its word too, with
 * `StatusLabel`. `size` is in points (14 in a legend).
 */
export default function StatusIcon({ status, size = 26 }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 26 26">
      <G fill="none" strokeWidth={1.75} strokeLinecap="round" strokeLinejoin="round">
        {status === 'assigned' && (
          <Circle cx={13} cy={13} r={11} stroke={colors.primary} strokeDasharray="2.4 3.36" />
        )}
        {status === 'confirmed' && (
          <>
            <Circle cx={13} cy={13} r={12} fill={colors.progressStart} />
            <Path d="M8 13.4l3.4 3.4L18 9.8" stroke={colors.onSuccess} strokeWidth={2.25} />
          </>
        )}
        {status === 'partial' && (
          <>
            <Circle cx={13} cy={13} r={11} stroke={colors.progressStart} />
            <Path d="M13 5a8 8 0 0 1 0 16z" fill={colors.progressStart} />
          </>
        )}
        {status === 'skipped' && (
          <>
            <Circle cx={13} cy={13} r={12} fill={colors.progressTrack} />
            <Path d="M8.5 13h9" stroke={colors.textSecondary} strokeWidth={2} />
          </>
        )}
      </G>
    </Svg>
  );
}
