import { useTranslation } from 'react-i18next';

import { size } from '../../constants/theme';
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
  const { t } = useTranslation();
  const members = usePlan(selectMembers);

  const options = members.map((member) => ({
    value: member.id,
    label: member.displayName ?? t('common.members.partner'),
    leading: <Avatar memberId={member.id} size={size.avatarSmall} />,
  }));
  if (sharedLabel) {
    options.push({ value: sharedValue, label: sharedLabel, leading: <AvatarPair size={size.avatarSmall} /> });
  }

  return <SegmentedField options={options} {...fieldProps} />;
}
