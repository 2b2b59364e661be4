import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import { listRescueLines, setRescueOrder } from '../../../../domain/planner/plannerEdits';
import { hasSameOrder } from '../../../../domain/planner/rescue';
import { usePlan } from '../../../../hooks/usePlan';
import { selectLastRescueOverride } from '../../../../store/selectors/paychecks';
import { usePlanner } from '../../hooks/usePlanner';

/** Offers the last saved order and the default one, where they differ from that of `items`. */
export default function RescueOrderChips({ items }) {
  const { t } = useTranslation();
  const { plan, actions } = usePlanner();
  const lastLines = listRescueLines(plan, usePlan(selectLastRescueOverride));
  const canUseLastOrder = !hasSameOrder(lastLines, items) && !hasSameOrder(lastLines, plan.protectedLines);
  const canResetOrder = !hasSameOrder(plan.protectedLines, items);
  if (!canUseLastOrder && !canResetOrder) return null;

  const applyOrder = (lines) => actions.fillLines((edits) => setRescueOrder(edits, lines));

  return (
    <ChipRow>
      {canUseLastOrder && (
        <Chip
          icon={RotateCcw}
          label={t('paychecks.rescue.useLastOrder')}
          onPress={() => applyOrder(lastLines)}
        />
      )}
      {canResetOrder && (
        <Chip
          icon={CalendarDays}
          label={t('paychecks.rescue.resetOrder')}
          onPress={() => applyOrder(plan.protectedLines)}
        />
      )}
    </ChipRow>
  );
}
