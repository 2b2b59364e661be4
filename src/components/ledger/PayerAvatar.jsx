import { size } from '../../constants/theme';
import { PAID_BY_BOTH } from '../../domain/payments/paymentIndex';
import Avatar from '../members/Avatar';
import AvatarPair from '../members/AvatarPair';

/** The avatar of `paidBy` for a row. Both members fit in about the width of one. */
export default function PayerAvatar({ paidBy }) {
  return paidBy === PAID_BY_BOTH ? <AvatarPair size={size.avatarSmall} /> : <Avatar memberId={paidBy} />;
}
