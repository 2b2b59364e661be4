import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import {
  getFlexibleAmount,
  getLineAmount,
  matchesPreviousAmounts,
} from '../../../../domain/planner/planAmounts';
import { repeatPreviousPlan, setLineAmount } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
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
  const isExtraAssigned = usePlannerInput(
    ({ amounts }) => extraLine && getLineAmount(extraLine, amounts) >= extraAmount,
  );
  const canRepeat = usePlannerInput(
    (input) => !plan.isCorrection && plan.previousAmounts !== null && getFlexibleAmount(plan, input) > 0,
  );
  const isRepeated = usePlannerInput((input) => canRepeat && matchesPreviousAmounts(plan, input));
  if (!canRepeat && !extraLine) return null;

  return (
    <ChipRow>
      {canRepeat && (
        <Chip
          icon={isRepeated ? Check : RotateCcw}
          label={t('paychecks.lines.sameAsLastTime')}
          onPress={() => actions.fillLines((edits) => repeatPreviousPlan(plan, edits))}
        />
      )}
      {extraLine && (
        <Chip
          icon={isExtraAssigned ? Check : TrendingDown}
          label={t('paychecks.lines.payoffExtra', {
            amount: formatAmount(extraAmount),
            name: extraLine.name,
          })}
          onPress={() => actions.fillLines((edits) => setLineAmount(plan, edits, extraLine, extraAmount))}
        />
      )}
    </ChipRow>
  );
}
