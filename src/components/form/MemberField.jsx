import { size } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMemberName';
import { usePlan } from '../../hooks/usePlan';
import { selectMembers } from '../../store/selectors/members';
import Avatar from '../Avatar';
import AvatarPair from '../AvatarPair';
import SegmentedField from './SegmentedField';

/**
 * A field whose value is a member's id. `sharedLabel`, such as "Joint" or "Both", adds an option for the
 * two together, whose value is `sharedValue`.
 */
export default function MemberField({ sharedLabel, sharedValue = null, ...fieldProps }) {
  const getMemberName = useMemberName();
  const members = usePlan(selectMembers);

  const options = members.map((member) => ({
    value: member.id,
    label: getMemberName(member.id),
    leading: <Avatar memberId={member.id} size={size.avatarSmall} />,
  }));
  if (sharedLabel) {
    options.push({
      value: sharedValue,
      label: sharedLabel,
      leading: <AvatarPair size={size.avatarSmall} ringColor="disabled" />,
    });
  }

  return <SegmentedField options={options} {...fieldProps} />;
}
