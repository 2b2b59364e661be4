import { createTestPlan } from '../../../test/support/testPlan';
import { selectBucket } from '../../store/selectors/buckets';
import { selectOpenCommitments } from '../../store/selectors/commitments';
import { selectDebt } from '../../store/selectors/debts';
import { selectPaycheckSummary } from '../../store/selectors/paychecks';
import { selectPaymentDetail } from '../../store/selectors/payments';
import { buildEditBucketChanges } from '../buckets/bucketChanges';
import { buildArchiveDebtChanges, buildEditDebtChanges } from '../debts/debtChanges';
import { buildUndoPaymentChanges } from '../payments/revisionChanges';
import { checkPlan } from './planAmounts';
import { buildSaveDraftChanges, buildSavePlanChanges } from './planChanges';
import { canRaiseLine } from './planLines';
import { resolveRegularInput } from './plannerEdits';

const MINIMUM = { targetId: 'visa', dueMonth: '2027-03' };
const WEEKLY = { frequency: 'weekly', anchorDate: '2027-03-01', expectedAmount: 900_00 };

let builder;

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', balance: 500_00, minimum: 100_00, dueDay: 10 });
});

describe('a draft', () => {
  let paycheckId;

  beforeEach(() => {
    const input = { paycheckAmount: 900_00, amounts: { 'groceries-extra': 250_00 } };
    paycheckId = builder.applyChanges(buildSaveDraftChanges(builder.openPlanner(), input));
  });

  test('funds nothing', () => {
    expect(selectOpenCommitments(builder.state)).toEqual([]);
  });

  test('is resumed with its amounts', () => {
    const plan = builder.openPlanner();

    expect(plan).toMatchObject({ paycheckId, amount: 900_00, isCorrection: false });
    expect(plan.flexibleLines[0].defaultAmount).toBe(250_00);
  });

  test('loses a protected line that another paycheck has funded since', () => {
    builder.recordPaycheck({ earnerId: 'sam', amount: 100_00 });

    expect(builder.openPlanner({ paycheckId }).protectedLines).toEqual([]);
  });
});

