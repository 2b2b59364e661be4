import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';
import GradientFill from './GradientFill';

const HALF_MARK_PATH =
  'M639.4 223.23A248 248 0 0 1 760 436V588A248 248 0 0 1 443.64 826.39A65.9 65.9 0 0 1 480.03 699.51A116 116 0 0 0 628 588V436A116 116 0 0 0 583.22 344.43A86 86 0 0 0 639.4 223.23Z';
const MARK_ASPECT_RATIO = 496 / 648;
const TILE_MARK_SCALE = 0.63;
const TILE_RADIUS_SCALE = 0.25;

/** The decorative Zeroward mark, `size` points tall. `hasTile` puts it on the app icon's square. */
export default function Logo({ size = 40, hasTile = false }) {
  const { colors } = useTheme();
  const markHeight = hasTile ? size * TILE_MARK_SCALE : size;

  return (
    <View
      aria-hidden
      style={hasTile && [styles.tile, { width: size, height: size, borderRadius: size * TILE_RADIUS_SCALE }]}
    >
      {hasTile && <GradientFill colorKeys={['heroTrack', 'heroEnd']} isDiagonal />}
      <View style={{ width: markHeight * MARK_ASPECT_RATIO, height: markHeight }}>
        <Svg width="100%" height="100%" viewBox="264 188 496 648">
          <Path d={HALF_MARK_PATH} fill={colors.partnerB} />
          <Path d={HALF_MARK_PATH} fill={colors.partnerA} transform="rotate(180 512 512)" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
