import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';
import { useTheme } from '../../hooks/useTheme';
import LineMarker from '../LineMarker';
import { scaleWithText } from '../scaleWithText';
import TextSlot from '../TextSlot';

// In points.
const DOT_SIZE = 8;
const MAX_DOT_SIZE = 12;

/** A dot in a member's colour. With a `label` that names the member ("Sam · Jan 18"), it is a row's subtitle. */
export default function MemberDot({ memberId, label }) {
  const { colors } = useTheme();
  const { colorKey } = useMember(memberId);
  const size = scaleWithText(DOT_SIZE, MAX_DOT_SIZE);

  return (
    <View style={styles.line}>
      <LineMarker textVariant="footnote">
        <View style={[styles.dot, { width: size, height: size, backgroundColor: colors[colorKey] }]} />
      </LineMarker>
      <TextSlot variant="footnote" color="textSecondary" style={styles.label}>
        {label}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  dot: { borderRadius: radius.full },
  label: { flexShrink: 1 },
});
