import { createSelector } from 'reselect';

import { createUnplannedExtra, getCommitmentQuery } from '../../domain/ledger/commitments';
import { selectCommitment, selectPayableObligations, selectTargetCommitments } from './commitments';
import { selectTarget } from './ledger';

/**
 * `(state, targetId)`: the commitments that a payment to that debt or bucket can serve. Its unpaid
 * obligations come first, then its other open lines, and last an extra that no paycheck planned.
 */
export const selectPaymentOptions = createSelector(
  [selectTarget, selectPayableObligations, selectTargetCommitments],
  (target, obligations, openCommitments) => {
    if (!target) return [];
    const plannedExtras = openCommitments.filter((commitment) => !commitment.dueMonth);
    return [...obligations, ...plannedExtras, createUnplannedExtra(target)];
  },
);

/** The commitment that `entry` serves, or `null` while its target or line has not synced. */
export function selectEntryCommitment(state, entry) {
  return selectCommitment(state, getCommitmentQuery(entry));
}
