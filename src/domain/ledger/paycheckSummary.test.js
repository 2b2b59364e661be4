import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment, selectOpenCommitments } from '../../store/selectors/commitments';
import { selectDebt } from '../../store/selectors/debts';
import { selectPlanIndex } from '../../store/selectors/ledger';
import { selectPaycheckSummary, selectUnbalancedPaychecks } from '../../store/selectors/paychecks';
import { buildArchiveDebtChanges } from '../debts/debtChanges';
import { buildConfirmAsPlannedChanges } from '../payments/paymentChanges';
import { buildDeletePaycheckChanges, buildSavePlanChanges } from '../planner/planChanges';
import { buildCorrectObligationChanges, buildNotDueChanges } from './obligationChanges';

const MINIMUM = { targetId: 'visa', dueMonth: '2027-03' };

let builder;

const getSummary = (paycheckId) => selectPaycheckSummary(builder.state, paycheckId);

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', balance: 500_00, minimum: 100_00 });
});

test('totals confirmed, open and skipped money', () => {
  const paycheckId = builder.recordPaycheck({ amount: 300_00 });

  builder.confirmPayment(MINIMUM, { amount: 60_00 });
  builder.skipCommitment({ assignmentId: builder.findLine(paycheckId, 'groceries').id });

  expect(getSummary(paycheckId)).toMatchObject({
    confirmedAmount: 60_00,
    openAmount: 40_00,
    skippedAmount: 200_00,
  });
});

test('closes once every line is confirmed as planned', () => {
  const paycheckId = builder.recordPaycheck({ amount: 300_00 });
  const { confirmableCommitments } = getSummary(paycheckId);

  builder.applyChanges(buildConfirmAsPlannedChanges(confirmableCommitments, builder.changeOptions));

  expect(getSummary(paycheckId)).toMatchObject({ status: 'closed', confirmedAmount: 300_00 });
});

test('flags a second paycheck only when its earner and date are the same', () => {
  const firstId = builder.recordPaycheck({ amount: 300_00, earnerId: 'alex' });
  const secondId = builder.recordPaycheck({ amount: 300_00, earnerId: 'alex' });
  const partnerId = builder.recordPaycheck({ amount: 300_00, earnerId: 'sam' });

  expect(getSummary(secondId).duplicatePaycheckId).toBe(firstId);
  expect(getSummary(partnerId).duplicatePaycheckId).toBeNull();
});

test('reports a shortfall until a later paycheck funds it', () => {
  const paycheckId = builder.recordPaycheck({ amount: 70_00 });
  expect(getSummary(paycheckId).shortfall).toBe(30_00);

  builder.recordPaycheck({ amount: 300_00, earnerId: 'sam' });

  expect(getSummary(paycheckId).shortfall).toBe(0);
});

describe('left to assign', () => {
  test('is the open part of a line whose debt was deleted', () => {
    const paycheckId = builder.recordPaycheck({ amount: 300_00 });
    builder.confirmPayment(MINIMUM, { amount: 60_00 });

    builder.applyChanges(buildArchiveDebtChanges('visa'));

    expect(getSummary(paycheckId)).toMatchObject({ leftToAssign: 40_00, confirmedAmount: 60_00 });
  });

  test('is the excess of the later of two offline plans for one obligation', () => {
    const offlinePlan = builder.openPlanner({ earnerId: 'sam', date: '2027-03-02' });
    builder.recordPaycheck({ amount: 70_00 });

    const laterId = builder.applyChanges(
      buildSavePlanChanges(offlinePlan, { paycheckAmount: 100_00, amounts: {} }),
    );

    expect(selectUnbalancedPaychecks(builder.state)).toMatchObject([{ id: laterId, leftToAssign: 70_00 }]);
  });

  test('is the line of an obligation that the partner paid offline with no paycheck', () => {
    const offlinePayment = builder.buildPayment(MINIMUM);
    builder.recordPaycheck({ amount: 300_00 });

    builder.applyChanges(offlinePayment, { userId: 'sam' });

    expect(selectUnbalancedPaychecks(builder.state)).toMatchObject([{ leftToAssign: 100_00 }]);
  });

  test('is the amount by which an obligation was lowered', () => {
    const paycheckId = builder.recordPaycheck({ amount: 300_00 });

    builder.applyChanges(buildCorrectObligationChanges(selectCommitment(builder.state, MINIMUM), 75_00));

    expect(getSummary(paycheckId).leftToAssign).toBe(25_00);
  });

  test('is the line of an obligation that is not due', () => {
    const paycheckId = builder.recordPaycheck({ amount: 300_00 });

    builder.applyChanges(buildNotDueChanges(selectCommitment(builder.state, MINIMUM), true));

    expect(getSummary(paycheckId).leftToAssign).toBe(100_00);
  });

  test('excludes a deliberate raise of a protected line', () => {
    const plan = builder.openPlanner();
    const input = { paycheckAmount: 150_00, amounts: { [plan.protectedLines[0].key]: 150_00 } };

    const paycheckId = builder.applyChanges(buildSavePlanChanges(plan, input));

    expect(getSummary(paycheckId)).toMatchObject({ leftToAssign: 0, openAmount: 150_00 });
  });
});

test('deleting a paycheck removes its open lines and keeps its payments', () => {
  const paycheckId = builder.recordPaycheck({ amount: 300_00 });
  builder.confirmPayment(MINIMUM, { amount: 60_00 });

  builder.applyChanges(buildDeletePaycheckChanges(paycheckId));

  expect(selectOpenCommitments(builder.state)).toEqual([]);
  expect(selectDebt(builder.state, 'visa').balance).toBe(440_00);
});

test.each(['assignments', 'debts'])('omits a line while the %s collection has not synced', (collection) => {
  const paycheckId = builder.recordPaycheck({ amount: 100_00 });

  builder.setState({ records: { ...builder.state.records, [collection]: [] } });

  expect(getSummary(paycheckId).lines).toEqual([]);
});

test('is neither closed nor unbalanced while its lines have not synced', () => {
  const paycheckId = builder.recordPaycheck({ amount: 100_00 });

  builder.setState({ records: { ...builder.state.records, assignments: [] } });

  expect(getSummary(paycheckId)).toMatchObject({ status: 'planned', leftToAssign: 0 });
});

test('a confirmation does not re-index the plans', () => {
  builder.recordPaycheck({ amount: 100_00 });
  const planIndex = selectPlanIndex(builder.state);

  builder.confirmPayment(MINIMUM);

  expect(selectPlanIndex(builder.state)).toBe(planIndex);
});
