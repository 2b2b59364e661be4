import {
  END_DATE,
  listPlannedAmounts,
  planPaycheck,
  simulateHousehold,
} from '../../../test/support/householdScenario';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment, selectOpenTotal } from '../../store/selectors/commitments';
import { selectDebt } from '../../store/selectors/debts';
import { selectPaydayAfterToday, selectUpcomingSummary } from '../../store/selectors/home';
import { selectAgenda } from '../../store/selectors/meetings';
import { selectPaychecks } from '../../store/selectors/paychecks';
import { selectPayments } from '../../store/selectors/payments';
import { sumBy } from '../arrays';
import { buildEditDebtChanges } from '../debts/debtChanges';
import { buildCorrectObligationChanges } from '../ledger/obligationChanges';

function createHousehold() {
  const builder = createTestPlan({ today: '2027-03-05' });
  builder.setPaySchedule('alex', {
    frequency: 'biweekly',
    anchorDate: '2027-03-05',
    expectedAmount: 1500_00,
  });
  builder.setPaySchedule('sam', {
    frequency: 'semimonthly',
    daysOfMonth: [15, 31],
    weekendAdjustment: 'previousFriday',
    expectedAmount: 1100_00,
  });
  builder.addBill({ id: 'rent', amount: 1800_00, dueDay: 1 });
  builder.addBill({ id: 'power', name: 'Power', amount: 120_00, dueDay: 18 });
  builder.addDebt({ id: 'visa', balance: 4200_00, minimum: 100_00, dueDay: 16 });
  builder.addDebt({ id: 'car', name: 'Car loan', balance: 9000_00, minimum: 310_00, dueDay: 25 });
  return builder;
}

function editDebt(builder, debtId, values) {
  builder.applyChanges(
    buildEditDebtChanges(selectDebt(builder.state, debtId), values, builder.changeOptions),
  );
}

function correctObligation(builder, query, amount) {
  builder.applyChanges(buildCorrectObligationChanges(selectCommitment(builder.state, query), amount));
}

const EVENTS_BY_DATE = {
  '2027-03-05': (builder) => planPaycheck(builder, { amount: 150_00 }),
  '2027-03-06': (builder) => planPaycheck(builder, { paycheckId: 'alex-2027-03-05', amount: 1500_00 }),
  '2027-03-13': (builder) => planPaycheck(builder, { earnerId: 'sam' }),
  '2027-03-17': (builder) => correctObligation(builder, { targetId: 'power', dueMonth: '2027-03' }, 145_00),
  '2027-04-20': (builder) => builder.updateBalance('visa', 4080_00),
  '2027-05-05': (builder) => editDebt(builder, 'car', { dueDay: 30 }),
  '2027-05-15': (builder) => editDebt(builder, 'visa', { minimum: 130_00 }),
};

let statesByDate;

beforeAll(() => {
  statesByDate = simulateHousehold(createHousehold(), {
    eventsByDate: EVENTS_BY_DATE,
    unconfirmedPeriods: [{ startDate: '2027-04-10', endDate: '2027-04-28' }],
  });
});

test('a corrected paycheck replaces the mistyped one', () => {
  expect(selectPaychecks(statesByDate['2027-03-06'])).toMatchObject([{ amount: 1500_00 }]);
});

test('pay that arrives two days early is not expected again', () => {
  expect(selectPaydayAfterToday(statesByDate['2027-03-13']).date).toBe('2027-03-19');
});

test('a bill that rises after it was planned is on the meeting agenda for the difference', () => {
  expect(selectAgenda(statesByDate['2027-03-17']).funding).toMatchObject([
    { name: 'Power', amount: 145_00 - 120_00 },
  ]);
});

test('the increase of a bill that was already planned leads the next plan', () => {
  expect(listPlannedAmounts(statesByDate[END_DATE], 'alex-2027-03-19')[0]).toEqual(['power', 25_00]);
});

test('a plan sets aside the rent that later pay lacks', () => {
  const plannedAmounts = listPlannedAmounts(statesByDate[END_DATE], 'alex-2027-03-19');

  expect(plannedAmounts).toContainEqual(['rent', 1800_00 - 1100_00]);
});

test('Upcoming splits what is due into funded, set aside and unfunded', () => {
  expect(selectUpcomingSummary(statesByDate['2027-03-19'])).toMatchObject({
    fundedAmount: 310_00,
    setAsideAmount: 700_00,
    unfundedAmount: 1100_00 + 100_00 + 120_00,
  });
});

test('each rent is funded by two paychecks and paid by one confirmation', () => {
  const payments = selectPayments(statesByDate[END_DATE]).filter(({ targetId }) => targetId === 'rent');

  expect(payments.map(({ date, amount, assignmentIds }) => [date, amount, assignmentIds.length])).toEqual([
    ['2027-04-01', 1800_00, 2],
    ['2027-05-01', 1800_00, 2],
  ]);
});

test('the meeting lists the minimums that nobody confirmed', () => {
  const pastDueItems = selectAgenda(statesByDate['2027-04-28']).payments.filter(
    ({ type }) => type === 'pastDue',
  );

  expect(pastDueItems.map(({ id }) => id)).toEqual(['visa-2027-04', 'car-2027-04']);
});

test('catching up does not lower a lender balance that was entered meanwhile', () => {
  expect(selectDebt(statesByDate['2027-04-29'], 'visa').balance).toBe(4080_00);
});

test('a later due day moves the minimum to a later paycheck', () => {
  const obligation = selectCommitment(statesByDate[END_DATE], { targetId: 'car', dueMonth: '2027-05' });

  expect(obligation.lines).toMatchObject([{ paycheckId: 'alex-2027-05-28', actual: 310_00 }]);
});

test.each([
  ['2027-05', 100_00],
  ['2027-06', 130_00],
])('after the minimum changes mid-May, the one of %s is %i', (dueMonth, amount) => {
  expect(selectCommitment(statesByDate[END_DATE], { targetId: 'visa', dueMonth }).amount).toBe(amount);
});

test('all pay ends up either confirmed or open', () => {
  const state = statesByDate[END_DATE];

  expect(sumBy(selectPayments(state), 'amount') + selectOpenTotal(state)).toBe(7 * 1500_00 + 6 * 1100_00);
});
