import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { size } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMemberName';
import { usePlan } from '../../hooks/usePlan';
import { selectMembers } from '../../store/selectors/members';
import Avatar from '../members/Avatar';
import AvatarPair from '../members/AvatarPair';
import SegmentedField from './SegmentedField';

// In points. In a narrower window, two avatars would truncate `sharedLabel`.
const AVATAR_PAIR_MIN_WINDOW_WIDTH = 375;

/**
 * A field whose value is a member's id. `sharedLabel`, such as "Joint" or "Both", adds an option for the
 * two together, whose value is `sharedValue`. A former partner is offered only as the initial value.
 */
export default function MemberField({ sharedLabel, sharedValue = null, ...fieldProps }) {
  const getMemberName = useMemberName();
  const members = usePlan(selectMembers);
  const { width: windowWidth } = useWindowDimensions();
  const hasAvatarPair = members.length > 1 && windowWidth >= AVATAR_PAIR_MIN_WINDOW_WIDTH;
  const [initialValue] = useState(useWatch({ control: fieldProps.control, name: fieldProps.name }));

  const memberIds = new Set(members.map((member) => member.id));
  if (initialValue && initialValue !== sharedValue) memberIds.add(initialValue);

  const options = [...memberIds].map((memberId) => ({
    value: memberId,
    label: getMemberName(memberId),
    leading: <Avatar memberId={memberId} size={size.avatarSmall} />,
  }));
  if (sharedLabel) {
    options.push({
      value: sharedValue,
      label: sharedLabel,
      leading: hasAvatarPair && <AvatarPair size={size.avatarSmall} ringColor="disabled" />,
    });
  }

  return <SegmentedField options={options} {...fieldProps} />;
}
