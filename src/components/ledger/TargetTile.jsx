import { getBucketIcon } from '../../constants/bucketIcons';
import { DEBT_ICONS } from '../../constants/debtIcons';
import { size as sizes } from '../../constants/theme';
import { getTargetType } from '../../domain/ledger/targets';
import IconTile from '../IconTile';

/** The icon of a debt or bucket. */
export default function TargetTile({ target, size = sizes.minTouchTarget }) {
  const icon = getTargetType(target) === 'debt' ? DEBT_ICONS[target.type] : getBucketIcon(target);
  return <IconTile icon={icon} size={size} />;
}
