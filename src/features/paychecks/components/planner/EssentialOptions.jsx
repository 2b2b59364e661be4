import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import Icon from '../../../../components/Icon';
import ActionPanel from '../../../../components/ledger/ActionPanel';
import ListRow from '../../../../components/lists/ListRow';
import { checkPlan } from '../../../../domain/planner/planAmounts';
import { canRaiseLine } from '../../../../domain/planner/planLines';
import { balanceOnLine, moveRescueLine } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlanner, usePlannerInput } from '../../hooks/usePlanner';

/** The one-tap actions on a protected `line`. */
export default function EssentialOptions({ line, onOpenObligation }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { plan, isRescue, actions } = usePlanner();
  const leftToAssign = usePlannerInput((input) => checkPlan(plan, input).leftToAssign);
  const shortfall = usePlannerInput(({ amounts }) => line.requiredAmount - amounts[line.key]);
  const canAssignRemainder =
    canRaiseLine(line) && leftToAssign > 0 && (!isRescue || leftToAssign <= shortfall);

  function applyOption(getEdits) {
    actions.fillLines(getEdits);
    actions.closeEssentialSheet();
  }

  return (
    <ActionPanel>
      {canAssignRemainder && (
        <ListRow
          leading={<Icon icon={ArrowDownToLine} color="primaryText" />}
          title={t('paychecks.lines.putRestHere')}
          subtitle={t('paychecks.leftToAssign', { amount: formatAmount(leftToAssign) })}
          onPress={() => applyOption((edits) => balanceOnLine(plan, edits, line))}
        />
      )}
      {shortfall > 0 && (
        <ListRow
          leading={<Icon icon={ArrowUpToLine} color="primaryText" />}
          title={t('paychecks.rescue.coverFirst')}
          subtitle={t('paychecks.rescue.coverFirstHint')}
          onPress={() => applyOption((edits) => moveRescueLine(plan, edits, line, 0))}
        />
      )}
      <ListRow
        leading={<Icon icon={CalendarCheck} color="primaryText" />}
        title={t('paychecks.essentials.adjust')}
        subtitle={t('paychecks.essentials.adjustHint')}
        hasChevron
        onPress={onOpenObligation}
      />
    </ActionPanel>
  );
}
