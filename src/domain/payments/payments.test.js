import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment, selectOpenCommitments } from '../../store/selectors/commitments';
import { selectDebt } from '../../store/selectors/debts';
import { selectPaymentDetail } from '../../store/selectors/payments';
import { previewPayment } from './paymentPreview';
import { buildEditPaymentChanges, buildUndoPaymentChanges } from './revisionChanges';

const MINIMUM = { targetId: 'visa', dueMonth: '2027-03' };
const THIRTY_DAYS_MILLISECONDS = 30 * 24 * 60 * 60 * 1000;

let builder;
let paycheckId;

const getLine = () => builder.findLine(paycheckId, 'visa');
const getBalance = () => selectDebt(builder.state, 'visa').balance;
const getPayment = (paymentId) => selectPaymentDetail(builder.state, paymentId);
const buildUndo = (paymentId) => buildUndoPaymentChanges(getPayment(paymentId), builder.changeOptions);
const buildEdit = (paymentId, values) =>
  buildEditPaymentChanges(getPayment(paymentId), values, builder.changeOptions);

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', balance: 500_00, minimum: 100_00 });
  paycheckId = builder.recordPaycheck({ amount: 100_00, earnerId: 'sam' });
});

describe('a line planned at 100 on a balance of 500', () => {
  test.each([
    [60_00, 'partial', 40_00, 440_00],
    [100_00, 'confirmed', 0, 400_00],
    [130_00, 'confirmed', 0, 370_00],
  ])(
    'after a payment of %i is %s with %i open, and the balance is %i',
    (amount, status, openAmount, balance) => {
      builder.confirmPayment(MINIMUM, { amount });

      expect(getLine()).toMatchObject({ status, actual: amount, openAmount });
      expect(getBalance()).toBe(balance);
    },
  );

  test('refuses a payment of 0', () => {
    expect(() => builder.confirmPayment(MINIMUM, { amount: 0 })).toThrow('amount must be a positive integer');
  });

  test('is confirmed by a second payment of the remainder', () => {
    builder.confirmPayment(MINIMUM, { amount: 60_00 });

    builder.confirmPayment(MINIMUM);

    expect(getLine()).toMatchObject({ status: 'confirmed', entries: [{ amount: 60_00 }, { amount: 40_00 }] });
  });

  test('is closed by skipping the rest', () => {
    builder.confirmPayment(MINIMUM, { amount: 60_00 });

    builder.skipCommitment(MINIMUM);

    expect(getLine()).toMatchObject({ status: 'partial', isOpen: false, skippedAmount: 40_00 });
  });

  test('keeps the reason for a skip', () => {
    builder.skipCommitment(MINIMUM, 'Next payday');

    expect(getLine()).toMatchObject({ status: 'skipped', entries: [{ note: 'Next payday' }] });
  });

  test('records the earner as the payer, apart from the member who confirmed', () => {
    const paymentId = builder.confirmPayment(MINIMUM);

    expect(getPayment(paymentId)).toMatchObject({ paidBy: 'sam', createdBy: 'alex' });
  });

  test('is pending while its payment is unsent', () => {
    builder.applyChanges(builder.buildPayment(MINIMUM), { receivedAt: null });

    expect(getLine().isPending).toBe(true);
  });
});

describe('revisions', () => {
  test('an edit by the partner replaces the amount', () => {
    const paymentId = builder.confirmPayment(MINIMUM, { amount: 100_00 });

    builder.applyChanges(buildEdit(paymentId, { amount: 70_00 }), { userId: 'sam' });

    expect(getPayment(paymentId)).toMatchObject({ amount: 70_00, createdBy: 'alex', updatedBy: 'sam' });
    expect(getBalance()).toBe(430_00);
  });

  test('an edit that changes nothing writes nothing', () => {
    const paymentId = builder.confirmPayment(MINIMUM, { amount: 100_00 });

    expect(buildEdit(paymentId, { amount: 100_00, note: '' })).toEqual([]);
  });

  test('undoing a payment reopens its line', () => {
    builder.applyChanges(buildUndo(builder.confirmPayment(MINIMUM)));

    expect(selectOpenCommitments(builder.state)).toMatchObject([{ status: 'assigned', openAmount: 100_00 }]);
  });

  test('undoing a skip reopens its line', () => {
    builder.applyChanges(buildUndo(builder.skipCommitment(MINIMUM)));

    expect(getLine().status).toBe('assigned');
  });

  test('are allowed for 30 days from the time of recording, whatever the payment date', () => {
    const paymentId = builder.confirmPayment(MINIMUM, { date: '2027-01-01' });

    builder.setState({ currentTime: builder.state.currentTime + THIRTY_DAYS_MILLISECONDS });

    expect(getPayment(paymentId).isEditable).toBe(true);
  });

  test('are refused after 30 days', () => {
    const paymentId = builder.confirmPayment(MINIMUM);

    builder.setState({ currentTime: builder.state.currentTime + THIRTY_DAYS_MILLISECONDS + 1 });

    expect(() => buildUndo(paymentId)).toThrow('30-day revision window');
  });
});

describe('previewPayment', () => {
  test('returns the remainder and the balance after the payment', () => {
    const preview = previewPayment(selectCommitment(builder.state, MINIMUM), {
      amount: 60_00,
      date: '2027-03-01',
    });

    expect(preview).toEqual({
      remainder: 40_00,
      excess: 0,
      balanceAfter: 440_00,
      isIncludedInBalance: false,
    });
  });

  test('reports that the lender balance includes an earlier payment', () => {
    const preview = previewPayment(selectCommitment(builder.state, MINIMUM), {
      amount: 60_00,
      date: '2027-02-28',
    });

    expect(preview).toMatchObject({ balanceAfter: 500_00, isIncludedInBalance: true });
  });
});
