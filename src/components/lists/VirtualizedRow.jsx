import { memo } from 'react';

import RowGroupItem from './RowGroupItem';

function VirtualizedRow({ item, index, count, renderRow }) {
  return (
    <RowGroupItem index={index} count={count}>
      {renderRow(item)}
    </RowGroupItem>
  );
}

// Memoized, so that mounting another batch of rows does not render the earlier ones again.
export default memo(VirtualizedRow);
