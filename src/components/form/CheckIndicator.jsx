import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';

/** The decorative mark of a choice. `shape` is 'circle' for a single choice or 'square' for a checkbox. */
export default function CheckIndicator({ isChecked, shape = 'circle' }) {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.inputBorder };

  return (
    <View style={[styles.indicator, styles[shape], colorStyle]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={14} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  circle: { width: 22, height: 22, borderRadius: radius.full },
  square: { width: 24, height: 24, borderRadius: 8 },
});
