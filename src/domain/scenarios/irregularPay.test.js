import {
  END_DATE,
  listAmounts,
  listPlannedAmounts,
  openPlanner,
  planPaycheck,
  simulateHousehold,
} from '../../../test/support/householdScenario';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment, selectUnfundedObligations } from '../../store/selectors/commitments';
import { selectDebtTotals } from '../../store/selectors/debts';
import { selectUnfundedPastDue } from '../../store/selectors/home';
import { selectUnbalancedPaychecks } from '../../store/selectors/paychecks';
import { selectInitialPlannerState } from '../../store/selectors/planner';
import { selectInsights } from '../../store/selectors/progress';
import { buildNotDueChanges } from '../ledger/obligationChanges';
import { buildDeletePaycheckChanges } from '../planner/planChanges';
import { buildDraftChangesFromEdits } from '../planner/plannerEdits';

/** The Essentials total 2,100 a month, against a salary of 2,000. Sam has no pay schedule. */
function createHousehold() {
  const builder = createTestPlan({ today: '2027-03-01' });
  builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [1], expectedAmount: 2000_00 });
  builder.addBill({ id: 'rent', amount: 1400_00, dueDay: 3 });
  builder.addDebt({ id: 'visa', balance: 3000_00, minimum: 90_00, dueDay: 10 });
  builder.addDebt({ id: 'loan', name: 'Loan', balance: 6000_00, minimum: 260_00, dueDay: 20 });
  builder.addBill({ id: 'insurance', name: 'Insurance', amount: 350_00, dueDay: 27 });
  return builder;
}

function saveDraft(builder, params) {
  const { plan, edits } = openPlanner(builder, params);
  builder.applyChanges(buildDraftChangesFromEdits(plan, edits));
}

function payPartAndSkipRest(builder, query, amount) {
  builder.confirmPayment(query, { amount });
  builder.skipCommitment(query, 'Money is tight');
}

function markNotDue(builder, query) {
  builder.applyChanges(buildNotDueChanges(selectCommitment(builder.state, query), true));
}

const EVENTS_BY_DATE = {
  '2027-03-12': (builder) => planPaycheck(builder, { earnerId: 'sam', amount: 450_00 }),
  '2027-03-22': (builder) => saveDraft(builder, { earnerId: 'sam', amount: 80_00 }),
  '2027-04-10': (builder) => payPartAndSkipRest(builder, { targetId: 'visa', dueMonth: '2027-04' }, 50_00),
  '2027-05-08': (builder) => planPaycheck(builder, { earnerId: 'sam', amount: 300_00 }),
  '2027-05-09': (builder) => planPaycheck(builder, { earnerId: 'sam', date: '2027-05-05', amount: 250_00 }),
  '2027-05-12': (builder) => builder.applyChanges(buildDeletePaycheckChanges('sam-2027-05-08')),
  '2027-05-22': (builder) => markNotDue(builder, { targetId: 'insurance', dueMonth: '2027-05' }),
  '2027-05-23': (builder) => planPaycheck(builder, { paycheckId: 'sam-2027-05-05' }),
};

let statesByDate;

beforeAll(() => {
  statesByDate = simulateHousehold(createHousehold(), {
    eventsByDate: EVENTS_BY_DATE,
    amountsByTargetId: { groceries: 200_00 },
  });
});

const listUnfundedAmounts = (date) =>
  listAmounts(selectUnfundedObligations(statesByDate[date]), 'unfundedAmount');

test('money kept for groceries adds to the shortfall of the last Essential', () => {
  expect(listUnfundedAmounts('2027-03-01')).toEqual([['insurance', 2100_00 + 200_00 - 2000_00]]);
});

test('irregular pay covers the shortfall first', () => {
  expect(listPlannedAmounts(statesByDate[END_DATE], 'sam-2027-03-12')).toEqual([
    ['insurance', 300_00],
    ['groceries', 150_00],
  ]);
});

test.each([
  ['the draft', '2027-03-31', '2027-03-22'],
  ['the due payday', '2027-04-01', '2027-04-01'],
])('Record Paycheck opens %s on %s', (description, today, expectedDate) => {
  const { values } = selectInitialPlannerState({ ...statesByDate['2027-03-31'], today }, {}, 'new');

  expect(values.date).toBe(expectedDate);
});

test('Home shows a skipped remainder and an uncovered shortfall as past due', () => {
  const obligations = selectUnfundedPastDue(statesByDate['2027-04-30']);

  expect(listAmounts(obligations, 'unfundedAmount')).toEqual([
    ['visa', 90_00 - 50_00],
    ['insurance', 300_00],
  ]);
});

test('the next salary funds what is past due before the rent', () => {
  expect(listPlannedAmounts(statesByDate[END_DATE], 'alex-2027-05-01')).toEqual([
    ['visa', 40_00],
    ['insurance', 300_00],
    ['rent', 1400_00],
    ['visa', 60_00],
    ['groceries', 200_00],
  ]);
});

test('a shortfall that is paid late is not dated on its due date', () => {
  const obligation = selectCommitment(statesByDate[END_DATE], { targetId: 'visa', dueMonth: '2027-04' });

  expect(obligation.entries.at(-1)).toMatchObject({ amount: 40_00, date: '2027-05-01' });
});

test('a paycheck that is recorded out of order funds nothing twice', () => {
  expect(listUnfundedAmounts('2027-05-09')).toEqual([['insurance', 640_00 - 300_00 - 250_00]]);
});

test('deleting a paycheck reopens only what it had not paid', () => {
  expect(listUnfundedAmounts('2027-05-12')).toEqual([
    ['loan', 260_00],
    ['insurance', 100_00],
  ]);
});

test('a month that is not due returns its money to the paycheck', () => {
  expect(selectUnbalancedPaychecks(statesByDate['2027-05-22'])).toMatchObject([
    { id: 'sam-2027-05-05', leftToAssign: 250_00 },
  ]);
});

test('reopening an unbalanced paycheck moves its money to the remaining shortfall', () => {
  expect(listUnfundedAmounts('2027-05-23')).toEqual([['loan', 260_00 - 250_00]]);
});

describe('the repeated-shortfall insight', () => {
  const findInsight = (date) =>
    selectInsights(statesByDate[date]).find(({ type }) => type === 'repeatedShortfall');

  test('credits a paycheck that is recorded out of order', () => {
    expect(findInsight('2027-05-09').amount).toBe((300_00 + 90_00) / 2);
  });

  test('omits a month that is not due', () => {
    expect(findInsight('2027-05-23')).toBeUndefined();
  });
});

test('the debts fall by three months of minimums, less what is still short', () => {
  expect(selectDebtTotals(statesByDate[END_DATE]).paidOffAmount).toBe(3 * (90_00 + 260_00) - 10_00);
});
