import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';

import Section from '../../../../components/layout/Section';
import ReorderList from '../../../../components/lists/ReorderList';
import RowGroupItem from '../../../../components/lists/RowGroupItem';
import { setRescueOrder } from '../../../../domain/planner/plannerEdits';
import { hasSameOrder } from '../../../../domain/planner/rescue';
import { usePlanner } from '../../hooks/usePlanner';
import CutoffMarker from './CutoffMarker';
import RescueOrderChips from './RescueOrderChips';
import RescueRow from './RescueRow';

const CUTOFF_CELL = { key: 'cutoff', item: null };

function createCells(items, firstIndex) {
  return items.map((item, groupIndex) => ({
    key: item.key,
    item,
    index: firstIndex + groupIndex,
    groupIndex,
    groupSize: items.length,
  }));
}

// One grid holds both cards and the marker between them, so that a row can be dragged across it.
function listCells(items) {
  const cutoffIndex = items.findLastIndex((item) => item.shortfall === 0) + 1;
  const coveredCells = createCells(items.slice(0, cutoffIndex), 0);
  const shortCells = createCells(items.slice(cutoffIndex), cutoffIndex);
  const cutoffCells = coveredCells.length > 0 && shortCells.length > 0 ? [CUTOFF_CELL] : [];
  return [...coveredCells, ...cutoffCells, ...shortCells];
}

/** The `items` of `summarizeRescue` as a list that can be reordered. A drag scrolls `scrollViewRef`. */
export default function RescueList({ items, scrollViewRef }) {
  const { t } = useTranslation();
  const { plan, actions } = usePlanner();
  const isDefaultOrder = hasSameOrder(items, plan.protectedLines);

  function applyDraggedOrder(cells) {
    const orderedItems = cells.map((cell) => cell.item).filter(Boolean);
    if (hasSameOrder(orderedItems, items)) return;
    actions.updateEdits((edits) => setRescueOrder(edits, orderedItems));
  }

  function renderCell({ item: cell }) {
    if (cell === CUTOFF_CELL) {
      return (
        <Sortable.Handle mode="fixed-order">
          <CutoffMarker />
        </Sortable.Handle>
      );
    }
    return (
      <RowGroupItem index={cell.groupIndex} count={cell.groupSize}>
        <RescueRow item={cell.item} index={cell.index} itemCount={items.length} />
      </RowGroupItem>
    );
  }

  return (
    <Section
      title={isDefaultOrder ? t('paychecks.rescue.defaultOrder') : t('paychecks.rescue.customOrder')}
      trailing={items.length > 1 && t('paychecks.rescue.dragHint')}
    >
      <ReorderList
        data={listCells(items)}
        renderItem={renderCell}
        scrollViewRef={scrollViewRef}
        onReorder={applyDraggedOrder}
      />
      <RescueOrderChips items={items} />
    </Section>
  );
}
