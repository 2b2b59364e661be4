import { StyleSheet, View } from 'react-native';

import { radius, size as sizes } from '../../constants/theme';
import { usePlan } from '../../hooks/usePlan';
import { useTheme } from '../../hooks/useTheme';
import { selectMembers } from '../../store/selectors/members';
import InitialAvatar from './InitialAvatar';

const RING_WIDTH = 2;
// Small avatars barely overlap, so that both initials stay legible.
const OVERLAP_SCALE = 0.25;

/** The overlapping, decorative avatars of the current members. `ringColor` is the colour key of what is behind. */
export default function AvatarPair({ size = sizes.avatar, ringColor = 'surface' }) {
  const { colors } = useTheme();
  const members = usePlan(selectMembers);
  const overlap = (size - sizes.avatarSmall) * OVERLAP_SCALE + 1;
  const overlapStyle = {
    marginLeft: -(overlap + RING_WIDTH),
    backgroundColor: colors[ringColor],
  };

  return (
    <View style={styles.pair}>
      {members.map((member, index) => (
        <View key={member.id} style={index > 0 && [styles.ring, overlapStyle]}>
          <InitialAvatar name={member.displayName} colorKey={member.colorKey} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center' },
  ring: { margin: -RING_WIDTH, padding: RING_WIDTH, borderRadius: radius.full },
});
