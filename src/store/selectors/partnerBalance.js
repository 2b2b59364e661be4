import { createSelector } from 'reselect';

import { calculatePartnerBalance, listCouplePayments } from '../../domain/agreements/partnerBalance';
import { selectAgreements } from './agreements';
import { selectAllDebts } from './debts';
import { selectMembers } from './members';
import { selectPayments } from './payments';

const selectCouplePayments = createSelector(
  [selectPayments, selectMembers, (state) => state.records.profiles],
  listCouplePayments,
);

/**
 * `(state, month)`: the result of `calculatePartnerBalance` for a 'YYYY-MM' month, or for all time if `month`
 * is `null`. It is `null` in a household of one.
 */
export const selectPartnerBalance = createSelector(
  [selectCouplePayments, selectAgreements, selectAllDebts, selectMembers, (state, month) => month],
  (payments, agreements, debts, members, month) =>
    members.length < 2 ? null : calculatePartnerBalance({ payments, agreements, debts, members, month }),
);
