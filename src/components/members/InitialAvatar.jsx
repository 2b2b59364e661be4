import User from 'lucide-react-native/icons/user';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamily, radius, size as sizes } from '../../constants/theme';
import { getInitial } from '../../domain/initials';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import { scaleWithText } from '../scaleWithText';

const MIN_FONT_SIZE = 11;
const FONT_SCALE = 0.4;
const ICON_SCALE = 0.56;

/** The circle of `Avatar`, also for a `name` that is still being typed. Without an initial it shows an icon. */
export default function InitialAvatar({ name, colorKey, size = sizes.avatar }) {
  const { colors } = useTheme();
  const initial = getInitial(name ?? '');
  const diameter = scaleWithText(size, sizes.avatarMedium);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(diameter * FONT_SCALE));

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[colorKey] }]}
    >
      {initial ? (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize, color: colors.onPartner }]}>
          {initial}
        </Text>
      ) : (
        <Icon icon={User} color="onPartner" size={size * ICON_SCALE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fontFamily.bold, includeFontPadding: false },
});
