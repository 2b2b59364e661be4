import { buildPaymentChanges } from '../../src/domain/payments/paymentChanges';
import { selectCommitment } from '../../src/store/selectors/commitments';
import { selectDebt } from '../../src/store/selectors/debts';
import { renderPlan } from './renderPlan';

export const VISA_MINIMUM = { targetId: 'visa', dueMonth: '2027-01' };

/**
 * Opens the Payday Promise of Alex's paycheck of 1,000. It assigns 100 to `VISA_MINIMUM`, due on the 22nd on a
 * balance of 500, and the rest to Groceries. `debt` and `paycheck` override those values. `before(builder)` and
 * `after(builder, paycheckId)` add records around the paycheck. Other options go to `renderPlan`.
 */
export async function renderPromise({ debt, paycheck, before, after, ...options } = {}) {
  let paycheckId;
  const app = await renderPlan((builder) => {
    builder.addDebt({ id: 'visa', balance: 500_00, minimum: 100_00, dueDay: 22, ...debt });
    before?.(builder);
    paycheckId = builder.recordPaycheck({ amount: 1000_00, restTargetId: 'groceries', ...paycheck });
    after?.(builder, paycheckId);
  }, options);
  await app.navigate('PaydayPromise', { paycheckId });
  return app;
}

export const getVisaBalance = (app) => selectDebt(app.planStore.getState(), 'visa').balance;

/** Builds Sam's payment of `VISA_MINIMUM` from the records that Alex's device holds now. */
export function buildPartnerPayment(app, amount) {
  const state = app.planStore.getState();
  const values = { amount, date: state.today, paidBy: 'sam' };
  const options = { createId: app.services.crypto.createId, memberIds: state.household.memberIds };
  return buildPaymentChanges(selectCommitment(state, VISA_MINIMUM), values, options);
}
