import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import {
  confirmDueLines,
  listPlannedAmounts,
  planDuePaydays,
  planPaycheck,
  simulateDays,
} from '../../../test/support/householdScenario';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectConfirmableCommitments } from '../../store/selectors/commitments';
import { selectDebt, selectDebtHistory, selectDebtTotals } from '../../store/selectors/debts';
import { selectPaycheckPrompts, selectUpcomingSummary } from '../../store/selectors/home';
import { selectUnbalancedPaychecks } from '../../store/selectors/paychecks';
import { selectPayments } from '../../store/selectors/payments';
import { selectBalanceHistory } from '../../store/selectors/progress';
import { sumBy } from '../arrays';
import { SETTINGS_RECORD_ID } from '../collections';
import { listUnconfirmedCommitments } from '../debts/balanceQuestions';
import { buildArchiveDebtChanges, buildUpdateBalanceChanges } from '../debts/debtChanges';
import { buildFieldChanges } from '../recordChanges';

const END_DATE = '2027-05-31';

function createHousehold() {
  const builder = createTestPlan({ today: '2027-03-01', isPro: true });
  builder.applyChanges(buildFieldChanges('settings', SETTINGS_RECORD_ID, { currency: 'EUR' }));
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

/** Nobody confirms anything from April 1 through April 12. Sam leaves on April 18. */
function simulateHousehold() {
  const builder = createHousehold();

  const eventsByDate = {
    '2027-04-11': () => {
      const debt = selectDebt(builder.state, 'store');
      const paidCommitments = listUnconfirmedCommitments(debt, selectConfirmableCommitments(builder.state));
      builder.applyChanges(
        buildUpdateBalanceChanges(
          debt,
          { balance: 0, asOfDate: '2027-04-11', paidCommitments },
          builder.changeOptions,
        ),
      );
    },
    '2027-04-12': () => builder.applyChanges(buildArchiveDebtChanges('store')),
    '2027-04-18': () => builder.setState({ household: { ...builder.state.household, memberIds: ['alex'] } }),
    '2027-04-19': () => builder.applyChanges(buildArchiveDebtChanges('car')),
    '2027-04-21': () => planPaycheck(builder, { paycheckId: 'sam-2027-04-15' }),
  };

  function runRoutine(date) {
    planDuePaydays(builder);
    if (date < '2027-04-01' || date > '2027-04-12') confirmDueLines(builder);
  }
  return simulateDays(builder, { endDate: END_DATE, eventsByDate, runRoutine });
}

let statesByDate;

beforeAll(() => {
  statesByDate = simulateHousehold();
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

test('deleting their debt releases its open minimum', () => {
  expect(selectPaycheckPrompts(statesByDate['2027-04-19'])).toMatchObject([
    { type: 'unbalanced', amount: 200_00 },
  ]);
});

test('the remaining member can rebalance their last paycheck', () => {
  expect(selectPaycheckPrompts(statesByDate['2027-04-21'])).toEqual([]);
});

test('the final totals count the paid-off debt and omit the deleted one', () => {
  const visaPayments = 3 * 90_00 + 150_00 + 325_00;

  expect(selectDebtTotals(statesByDate[END_DATE])).toMatchObject({
    balance: 3000_00 - visaPayments,
    paidOffAmount: 500_00 + visaPayments,
  });
});
