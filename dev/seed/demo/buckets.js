import { buildArchiveBucketChanges } from '../../../src/domain/buckets/bucketChanges';
import { addDays } from '../../../src/domain/dates';
import { buildWithdrawalChanges } from '../../../src/domain/payments/paymentChanges';
import { selectBucket } from '../../../src/store/selectors/buckets';

/** Adds a withdrawal from the emergency fund and an archived bucket. */
export function addDemoBuckets(builder, { today }) {
  const emergencyFund = selectBucket(builder.state, 'starter-3');
  const withdrawal = { amount: 380_00, date: addDays(today, -24), note: 'New tires' };
  builder.applyChanges(buildWithdrawalChanges(emergencyFund, withdrawal, builder.changeOptions));

  builder.addBucket({ id: 'gym', name: 'Gym', kind: 'spending', icon: 'fitness' });
  builder.applyChanges(buildArchiveBucketChanges('gym'));
}
