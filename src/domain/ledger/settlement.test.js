import fc from 'fast-check';

import { createTestPlan } from '../../../test/support/testPlan';
import { selectLedger } from '../../store/selectors/ledger';
import { selectPaymentDetail } from '../../store/selectors/payments';
import { indexById } from '../arrays';
import { addDays } from '../dates';
import { buildUndoPaymentChanges } from '../payments/revisionChanges';
import { buildDeletePaycheckChanges } from '../planner/planChanges';
import { buildFieldChanges } from '../recordChanges';
import { getAssignmentCommitment } from './commitments';
import { buildCorrectObligationChanges } from './obligationChanges';
import { listPaycheckLines } from './paycheckSummary';
import { listPossiblyUnsettledAssignments } from './settlement';

const ACTIONS = {
  recordPaycheck(builder, { amount }) {
    builder.setToday(addDays(builder.state.today, 1));
    builder.recordPaycheck({ amount, date: builder.state.today });
  },
  payLine(builder, { assignment, amount }) {
    builder.confirmPayment({ assignmentId: assignment.id }, { amount });
  },
  payLineConcurrently(builder, { assignment, amount }) {
    const samChanges = builder.buildPayment({ assignmentId: assignment.id }, { amount });
    builder.confirmPayment({ assignmentId: assignment.id }, { amount });
    builder.applyChanges(samChanges, { userId: 'sam' });
  },
  skipLine(builder, { assignment, commitment }) {
    if (commitment.openAmount > 0) builder.skipCommitment({ assignmentId: assignment.id });
  },
  undoEntry(builder, { commitment }) {
    const entry = selectPaymentDetail(builder.state, commitment.entries[0]?.id);
    if (entry) builder.applyChanges(buildUndoPaymentChanges(entry, builder.changeOptions));
  },
  correctObligation(builder, { commitment, amount }) {
    if (commitment.dueMonth) builder.applyChanges(buildCorrectObligationChanges(commitment, amount));
  },
  correctLine(builder, { assignment, amount }) {
    builder.applyChanges(buildFieldChanges('assignments', assignment.id, { planned: amount }));
  },
  dropOtherLines(builder, { assignment }) {
    const fields = { assignmentIds: [assignment.id] };
    builder.applyChanges(buildFieldChanges('paychecks', assignment.paycheckId, fields));
  },
  deletePaycheck(builder, { assignment }) {
    builder.applyChanges(buildDeletePaycheckChanges(assignment.paycheckId));
  },
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  assignmentIndex: fc.nat(),
  amount: fc.constantFrom(50_00, 100_00, 200_00),
});

function createPlanWithDebt() {
  const builder = createTestPlan();
  builder.addDebt({ id: 'visa', minimum: 100_00 });
  return builder;
}

function applyStep(builder, { actionName, assignmentIndex, amount }) {
  const { assignments } = builder.state.records;
  const assignment = assignments[assignmentIndex % assignments.length];
  const commitment = getAssignmentCommitment(selectLedger(builder.state), assignment);
  ACTIONS[actionName](builder, { assignment, commitment, amount });
}

function deriveUnsettledCommitments(ledger) {
  const lines = ledger.planIndex.plannedPaychecks.flatMap((paycheck) => listPaycheckLines(ledger, paycheck));
  return [...indexById(lines.map((line) => line.commitment)).values()].filter(
    (commitment) =>
      commitment.unpaidAmount > 0 || commitment.lines.some((line) => line.isOpen || line.releasedAmount > 0),
  );
}

test('the ledger lists the same unsettled commitments as deriving every line does', () => {
  const property = fc.property(fc.array(stepArbitrary), (steps) => {
    const builder = createPlanWithDebt();
    builder.recordPaycheck({ amount: 50_00 });
    builder.recordPaycheck({ amount: 150_00 });

    for (const step of steps) {
      applyStep(builder, step);
      const ledger = selectLedger(builder.state);
      expect(ledger.unsettledCommitments).toEqual(deriveUnsettledCommitments(ledger));
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
});

test('omits the lines that are paid in full', () => {
  const builder = createPlanWithDebt();
  builder.recordPaycheck({ amount: 150_00 });
  for (const { id } of builder.state.records.assignments) builder.confirmPayment({ assignmentId: id });

  expect(listPossiblyUnsettledAssignments(selectLedger(builder.state))).toEqual([]);
});

test('keeps the line of a paid obligation whose amount is then raised', () => {
  const builder = createPlanWithDebt();
  const { id: assignmentId, commitment } = builder.findLine(
    builder.recordPaycheck({ amount: 100_00 }),
    'visa',
  );
  builder.confirmPayment({ assignmentId });
  builder.applyChanges(buildCorrectObligationChanges(commitment, 120_00));

  expect(listPossiblyUnsettledAssignments(selectLedger(builder.state))).toMatchObject([{ id: assignmentId }]);
});
