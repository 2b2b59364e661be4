import { useMember } from '../../hooks/useMember';
import AvatarPair from './AvatarPair';
import InitialAvatar from './InitialAvatar';

/**
 * A member's initial on their colour; `memberId={null}` (joint) shows both members. `size` is in points: 36
 * leading a row, 28 trailing, 20 inline. It is decorative, so give the name in text or in the parent's label.
 */
export default function Avatar({ memberId, size }) {
  const { displayName, colorKey } = useMember(memberId);

  if (memberId === null) return <AvatarPair size={size} />;
  return <InitialAvatar name={displayName} colorKey={colorKey} size={size} />;
}
