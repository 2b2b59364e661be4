import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import { getFlexibleAmount } from '../../../../domain/planner/planAmounts';
import { repeatPreviousPlan, setLineAmount } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { playSelectionHaptic } from '../../../../services/haptics';
import { selectOfferedExtra } from '../../../../store/selectors/forecast';
import { usePlanner, usePlannerInput } from '../../hooks/usePlanner';

/** "Same as last time" and the chosen payoff plan's extra, each of which fills lines in one tap. */
export default function QuickFillChips() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { plan, actions } = usePlanner();
  const extra = usePlan((state) => selectOfferedExtra(state, plan));
  const extraAmount = usePlannerInput((input) =>
    Math.min(extra?.amount ?? 0, getFlexibleAmount(plan, input)),
  );
  const extraLine = extraAmount > 0 && plan.flexibleLines.find((line) => line.targetId === extra.debtId);

  const canRepeat = usePlannerInput((input) => plan.previousAmounts !== null && input.paycheckAmount > 0);
  if (!canRepeat && !extraLine) return null;

  function fillLines(getEdits) {
    playSelectionHaptic();
    actions.updateEdits(getEdits);
  }

  return (
    <ChipRow>
      {canRepeat && (
        <Chip
          icon={RotateCcw}
          label={t('paychecks.lines.sameAsLastTime')}
          onPress={() => fillLines((edits) => repeatPreviousPlan(plan, edits))}
        />
      )}
      {extraLine && (
        <Chip
          icon={TrendingDown}
          label={t('paychecks.lines.payoffExtra', {
            amount: formatAmount(extraAmount),
            name: extraLine.name,
          })}
          onPress={() => fillLines((edits) => setLineAmount(plan, edits, extraLine, extraAmount))}
        />
      )}
    </ChipRow>
  );
}
