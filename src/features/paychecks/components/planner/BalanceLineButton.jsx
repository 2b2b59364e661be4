import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/Touchable';
import { size, typography } from '../../../../constants/theme';
import { checkPlan, getLineAmount } from '../../../../domain/planner/planAmounts';
import { canRaiseLine } from '../../../../domain/planner/planLines';
import { balanceOnLine } from '../../../../domain/planner/plannerEdits';
import { usePlanner, usePlannerInput } from '../../hooks/usePlanner';

const TOUCH_PADDING = (size.minTouchTarget - typography.footnoteStrong.lineHeight) / 2;

/** Adds what is left to `line`, or takes what is over from it. Renders nothing when neither applies. */
export default function BalanceLineButton({ line, title }) {
  const { t } = useTranslation();
  const { plan, actions } = usePlanner();
  const canIncrease = usePlannerInput(
    (input) => checkPlan(plan, input).leftToAssign > 0 && canRaiseLine(line),
  );
  const canDecrease = usePlannerInput(
    (input) => checkPlan(plan, input).leftToAssign < 0 && getLineAmount(line, input.amounts) > 0,
  );
  if (!canIncrease && !canDecrease) return null;

  const balancePlan = () => actions.fillLines((edits) => balanceOnLine(plan, edits, line));

  return (
    <Touchable accessibilityHint={title} onPress={balancePlan} style={styles.button}>
      <AppText variant="footnoteStrong" color="primaryText">
        {canIncrease ? t('paychecks.lines.putRestHere') : t('paychecks.lines.takeFromHere')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding to the row's height.
  button: { alignSelf: 'flex-start', paddingVertical: TOUCH_PADDING, marginVertical: -TOUCH_PADDING },
});
