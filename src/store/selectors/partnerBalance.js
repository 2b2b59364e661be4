import { createSelector } from 'reselect';

import { calculatePartnerBalance, listCouplePayments } from '../../domain/agreements/partnerBalance';
import { getMonth, listMonths } from '../../domain/dates';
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

/** The months from the current one back to that of the first debt payment. */
export const selectPartnerBalanceMonths = createSelector(
  [selectCouplePayments, (state) => state.today],
  (payments, today) => {
    const firstDate = payments.reduce((earliest, { date }) => (date < earliest ? date : earliest), today);
    return listMonths(getMonth(firstDate), getMonth(today)).reverse();
  },
);
