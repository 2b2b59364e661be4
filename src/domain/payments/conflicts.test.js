import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment } from '../../store/selectors/commitments';
import { selectDebt } from '../../store/selectors/debts';
import { selectConflicts, selectPaymentDetail } from '../../store/selectors/payments';
import {
  buildBothPaidChanges,
  buildEditPaymentChanges,
  buildKeepVersionChanges,
  buildSamePaymentChanges,
  buildUndoPaymentChanges,
} from './revisionChanges';

const MINIMUM = { targetId: 'visa', dueMonth: '2027-03' };

let builder;

const getBalance = () => selectDebt(builder.state, 'visa').balance;
const getConflicts = () => selectConflicts(builder.state);
const buildPayment = (amount) => builder.buildPayment(MINIMUM, { amount });

/** Both arguments are built from one state, so neither author has seen the other's change. */
function applyConcurrently(alexChanges, samChanges) {
  builder.applyChanges(alexChanges, { userId: 'alex' });
  builder.applyChanges(samChanges, { userId: 'sam' });
}

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', balance: 500_00, minimum: 100_00 });
  builder.recordPaycheck({ amount: 100_00 });
});

describe('concurrent payments of one line, on a balance of 500', () => {
  test('count only the first, and show the other on the commitment', () => {
    applyConcurrently(buildPayment(100_00), buildPayment(90_00));

    expect(getBalance()).toBe(400_00);
    expect(selectCommitment(builder.state, MINIMUM).conflicts).toMatchObject([
      { type: 'payment', counted: { createdBy: 'alex' }, other: { createdBy: 'sam' } },
    ]);
  });

  test('rank an unsent payment last, although it was recorded first', () => {
    const [unsentChanges, sentChanges] = [buildPayment(100_00), buildPayment(90_00)];

    builder.applyChanges(unsentChanges, { receivedAt: null });
    builder.applyChanges(sentChanges, { userId: 'sam' });

    expect(getBalance()).toBe(410_00);
  });

  test('include every part of a payment that was made in parts offline', () => {
    const samChanges = buildPayment(100_00);
    builder.applyChanges(buildPayment(60_00), { receivedAt: null });
    builder.applyChanges(buildPayment(40_00), { receivedAt: null });

    builder.applyChanges(samChanges, { userId: 'sam' });

    expect(getBalance()).toBe(400_00);
    expect(getConflicts()).toHaveLength(2);
  });

  test.each([100_00, 90_00])('become one payment of %i with "Same payment"', (amount) => {
    applyConcurrently(buildPayment(100_00), buildPayment(90_00));

    builder.applyChanges(buildSamePaymentChanges(getConflicts()[0], { amount }, builder.changeOptions));

    expect(getBalance()).toBe(500_00 - amount);
    expect(getConflicts()).toEqual([]);
  });

  test('keep a later part counted after "We both paid"', () => {
    const samChanges = buildPayment(90_00);
    builder.applyChanges(buildPayment(60_00));
    const remainderChanges = buildPayment(40_00);
    builder.applyChanges(samChanges, { userId: 'sam' });
    builder.applyChanges(remainderChanges);

    builder.applyChanges(buildBothPaidChanges(getConflicts()[0], builder.changeOptions));

    expect(getBalance()).toBe(310_00);
    expect(getConflicts()).toEqual([]);
  });

  test('both count with "We both paid"', () => {
    applyConcurrently(buildPayment(100_00), buildPayment(90_00));

    builder.applyChanges(buildBothPaidChanges(getConflicts()[0], builder.changeOptions));

    expect(getBalance()).toBe(310_00);
    expect(getConflicts()).toEqual([]);
  });
});

test('a payment counts despite a concurrent skip', () => {
  const paymentChanges = buildPayment(100_00);
  builder.skipCommitment(MINIMUM);

  builder.applyChanges(paymentChanges, { userId: 'sam' });

  expect(selectCommitment(builder.state, MINIMUM)).toMatchObject({ status: 'confirmed', conflicts: [] });
});

test('concurrent extras with no paycheck both count', () => {
  const buildExtra = () => builder.buildPayment({ targetId: 'visa' }, { amount: 20_00 });

  applyConcurrently(buildExtra(), buildExtra());

  expect(getBalance()).toBe(460_00);
});

describe('concurrent revisions of a payment of 60, on a balance of 500', () => {
  let payment;

  const buildUndo = () => buildUndoPaymentChanges(payment, builder.changeOptions);
  const buildEdit = (amount) => buildEditPaymentChanges(payment, { amount }, builder.changeOptions);

  beforeEach(() => {
    const paymentId = builder.confirmPayment(MINIMUM, { amount: 60_00 });
    payment = selectPaymentDetail(builder.state, paymentId);
  });

  test('restore the balance once when both partners undo', () => {
    applyConcurrently(buildUndo(), buildUndo());

    expect(getBalance()).toBe(500_00);
    expect(getConflicts()).toEqual([]);
  });

  test('apply the first edit and report the other', () => {
    applyConcurrently(buildEdit(70_00), buildEdit(80_00));

    expect(getConflicts()).toMatchObject([
      { type: 'revision', counted: { amount: 70_00 }, other: { amount: 80_00 } },
    ]);
  });

  test.each([
    ['counted', 500_00],
    ['other', 420_00],
  ])('resolve an undo against an edit in favour of the %s version', (versionName, expectedBalance) => {
    applyConcurrently(buildUndo(), buildEdit(80_00));
    const [conflict] = getConflicts();

    builder.applyChanges(buildKeepVersionChanges(conflict, conflict[versionName], builder.changeOptions));

    expect(getBalance()).toBe(expectedBalance);
    expect(getConflicts()).toEqual([]);
  });
});
