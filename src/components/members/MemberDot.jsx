import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';
import { useTheme } from '../../hooks/useTheme';
import TextSlot from '../TextSlot';

/** A dot in a member's colour. With a `label` that names the member ("Sam · Jan 18"), it is a row's subtitle. */
export default function MemberDot({ memberId, label }) {
  const { colors } = useTheme();
  const { colorKey } = useMember(memberId);

  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[colorKey] }]} />
      <TextSlot variant="footnote" color="textSecondary" style={styles.label}>
        {label}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
