import Sortable from 'react-native-sortables';

import { motion } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';

/**
 * A short list whose rows are dragged by their `DragHandle`. Items of `data` have a `key`, and
 * `renderItem({ item, index })` returns a row. `onReorder` receives the items when a drag ends. A drag scrolls
 * the optional `scrollViewRef`. Give each row the props of `useReorderActions` too.
 */
export default function ReorderList({ data, renderItem, onReorder, scrollViewRef }) {
  return (
    <Sortable.Grid
      data={data}
      renderItem={renderItem}
      customHandle
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={motion.dragScale}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onOrderChange={playSelectionHaptic}
      onDragEnd={(event) => onReorder(event.data)}
    />
  );
}
