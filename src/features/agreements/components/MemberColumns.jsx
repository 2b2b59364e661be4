import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/members/Avatar';
import { size, spacing } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useMemberName } from '../../../hooks/useMemberName';

/** The two `members` at opposite edges. `renderDetails(index)` optionally returns content below each name. */
export default function MemberColumns({ members, renderDetails }) {
  const getMemberName = useMemberName();
  const memberStyles = useIsNarrowWindow()
    ? [styles.leadingStack, styles.trailingStack]
    : [styles.leadingRow, styles.trailingRow];

  return (
    <View style={styles.columns}>
      {members.map((member, index) => (
        <View key={member.id} accessible style={[styles.column, index > 0 && styles.trailingColumn]}>
          <View style={[styles.member, memberStyles[index]]}>
            <Avatar memberId={member.id} size={size.avatarMedium} />
            <AppText variant="label" maxLineCount={1} style={styles.name}>
              {getMemberName(member.id)}
            </AppText>
          </View>
          {renderDetails?.(index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, alignItems: 'flex-start' },
  trailingColumn: { alignItems: 'flex-end' },
  member: { alignSelf: 'stretch', gap: spacing.sm },
  leadingRow: { flexDirection: 'row', alignItems: 'center' },
  trailingRow: { flexDirection: 'row-reverse', alignItems: 'center' },
  leadingStack: { alignItems: 'flex-start' },
  trailingStack: { alignItems: 'flex-end' },
  name: { flexShrink: 1 },
});
