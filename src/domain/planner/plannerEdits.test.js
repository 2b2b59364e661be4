import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment } from '../../store/selectors/commitments';
import { selectInitialPlannerState } from '../../store/selectors/planner';
import { buildCorrectObligationChanges } from '../ledger/obligationChanges';
import { checkPlan } from './planAmounts';
import {
  buildDraftChangesFromEdits,
  buildPlanChangesFromEdits,
  getInitialEdits,
  moveRescueLine,
  resolveRegularInput,
  resolveRescueInput,
  setLineAmount,
} from './plannerEdits';

/** Opens a paycheck of 1,000 against rent of 900 and then a car loan of 300. */
function openShortPaycheck() {
  const builder = createTestPlan();
  builder.addBill({ id: 'rent', amount: 900_00, dueDay: 5 });
  builder.addDebt({ id: 'car', minimum: 300_00, dueDay: 9 });
  const plan = builder.openPlanner();
  const [rent, car, groceries] = [...plan.protectedLines, ...plan.flexibleLines];
  const edits = { ...getInitialEdits(plan, null, null), paycheckAmount: 1000_00 };
  return { builder, plan, edits, rent, car, groceries };
}

function reopenPaycheck(builder, changes) {
  const paycheckId = builder.applyChanges(changes);
  const { edits } = selectInitialPlannerState(builder.state, { paycheckId });
  return { plan: builder.openPlanner({ paycheckId }), edits };
}

function listCoveredAmounts({ plan, edits }) {
  const { amounts } = resolveRescueInput(plan, edits);
  return plan.protectedLines.map((line) => amounts[line.key]);
}

test('takes money that is kept for a bucket from the end of the order', () => {
  const { plan, edits, groceries } = openShortPaycheck();

  const keptEdits = setLineAmount(plan, edits, groceries, 150_00);

  expect(listCoveredAmounts({ plan, edits: keptEdits })).toEqual([850_00, 0]);
});

test('leaves the amount freed from a protected line to assign', () => {
  const { plan, edits, rent } = openShortPaycheck();

  const input = resolveRescueInput(plan, setLineAmount(plan, edits, rent, 750_00));

  expect(checkPlan(plan, input).leftToAssign).toBe(150_00);
});

test('covers no more than an obligation that was lowered after a line was edited', () => {
  const { builder, plan, edits, rent, car } = openShortPaycheck();
  const loweredEdits = setLineAmount(plan, edits, car, 50_00);

  builder.applyChanges(buildCorrectObligationChanges(selectCommitment(builder.state, rent), 800_00));

  expect(listCoveredAmounts({ plan: builder.openPlanner(), edits: loweredEdits })).toEqual([800_00, 50_00]);
});

test('keeps bucket money through a reorder', () => {
  const { plan, edits, car, groceries } = openShortPaycheck();

  const movedEdits = moveRescueLine(plan, setLineAmount(plan, edits, groceries, 150_00), car, 0);

  expect(listCoveredAmounts({ plan, edits: movedEdits })).toEqual([550_00, 300_00]);
});

test('covers Essentials ahead of buckets that were filled before the amount dropped', () => {
  const { plan, edits, groceries } = openShortPaycheck();

  const filledEdits = setLineAmount(plan, { ...edits, paycheckAmount: 2000_00 }, groceries, 800_00);

  expect(listCoveredAmounts({ plan, edits: { ...filledEdits, paycheckAmount: 1000_00 } })).toEqual([
    900_00, 100_00,
  ]);
});

test('restores the order of a draft without logging an override', () => {
  const { builder, plan, edits, car } = openShortPaycheck();

  const draft = reopenPaycheck(
    builder,
    buildDraftChangesFromEdits(plan, moveRescueLine(plan, edits, car, 0)),
  );

  expect(draft.edits.rescueOrder.targetIds).toEqual(['car', 'rent']);
  expect(builder.state.records.rescueOverrides).toEqual([]);
});

test('restores a lowered line of a draft', () => {
  const { builder, plan, edits, rent } = openShortPaycheck();

  const draft = reopenPaycheck(
    builder,
    buildDraftChangesFromEdits(plan, setLineAmount(plan, edits, rent, 750_00)),
  );

  expect(listCoveredAmounts(draft)).toEqual([750_00, 100_00]);
});

test('protects every minimum again when a correction ends Debt Rescue', () => {
  const { builder, plan, edits, car } = openShortPaycheck();
  const correction = reopenPaycheck(builder, buildPlanChangesFromEdits(plan, edits, builder.changeOptions));

  const input = resolveRegularInput(correction.plan, { ...correction.edits, paycheckAmount: 2000_00 });

  expect(input.amounts[car.key]).toBe(300_00);
});
