import { StyleSheet, View } from 'react-native';

import { size as sizes } from '../constants/theme';
import { TONE_COLORS } from '../constants/tones';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';

const ICON_SCALE = sizes.icon / sizes.iconTile;

/** An icon on a tinted square, or a circle if `isRound`. `tone` is a key of `TONE_COLORS`; `size` is in points. */
export default function IconTile({ icon, tone = 'info', size = sizes.iconTile, isRound = false }) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const shapeStyle = { width: size, height: size, borderRadius: isRound ? size / 2 : size / 3 };

  return (
    <View style={[styles.tile, shapeStyle, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={Math.round(size * ICON_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
