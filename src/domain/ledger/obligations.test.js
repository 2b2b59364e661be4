import { createTestPlan } from '../../../test/support/testPlan';
import { selectBucket } from '../../store/selectors/buckets';
import {
  selectCommitment,
  selectNextDebtDue,
  selectNextObligation,
  selectPastDueObligations,
  selectPayableObligations,
  selectUnfundedObligations,
  selectUpcomingEvents,
} from '../../store/selectors/commitments';
import { selectDebt } from '../../store/selectors/debts';
import { buildEditBucketChanges } from '../buckets/bucketChanges';
import { buildArchiveDebtChanges, buildEditDebtChanges, buildRestoreDebtChanges } from '../debts/debtChanges';
import { buildAlreadyPaidChanges } from '../payments/paymentChanges';
import { buildCorrectObligationChanges } from './obligationChanges';

const MARCH = { targetId: 'visa', dueMonth: '2027-03' };
const APRIL = { targetId: 'visa', dueMonth: '2027-04' };

let builder;

const getObligation = (query) => selectCommitment(builder.state, query);
const listPastDueDates = () => selectPastDueObligations(builder.state).map(({ dueDate }) => dueDate);

function editDebt(values) {
  builder.applyChanges(
    buildEditDebtChanges(selectDebt(builder.state, 'visa'), values, builder.changeOptions),
  );
}

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', minimum: 50_00, dueDay: 15 });
});

describe('past due', () => {
  test.each([
    ['2027-03-15', []],
    ['2027-03-16', ['2027-03-15']],
    ['2027-06-01', ['2027-05-15']],
  ])('on %s, the unplanned obligations raised are %j', (today, expectedDates) => {
    builder.setToday(today);

    expect(listPastDueDates()).toEqual(expectedDates);
  });

  test('keeps an older obligation that was planned', () => {
    builder.recordPaycheck({ amount: 50_00 });

    builder.setToday('2027-06-01');

    expect(listPastDueDates()).toEqual(['2027-03-15', '2027-05-15']);
  });

  test('is not cleared by an extra payment', () => {
    builder.setToday('2027-03-16');

    builder.confirmPayment({ targetId: 'visa' }, { amount: 200_00 });

    expect(listPastDueDates()).toEqual(['2027-03-15']);
  });

  test('is cleared by "Already paid" without lowering a newer lender balance', () => {
    builder.setToday('2027-03-20');
    builder.updateBalance('visa', 900_00);

    builder.applyChanges(
      buildAlreadyPaidChanges(getObligation(MARCH), { paidBy: 'sam' }, builder.changeOptions),
    );

    expect(listPastDueDates()).toEqual([]);
    expect(selectDebt(builder.state, 'visa').balance).toBe(900_00);
  });

  test('omits a deleted debt until it is restored', () => {
    builder.setToday('2027-03-20');
    builder.applyChanges(buildArchiveDebtChanges('visa'));
    expect(listPastDueDates()).toEqual([]);

    builder.applyChanges(buildRestoreDebtChanges('visa'));

    expect(listPastDueDates()).toEqual(['2027-03-15']);
  });

  test('survives a mistyped balance of 0 that is corrected on the same day', () => {
    builder.setToday('2027-03-20');

    builder.updateBalance('visa', 0);
    builder.updateBalance('visa', 300_00);

    expect(listPastDueDates()).toEqual(['2027-03-15']);
  });

  test('omits the time during which a debt was paid off', () => {
    builder.updateBalance('visa', 0);
    builder.setToday('2027-06-01');

    builder.updateBalance('visa', 300_00);

    expect(listPastDueDates()).toEqual([]);
  });

  test('omits a planned obligation that a payoff released, when the debt gains a balance again', () => {
    builder.recordPaycheck({ amount: 50_00 });
    builder.updateBalance('visa', 0);
    builder.setToday('2027-06-01');

    builder.updateBalance('visa', 300_00);

    expect(listPastDueDates()).toEqual([]);
  });

  test('omits the time before a bill became Essential', () => {
    builder.addBill({ id: 'gym', dueDay: 5, essential: false });
    builder.setToday('2027-03-10');
    const bill = selectBucket(builder.state, 'gym');

    builder.applyChanges(buildEditBucketChanges(bill, { essential: true }, builder.changeOptions));

    expect(listPastDueDates()).toEqual([]);
  });
});

describe('amount', () => {
  test('is fixed once planned', () => {
    builder.recordPaycheck({ amount: 50_00 });

    editDebt({ minimum: 80_00 });

    expect([getObligation(MARCH).amount, getObligation(APRIL).amount]).toEqual([50_00, 80_00]);
  });

  test('is fixed once paid with no paycheck', () => {
    builder.confirmPayment(MARCH);

    editDebt({ minimum: 80_00 });

    expect(getObligation(MARCH).fundingStatus).toBe('paid');
  });

  test('is corrected for one month only', () => {
    builder.applyChanges(buildCorrectObligationChanges(getObligation(MARCH), 65_00));

    expect([getObligation(MARCH).amount, getObligation(APRIL).amount]).toEqual([65_00, 50_00]);
  });

  test('is pending while its correction is unsent', () => {
    builder.applyChanges(buildCorrectObligationChanges(getObligation(MARCH), 65_00), { receivedAt: null });

    expect(getObligation(MARCH).isPending).toBe(true);
  });

  test('never adds up to more than the balance', () => {
    builder.updateBalance('visa', 70_00);

    expect([getObligation(MARCH).amount, getObligation(APRIL).amount]).toEqual([50_00, 20_00]);
  });
});

test('changing the due day moves a planned obligation and makes no second one', () => {
  builder.recordPaycheck({ amount: 50_00 });

  editDebt({ dueDay: 25 });

  expect(selectUpcomingEvents(builder.state)).toMatchObject([
    { date: '2027-03-25', obligation: { fundingStatus: 'funded' } },
  ]);
});

test.each([
  ['2027-03-07', undefined],
  ['2027-03-08', '2027-03-15'],
  ['2027-03-16', undefined],
])('on %s, the next debt due within 7 days is due on %s', (today, expectedDate) => {
  builder.setToday(today);

  expect(selectNextDebtDue(builder.state)?.dueDate).toBe(expectedDate);
});

test('the next obligation follows one that was paid early', () => {
  builder.confirmPayment(MARCH);

  expect(selectNextObligation(builder.state, 'visa').dueDate).toBe('2027-04-15');
});

test('a payment with no paycheck can serve a past-due obligation or the next one', () => {
  builder.setToday('2027-03-20');

  expect(selectPayableObligations(builder.state, 'visa')).toMatchObject([MARCH, APRIL]);
});

test('an unplanned obligation is unfunded only when it is due before the next payday', () => {
  builder.addBill({ dueDay: 20 });

  builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [20], expectedAmount: 2000_00 });

  expect(selectUnfundedObligations(builder.state)).toMatchObject([MARCH]);
});

test('the next 35 days list a payday before an obligation of the same date', () => {
  builder.setPaySchedule('sam', { frequency: 'semimonthly', daysOfMonth: [5, 15], expectedAmount: 900_00 });

  expect(selectUpcomingEvents(builder.state)).toMatchObject([
    { date: '2027-03-05', type: 'payday' },
    { date: '2027-03-15', type: 'payday' },
    { date: '2027-03-15', type: 'obligation' },
    { date: '2027-04-05', type: 'payday' },
  ]);
});
