import Archive from 'lucide-react-native/icons/archive';

import IconTile from '../IconTile';
import ListRow from '../lists/ListRow';
import RowGroup from '../lists/RowGroup';

/** The entry to `count` archived debts or buckets. Renders nothing when `count` is 0. */
export default function ArchiveLink({ title, count, onPress }) {
  if (count === 0) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Archive} tone="neutral" />}
        title={title}
        trailing={String(count)}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
