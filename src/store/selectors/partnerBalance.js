import { createSelector } from 'reselect';

import {
  findLatestPartnerId,
  listCouplePayments,
  listFormerCouple,
  listMonthsSinceFirstPayment,
  listPaymentMonths,
} from '../../domain/agreements/couplePayments';
import { calculatePartnerBalance } from '../../domain/agreements/partnerBalance';
import { selectAgreements } from './agreements';
import { selectAllDebts } from './debts';
import { selectMembers } from './members';
import { selectPayments } from './payments';

const selectFormerPartnerId = createSelector([selectPayments, selectMembers], (payments, members) =>
  members.length === 1 ? findLatestPartnerId(payments, members[0].id) : null,
);

/** Whether Partner Balance compares the only member with a partner who has left. */
export const selectIsPastComparison = (state) => selectFormerPartnerId(state) !== null;

const selectComparedMembers = createSelector(
  [selectMembers, selectFormerPartnerId],
  (members, formerPartnerId) => (formerPartnerId ? listFormerCouple(members[0], formerPartnerId) : members),
);

const selectMonthArgument = (state, month) => month;

const selectCouplePayments = createSelector(
  [selectPayments, selectComparedMembers, selectMonthArgument],
  listCouplePayments,
);

/**
 * `(state, month)`: the result of `calculatePartnerBalance` for a 'YYYY-MM' month, or for all time if `month`
 * is `null`. It is `null` for a sole member who never shared a debt payment.
 */
export const selectPartnerBalance = createSelector(
  [selectCouplePayments, selectAgreements, selectAllDebts, selectComparedMembers, selectMonthArgument],
  (payments, agreements, debts, members, month) =>
    members.length < 2 ? null : calculatePartnerBalance({ payments, agreements, debts, members, month }),
);

/** The months that Partner Balance offers, newest first. */
export const selectPartnerBalanceMonths = createSelector(
  [(state) => selectCouplePayments(state, null), selectIsPastComparison, (state) => state.today],
  (payments, isPast, today) =>
    isPast ? listPaymentMonths(payments) : listMonthsSinceFirstPayment(payments, today),
);
