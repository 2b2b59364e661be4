import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import {
  END_DATE,
  listPlannedAmounts,
  planPaycheck,
  simulateHousehold,
} from '../../../test/support/householdScenario';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectConfirmableCommitments } from '../../store/selectors/commitments';
import { selectDebt, selectDebtHistory, selectDebtTotals } from '../../store/selectors/debts';
import { selectPaycheckPrompts, selectUpcomingSummary } from '../../store/selectors/home';
import { selectUnbalancedPaychecks } from '../../store/selectors/paychecks';
import { selectPayments } from '../../store/selectors/payments';
import { selectBalanceHistory } from '../../store/selectors/progress';
import { sumBy } from '../arrays';
import { listUnconfirmedCommitments } from '../debts/balanceQuestions';
import { buildArchiveDebtChanges, buildUpdateBalanceChanges } from '../debts/debtChanges';

function createHousehold() {
  const builder = createTestPlan({ today: '2027-03-01', isPro: true });
  builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [1], expectedAmount: 2200_00 });
  builder.setPaySchedule('sam', { frequency: 'monthly', daysOfMonth: [15], expectedAmount: 1600_00 });
  builder.addBill({ id: 'rent', amount: 950_00, dueDay: 5 });
  builder.addDebt({ id: 'store', name: 'Store card', balance: 500_00, minimum: 25_00, dueDay: 10 });
  builder.addDebt({ id: 'visa', balance: 3000_00, minimum: 90_00, dueDay: 20 });
  builder.addDebt({
    id: 'car',
    name: 'Car loan',
    balance: 7000_00,
    minimum: 200_00,
    dueDay: 25,
    borrowerId: 'sam',
  });
  choosePayoffPlan(builder, { strategy: 'snowball', extraMonthly: 300_00 });
  return builder;
}

function markPaidOff(builder, debtId) {
  const debt = selectDebt(builder.state, debtId);
  const paidCommitments = listUnconfirmedCommitments(debt, selectConfirmableCommitments(builder.state));
  const values = { balance: 0, asOfDate: builder.state.today, paidCommitments };
  builder.applyChanges(buildUpdateBalanceChanges(debt, values, builder.changeOptions));
}

function removePartner(builder) {
  builder.setState({ household: { ...builder.state.household, memberIds: ['alex'] } });
}

const EVENTS_BY_DATE = {
  '2027-04-11': (builder) => markPaidOff(builder, 'store'),
  '2027-04-12': (builder) => builder.applyChanges(buildArchiveDebtChanges('store')),
  '2027-04-18': removePartner,
  '2027-04-19': (builder) => builder.applyChanges(buildArchiveDebtChanges('car')),
  '2027-04-21': (builder) => planPaycheck(builder, { paycheckId: 'sam-2027-04-15' }),
};

let statesByDate;

beforeAll(() => {
  statesByDate = simulateHousehold(createHousehold(), {
    eventsByDate: EVENTS_BY_DATE,
    unconfirmedPeriods: [{ startDate: '2027-04-01', endDate: '2027-04-12' }],
  });
});

test.each([
  ['2027-03', 300_00],
  ['2027-04', 300_00],
  ['2027-05', 300_00 + 25_00],
])('the offers of %s add up to the extra and any freed minimum, %i', (month, expectedAmount) => {
  const extras = selectPayments(statesByDate[END_DATE]).filter(
    ({ targetType, dueMonth, date }) => targetType === 'debt' && !dueMonth && date.startsWith(month),
  );

  expect(sumBy(extras, 'amount')).toBe(expectedAmount);
});

test('marking a debt paid off does not return the money that paid it', () => {
  expect(selectUnbalancedPaychecks(statesByDate['2027-04-11'])).toEqual([]);
});

test('the history lists the payoff after the payments that it confirmed', () => {
  expect(selectDebtHistory(statesByDate['2027-04-11'], 'store').slice(0, 3)).toMatchObject([
    { kind: 'balanceUpdate', change: 0 },
    { amount: 150_00, balanceAfter: 0 },
    { amount: 25_00, balanceAfter: 150_00 },
  ]);
});

test('archiving the paid-off debt keeps it in what was paid off', () => {
  expect(selectDebtTotals(statesByDate['2027-04-12']).paidOffAmount).toBe(500_00 + 90_00 + 200_00);
});

test('the progress chart still starts with the archived debt', () => {
  expect(selectBalanceHistory(statesByDate['2027-04-12']).amounts[0]).toBe(500_00 + 3000_00 + 7000_00);
});

test('the extra moves on to the next smallest debt', () => {
  expect(listPlannedAmounts(statesByDate['2027-04-15'], 'sam-2027-04-15').at(-1)).toEqual(['visa', 150_00]);
});

test('the pay of a partner who left is no longer expected', () => {
  expect(selectUpcomingSummary(statesByDate['2027-04-18']).expectedPay).toBe(2200_00);
});

test('deleting the debt of a partner who left releases its open minimum', () => {
  expect(selectPaycheckPrompts(statesByDate['2027-04-19'])).toMatchObject([
    { type: 'unbalanced', amount: 200_00 },
  ]);
});

test('the remaining member can rebalance the last paycheck of a partner who left', () => {
  expect(selectPaycheckPrompts(statesByDate['2027-04-21'])).toEqual([]);
});

test('the final totals count the paid-off debt and omit the deleted one', () => {
  const visaPayments = 3 * 90_00 + 150_00 + 325_00;

  expect(selectDebtTotals(statesByDate[END_DATE])).toMatchObject({
    balance: 3000_00 - visaPayments,
    paidOffAmount: 500_00 + visaPayments,
  });
});
