import { createSelector } from 'reselect';

import { createLedger } from '../../domain/ledger/ledger';
import { indexPlans } from '../../domain/ledger/planIndex';
import { selectAllBuckets } from './buckets';
import { selectAllDebts } from './debts';
import { selectPaymentIndex } from './payments';

export const selectPlanIndex = createSelector(
  [(state) => state.records.paychecks, (state) => state.records.assignments],
  indexPlans,
);

export const selectLedger = createSelector(
  [
    selectAllDebts,
    selectAllBuckets,
    selectPlanIndex,
    selectPaymentIndex,
    (state) => state.records.obligationAdjustments,
    (state) => state.today,
  ],
  (debts, buckets, planIndex, paymentIndex, adjustments, today) =>
    createLedger({ debts, buckets, planIndex, paymentIndex, adjustments, today }),
);

/** The debt or bucket summary `targetId`, archived or not, or `null`. */
export function selectTarget(state, targetId) {
  return selectLedger(state).targetsById.get(targetId) ?? null;
}
