import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../../components/IconTile';
import ListRow from '../../../../components/lists/ListRow';
import RowGroup from '../../../../components/lists/RowGroup';
import Sheet from '../../../../components/sheets/Sheet';
import { checkPlan } from '../../../../domain/planner/planAmounts';
import { balanceOnLine, moveRescueLine } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { useSheetDismissal } from '../../../../hooks/useSheetDismissal';
import { usePlanner, usePlannerInput, usePlannerState } from '../../hooks/usePlanner';
import { describeEssential } from '../../lineText';
import EssentialAmountForm from './EssentialAmountForm';

function EssentialOptions({ line, onOpenObligation }) {
  const { t } = useTranslation();
  const { formatUnmaskedAmount } = useFormat();
  const { plan, isRescue, actions } = usePlanner();
  const leftToAssign = usePlannerInput((input) => checkPlan(plan, input).leftToAssign);
  const shortfall = usePlannerInput(({ amounts }) => line.requiredAmount - amounts[line.key]);
  const canAssignRemainder = leftToAssign > 0 && (!isRescue || leftToAssign <= shortfall);

  function applyEdit(getEdits) {
    actions.updateEdits(getEdits);
    actions.closeEssentialSheet();
  }

  return (
    <RowGroup variant="plain">
      {canAssignRemainder && (
        <ListRow
          leading={<IconTile icon={ArrowDownToLine} />}
          title={t('paychecks.lines.putRestHere')}
          subtitle={t('paychecks.leftToAssign', { amount: formatUnmaskedAmount(leftToAssign) })}
          onPress={() => applyEdit((edits) => balanceOnLine(plan, edits, line))}
        />
      )}
      {shortfall > 0 && (
        <ListRow
          leading={<IconTile icon={ArrowUpToLine} />}
          title={t('paychecks.rescue.coverFirst')}
          subtitle={t('paychecks.rescue.coverFirstHint')}
          onPress={() => applyEdit((edits) => moveRescueLine(plan, edits, line, 0))}
        />
      )}
      <ListRow
        leading={<IconTile icon={CalendarCheck} />}
        title={t('paychecks.essentials.adjust')}
        subtitle={t('paychecks.essentials.adjustHint')}
        hasChevron
        onPress={onOpenObligation}
      />
    </RowGroup>
  );
}

/** Edits the protected line that the user tapped, in the planner or in Debt Rescue. */
export default function EssentialSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();
  const { plan, actions } = usePlanner();
  const { isVisible, lineKey } = usePlannerState((state) => state.essentialSheet);

  // The line disappears if the partner pays it or deletes its debt while the sheet is open.
  const line = plan.protectedLines.find(({ key }) => key === lineKey);
  if (!line) return null;

  function openObligation() {
    actions.closeEssentialSheet();
    runAfterDismissal(() =>
      navigation.navigate('Obligation', { targetId: line.targetId, dueMonth: line.dueMonth }),
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={line.name}
      subtitle={describeEssential(line, { t, format })}
      onClose={actions.closeEssentialSheet}
      {...dismissalProps}
    >
      <EssentialAmountForm key={line.key} line={line} />
      <EssentialOptions line={line} onOpenObligation={openObligation} />
    </Sheet>
  );
}
