import { createTestPlan } from '../../../test/support/testPlan';
import { selectBucket, selectBucketHistory, selectBuckets } from '../../store/selectors/buckets';
import { buildWithdrawalChanges } from '../payments/paymentChanges';
import {
  buildArchiveBucketChanges,
  buildEditBucketChanges,
  buildRestoreBucketChanges,
  buildStarterBucketChanges,
} from './bucketChanges';
import { listAllowedKinds } from './bucketKinds';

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

  const [change] = buildEditBucketChanges(
    selectBucket(builder.state, 'rent'),
    { kind: 'spending' },
    builder.changeOptions,
  );

  expect(change.fields).toEqual({ kind: 'spending', essential: false, amount: null, dueDay: null });
});

test.each([
  ['spending', ['bill', 'spending']],
  ['goal', ['savings', 'goal']],
])('limits a %s bucket with a payment to the kinds %j', (kind, expectedKinds) => {
  expect(listAllowedKinds(kind, [{ kind: 'payment', amount: 80_00 }])).toEqual(expectedKinds);
});

test('allows every kind for a bucket that has only skips', () => {
  expect(listAllowedKinds('spending', [{ kind: 'skip', amount: 0 }])).toEqual([
    'bill',
    'spending',
    'savings',
    'goal',
  ]);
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
