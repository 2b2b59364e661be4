import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import Icon from '../../../components/Icon';
import Logo from '../../../components/Logo';
import Avatar from '../../../components/members/Avatar';
import { motion, radius, spacing } from '../../../constants/theme';
import { useMember } from '../../../hooks/useMember';
import { usePlan } from '../../../hooks/usePlan';
import { useTheme } from '../../../hooks/useTheme';
import { selectPartner, selectUserId } from '../../../store/selectors/members';

const AVATAR_SIZE = 72;

function Connector({ color, isDotted = false }) {
  return (
    <Svg width={28} height={4}>
      <Line
        x1={2}
        y1={2}
        x2={26.5}
        y2={2}
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={isDotted ? '0.1 7.9' : undefined}
      />
    </Svg>
  );
}

/** The current member and their partner on either side of the logo. A dashed circle stands for no partner. */
export default function PairingDiagram() {
  const { colors } = useTheme();
  const userId = usePlan(selectUserId);
  const partner = usePlan(selectPartner);
  const { colorKey } = useMember(userId);
  const partnerColor = colorKey === 'partnerA' ? colors.partnerB : colors.partnerA;

  return (
    <View aria-hidden style={styles.diagram}>
      <Avatar memberId={userId} size={AVATAR_SIZE} />
      <Connector color={colors[colorKey]} />
      <Logo hasTile size={48} />
      <Connector color={partnerColor} isDotted={!partner} />
      {partner ? (
        <Animated.View entering={ZoomIn.duration(motion.durationMs.transition)}>
          <Avatar memberId={partner.id} size={AVATAR_SIZE} />
        </Animated.View>
      ) : (
        <View style={[styles.placeholder, { borderColor: partnerColor, backgroundColor: colors.surface }]}>
          <Icon icon={UserRoundPlus} color="textSecondary" size={28} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.full,
  },
});
