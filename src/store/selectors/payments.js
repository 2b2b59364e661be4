// src/domain/payments/paymentIndex.js documents the shapes of entries and conflicts.

import { createSelector } from 'reselect';

import { getPaymentMemberIds } from '../../domain/agreements/couplePayments';
import { getPaymentDetail, indexPayments } from '../../domain/payments/paymentIndex';

export const selectPaymentIndex = createSelector([(state) => state.records.confirmations], indexPayments);

/** Every payment that counts, to debts and buckets, with edits applied, in recording order. */
export const selectPayments = createSelector([selectPaymentIndex], (paymentIndex) =>
  paymentIndex.countedEntries.filter((entry) => entry.kind === 'payment'),
);

/** The `memberIds` that a new debt payment stores. */
export const selectPaymentMemberIds = createSelector(
  [(state) => state.household?.memberIds, selectPayments],
  getPaymentMemberIds,
);

/** Unresolved conflicts. */
export const selectConflicts = (state) => selectPaymentIndex(state).conflicts;

/** `(state, paymentId)`: a payment, skip or withdrawal as `getPaymentDetail` returns it, or `null`. */
export const selectPaymentDetail = createSelector(
  [selectPaymentIndex, (state, paymentId) => paymentId, (state) => state.currentTime],
  getPaymentDetail,
);
