// src/domain/payments/paymentIndex.js documents the shapes of entries and conflicts.

import { createSelector } from 'reselect';

import { getPaymentDetail, indexPayments } from '../../domain/payments/paymentIndex';

export const selectPaymentIndex = createSelector([(state) => state.records.confirmations], indexPayments);

/** Every payment that counts, to debts and buckets, with edits applied, in recording order. */
export const selectPayments = createSelector([selectPaymentIndex], (paymentIndex) =>
  paymentIndex.countedEntries.filter((entry) => entry.kind === 'payment'),
);

/** Unresolved conflicts. */
export const selectConflicts = (state) => selectPaymentIndex(state).conflicts;

/** `(state, paymentId)`: a payment, skip or withdrawal as `getPaymentDetail` returns it, or `null`. */
export const selectPaymentDetail = createSelector(
  [selectPaymentIndex, (state, paymentId) => paymentId, (state) => state.currentTime],
  getPaymentDetail,
);
