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

  const options = members.map((member) => ({
    value: member.id,
    label: getMemberName(member.id),
    leading: <Avatar memberId={member.id} size={size.avatarSmall} />,
  }));
  if (sharedLabel) {
    options.push({
      value: sharedValue,
      label: sharedLabel,
      leading: hasAvatarPair && <AvatarPair size={size.avatarSmall} ringColor="disabled" />,
    });
  }
  if (initialValue && !options.some((option) => option.value === initialValue)) {
    options.push({ value: initialValue, label: getMemberName(initialValue) });
  }

  return <SegmentedField options={options} {...fieldProps} />;
}
