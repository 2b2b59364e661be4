import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import { scaleWithText } from '../scaleWithText';

// In points.
const SIZES_BY_SHAPE = { circle: 22, square: 24 };
const MAX_SIZE = 32;

/** The decorative mark of a choice. `shape` is 'circle' for a single choice or 'square' for a checkbox. */
export default function CheckIndicator({ isChecked, shape = 'circle' }) {
  const { colors } = useTheme();
  const size = scaleWithText(SIZES_BY_SHAPE[shape], MAX_SIZE);
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.inputBorder };

  return (
    <View style={[styles.indicator, styles[shape], { width: size, height: size }, colorStyle]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={14} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  circle: { borderRadius: radius.full },
  square: { borderRadius: 8 },
});