describe('correcting a saved paycheck', () => {
  test('keeps a confirmed line confirmed', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00 });
    builder.confirmPayment(MINIMUM);

    builder.recordPaycheck({ paycheckId, amount: 800_00 });

    expect(selectPaycheckSummary(builder.state, paycheckId).lines).toMatchObject([
      { planned: 100_00, status: 'confirmed' },
      { planned: 700_00, status: 'assigned' },
    ]);
  });

  test('counts a payment whose line left the plan', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00, extraAmounts: { visa: 70_00 } });
    builder.confirmPayment({ assignmentId: `${paycheckId}-visa-extra` });

    builder.recordPaycheck({ paycheckId, extraAmounts: { visa: 0 } });

    expect(selectDebt(builder.state, 'visa').balance).toBe(430_00);
  });

  test('offers only the released part of a line to a deleted debt', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00 });
    builder.confirmPayment(MINIMUM, { amount: 60_00 });
    builder.applyChanges(buildArchiveDebtChanges('visa'));

    const plan = builder.openPlanner({ paycheckId });

    expect(checkPlan(plan, { paycheckAmount: 900_00, amounts: {} }).leftToAssign).toBe(40_00);
  });

  test('keeps what was paid to a deleted debt protected', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00 });
    builder.confirmPayment(MINIMUM, { amount: 60_00 });

    builder.applyChanges(buildArchiveDebtChanges('visa'));

    expect(builder.openPlanner({ paycheckId }).essentialsTotal).toBe(60_00);
  });

  test('keeps the open line of a bucket that no longer recurs', () => {
    const recurring = { interval: 'monthly', startDate: '2027-03-05', amount: 40_00 };
    builder = createTestPlan({ today: '2027-03-01', isPro: true });
    builder.addBucket({ id: 'gym', recurring });
    const paycheckId = builder.recordPaycheck({ amount: 900_00, restTargetId: 'groceries' });
    const bucket = selectBucket(builder.state, 'gym');
    builder.applyChanges(buildEditBucketChanges(bucket, { recurring: null }, builder.changeOptions));

    const plan = builder.openPlanner({ paycheckId });

    expect(checkPlan(plan, { paycheckAmount: 900_00, amounts: {} }).leftToAssign).toBe(0);
  });

  test('does not offer to raise a skipped line', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00 });

    builder.skipCommitment(MINIMUM);

    expect(canRaiseLine(builder.openPlanner({ paycheckId }).protectedLines[0])).toBe(false);
  });

  test('keeps its next payday after that payday was recorded', () => {
    builder.setPaySchedule('alex', WEEKLY);
    const paycheckId = builder.recordPaycheck({ date: '2027-03-01' });
    builder.recordPaycheck({ date: '2027-03-08' });

    expect(builder.openPlanner({ paycheckId }).nextPayday).toBe('2027-03-08');
  });

  test('resets a changed next payday to the one that followed its date', () => {
    builder.setPaySchedule('alex', WEEKLY);
    const paycheckId = builder.recordPaycheck({ date: '2027-03-01', nextPaydayOverride: '2027-03-12' });
    builder.recordPaycheck({ date: '2027-03-08' });

    expect(builder.openPlanner({ paycheckId, nextPaydayOverride: null }).nextPayday).toBe('2027-03-08');
  });

  test('ends its period on a payday that was recorded since, when its date changes', () => {
    builder.setPaySchedule('alex', WEEKLY);
    const paycheckId = builder.recordPaycheck({ date: '2027-03-01' });
    builder.recordPaycheck({ date: '2027-03-08' });

    expect(builder.openPlanner({ paycheckId, date: '2027-03-02' }).nextPayday).toBe('2027-03-08');
  });

  test('does not reset its next payday to one whose pay had already arrived', () => {
    builder.setPaySchedule('sam', WEEKLY);
    builder.recordPaycheck({ earnerId: 'sam', date: '2027-03-05' });
    const paycheckId = builder.recordPaycheck({
      earnerId: 'alex',
      amount: 400_00,
      date: '2027-03-06',
      nextPaydayOverride: '2027-03-12',
    });

    expect(builder.openPlanner({ paycheckId, nextPaydayOverride: null }).nextPayday).toBe('2027-03-15');
  });

  test('funds the short lines when a larger amount ends Debt Rescue', () => {
    const plan = builder.openPlanner({ paycheckId: builder.recordPaycheck({ amount: 90_00 }) });

    const { amounts } = resolveRegularInput(plan, { paycheckAmount: 900_00, amounts: {} });

    expect(amounts).toEqual({ 'visa-protected-2027-03': 100_00 });
  });

  test('protects an Essential that was added since the latest paycheck', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00 });

    builder.addBill({ amount: 300_00 });

    expect(builder.openPlanner({ paycheckId }).essentialsTotal).toBe(400_00);
  });

  test('does not take over the shortfall of a later paycheck', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00 });
    builder.setToday('2027-03-08');
    builder.addBill({ amount: 2000_00 });

    builder.recordPaycheck({ amount: 900_00 });

    expect(builder.openPlanner({ paycheckId }).essentialsTotal).toBe(100_00);
  });

  test('still balances after a later paycheck funds part of its Debt Rescue shortfall', () => {
    const amounts = { 'visa-protected-2027-03': 50_00, 'groceries-extra': 40_00 };
    const savedPlan = builder.openPlanner();
    builder.applyChanges(buildSavePlanChanges(savedPlan, { paycheckAmount: 90_00, amounts }));
    builder.setToday('2027-03-08');
    builder.recordPaycheck({ amount: 20_00 });

    const plan = builder.openPlanner({ paycheckId: savedPlan.paycheckId });

    const input = resolveRegularInput(plan, { paycheckAmount: 90_00, amounts: {} });
    expect(checkPlan(plan, input).leftToAssign).toBe(0);
  });

  test('keeps its set-aside after a paycheck of the same date protects the rest', () => {
    const savedPlan = builder.openPlanner({ nextPaydayOverride: '2027-03-08' });
    const amounts = { 'visa-setAside-2027-03': 60_00 };
    builder.applyChanges(buildSavePlanChanges(savedPlan, { paycheckAmount: 60_00, amounts }));

    builder.recordPaycheck({ earnerId: 'sam', amount: 900_00 });

    const plan = builder.openPlanner({ paycheckId: savedPlan.paycheckId });
    expect(plan.setAsideLines).toMatchObject([{ defaultAmount: 60_00 }]);
  });

  test('keeps the protected line of a past period when its due day moves beyond that period', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00, nextPaydayOverride: '2027-03-15' });
    builder.recordPaycheck({ amount: 900_00, date: '2027-03-15' });
    const debt = selectDebt(builder.state, 'visa');

    builder.applyChanges(buildEditDebtChanges(debt, { dueDay: 20 }, builder.changeOptions));

    expect(builder.openPlanner({ paycheckId }).protectedLines).toMatchObject([{ defaultAmount: 100_00 }]);
  });

  test('keeps the requirement of a partly paid line when its due day moves beyond its past period', () => {
    const paycheckId = builder.recordPaycheck({ amount: 900_00, nextPaydayOverride: '2027-03-15' });
    builder.confirmPayment(MINIMUM, { amount: 30_00 });
    builder.recordPaycheck({ amount: 900_00, date: '2027-03-15' });
    const debt = selectDebt(builder.state, 'visa');

    builder.applyChanges(buildEditDebtChanges(debt, { dueDay: 20 }, builder.changeOptions));

    expect(builder.openPlanner({ paycheckId }).essentialsTotal).toBe(100_00);
  });

  test('offers an obligation for confirming once when it leaves two lines open for it', () => {
    const paycheckId = builder.recordPaycheck({ amount: 100_00 });
    const paymentId = builder.confirmPayment(MINIMUM, { amount: 30_00 });
    builder.recordPaycheck({ paycheckId, nextPaydayOverride: '2027-03-08' });

    const payment = selectPaymentDetail(builder.state, paymentId);
    builder.applyChanges(buildUndoPaymentChanges(payment, builder.changeOptions));

    expect(selectPaycheckSummary(builder.state, paycheckId).confirmableCommitments).toHaveLength(1);
  });

  test('cannot turn it into a draft', () => {
    const plan = builder.openPlanner({ paycheckId: builder.recordPaycheck({ amount: 900_00 }) });

    expect(() => buildSaveDraftChanges(plan, { paycheckAmount: 900_00, amounts: {} })).toThrow(
      'cannot become a draft',
    );
  });

  test('on both phones at once leaves the later plan whole', () => {
    const plan = builder.openPlanner({ paycheckId: builder.recordPaycheck({ amount: 900_00 }) });

    builder.applyChanges(
      buildSavePlanChanges(plan, { paycheckAmount: 950_00, amounts: { 'visa-extra': 50_00 } }),
    );
    builder.applyChanges(
      buildSavePlanChanges(plan, { paycheckAmount: 400_00, amounts: { 'groceries-extra': 300_00 } }),
    );

    expect(selectPaycheckSummary(builder.state, plan.paycheckId)).toMatchObject({
      amount: 400_00,
      leftToAssign: 0,
    });
  });
});
