import { createTestPlan } from '../../../test/support/testPlan';
import { selectBucket, selectBucketHistory, selectBuckets } from '../../store/selectors/buckets';
import { selectPaymentDetail } from '../../store/selectors/payments';
import { buildWithdrawalChanges } from '../payments/paymentChanges';
import { buildUndoPaymentChanges } from '../payments/revisionChanges';
import {
  buildArchiveBucketChanges,
  buildEditBucketChanges,
  buildRestoreBucketChanges,
  buildStarterBucketChanges,
} from './bucketChanges';
import { previewDeposit } from './depositPreview';

function createPlanWithWithdrawal({ target, depositedAmount, withdrawnAmount }) {
  const builder = createTestPlan();
  builder.addBucket({ id: 'trip', kind: 'goal', target });
  builder.confirmPayment({ targetId: 'trip' }, { amount: depositedAmount });
  const values = { amount: withdrawnAmount, date: builder.state.today };
  builder.applyChanges(
    buildWithdrawalChanges(selectBucket(builder.state, 'trip'), values, builder.changeOptions),
  );
  return builder;
}

function buildEdit(builder, bucketId, values) {
  return buildEditBucketChanges(selectBucket(builder.state, bucketId), values, builder.changeOptions);
}

test('creates the starter buckets with the given names', () => {
  const names = { groceries: 'Courses', everydaySpending: 'Quotidien', emergencyFund: 'Imprévus' };

  const changes = buildStarterBucketChanges(names, { today: '2027-03-01' });

  expect(changes.map((change) => change.fields)).toMatchObject([
    { name: 'Courses', kind: 'spending', isStarter: true },
    { name: 'Quotidien', kind: 'spending', isStarter: true },
    { name: 'Imprévus', kind: 'savings', isStarter: true },
  ]);
});

test('makes a bill Essential by default', () => {
  const builder = createTestPlan();

  builder.addBill({ id: 'rent' });

  expect(selectBucket(builder.state, 'rent').essential).toBe(true);
});

test('clears the bill fields when a bill becomes another kind', () => {
  const builder = createTestPlan();
  builder.addBill({ id: 'rent' });

  const [change] = buildEdit(builder, 'rent', { kind: 'spending' });

  expect(change.fields).toEqual({ kind: 'spending', essential: false, amount: null, dueDay: null });
});

describe('a change of kind', () => {
  test('does not turn earlier spending into savings', () => {
    const builder = createTestPlan();
    builder.confirmPayment({ targetId: 'groceries' }, { amount: 80_00 });

    builder.applyChanges(buildEdit(builder, 'groceries', { kind: 'savings' }));

    expect(selectBucket(builder.state, 'groceries').savedAmount).toBe(0);
  });

  test('does not turn spending that the partner confirms before syncing into savings', () => {
    const builder = createTestPlan();
    const unsyncedPayment = builder.buildPayment({ targetId: 'groceries' }, { amount: 80_00 });

    builder.applyChanges(buildEdit(builder, 'groceries', { kind: 'savings' }));
    builder.applyChanges(unsyncedPayment, { userId: 'sam' });

    expect(selectBucket(builder.state, 'groceries').savedAmount).toBe(0);
  });

  test('keeps the saved amount of a bucket that becomes savings again', () => {
    const builder = createPlanWithWithdrawal({ depositedAmount: 300_00, withdrawnAmount: 100_00 });
    builder.applyChanges(buildEdit(builder, 'trip', { kind: 'spending' }));
    builder.confirmPayment({ targetId: 'trip' }, { amount: 80_00 });

    builder.applyChanges(buildEdit(builder, 'trip', { kind: 'savings' }));

    expect(selectBucket(builder.state, 'trip').savedAmount).toBe(200_00);
  });
});

describe('concurrent edits', () => {
  function applyConcurrentEdits(builder, bucketId, alexValues, samValues) {
    const samChanges = buildEdit(builder, bucketId, samValues);
    builder.applyChanges(buildEdit(builder, bucketId, alexValues));
    builder.applyChanges(samChanges, { userId: 'sam' });
  }

  function listLineKinds(builder, bucketId) {
    const lines = builder.openPlanner().lines.filter((line) => line.targetId === bucketId);
    return lines.map((line) => line.kind);
  }

  test('do not protect a bucket whose later edit made it savings', () => {
    const builder = createTestPlan();
    const bill = { kind: 'bill', essential: true, amount: 300_00, dueDay: 5 };

    applyConcurrentEdits(builder, 'groceries', bill, { kind: 'savings' });

    expect(listLineKinds(builder, 'groceries')).toEqual(['extra']);
  });

  test('keep a bucket in the planner when one makes it spending and the other Essential', () => {
    const builder = createTestPlan();
    builder.addBill({ id: 'gym', essential: false });

    applyConcurrentEdits(builder, 'gym', { kind: 'spending' }, { essential: true });

    expect(listLineKinds(builder, 'gym')).toEqual(['extra']);
  });

  test('fund a bill once when one makes it Essential and the other recurring', () => {
    const builder = createTestPlan({ isPro: true });
    builder.addBill({ id: 'gym', essential: false });
    const recurring = { interval: 'monthly', amount: 40_00, startDate: '2027-03-20' };

    applyConcurrentEdits(builder, 'gym', { essential: true }, { recurring });

    expect(listLineKinds(builder, 'gym')).toEqual(['protected']);
  });
});

test('lists a deleted bucket again once it is restored', () => {
  const builder = createTestPlan();
  builder.applyChanges(buildArchiveBucketChanges('groceries'));
  expect(selectBuckets(builder.state)).toEqual([]);

  builder.applyChanges(buildRestoreBucketChanges('groceries'));

  expect(selectBuckets(builder.state)).toMatchObject([{ id: 'groceries' }]);
});

test('does not count assigned money as saved', () => {
  const builder = createTestPlan();
  builder.addBucket({ id: 'fund', kind: 'savings' });

  builder.recordPaycheck({ amount: 200_00, restTargetId: 'fund' });

  expect(selectBucket(builder.state, 'fund').savedAmount).toBe(0);
});

test('measures progress as confirmed money less withdrawals', () => {
  const builder = createPlanWithWithdrawal({
    target: 800_00,
    depositedAmount: 300_00,
    withdrawnAmount: 100_00,
  });

  expect(selectBucket(builder.state, 'trip')).toMatchObject({ savedAmount: 200_00, progressRatio: 0.25 });
});

test('lists history newest first', () => {
  const builder = createPlanWithWithdrawal({ depositedAmount: 300_00, withdrawnAmount: 100_00 });

  expect(selectBucketHistory(builder.state, 'trip')).toMatchObject([
    { kind: 'withdrawal' },
    { kind: 'payment' },
  ]);
});

test('has nothing remaining once the target is passed', () => {
  const builder = createTestPlan();
  builder.addBucket({ id: 'trip', kind: 'goal', target: 500_00 });

  builder.confirmPayment({ targetId: 'trip' }, { amount: 600_00 });

  expect(selectBucket(builder.state, 'trip')).toMatchObject({ remainingAmount: 0, progressRatio: 1 });
});

test('previews a deposit net of a withdrawal whose deposit was undone', () => {
  const builder = createPlanWithWithdrawal({ depositedAmount: 300_00, withdrawnAmount: 100_00 });
  const deposit = selectPaymentDetail(builder.state, builder.state.records.confirmations[0].id);

  builder.applyChanges(buildUndoPaymentChanges(deposit, builder.changeOptions));

  expect(previewDeposit(selectBucket(builder.state, 'trip'), 250_00)).toBe(150_00);
});
