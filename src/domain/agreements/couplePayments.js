// Nothing records when a member joined or left, so a debt payment holds the `memberIds` that its author saw.

import { getMonth, listMonths } from '../dates';
import { PAID_BY_BOTH } from '../payments/paymentIndex';

function isSharedPayment(payment) {
  return payment.memberIds?.length === 2;
}

/**
 * Returns the `memberIds` to store in a new debt payment. It is `null` for a sole member who has seen no shared
 * payment among `payments`, so the payment will count for the plan's first couple.
 */
export function getPaymentMemberIds(memberIds, payments) {
  return memberIds?.length === 2 || payments.some(isSharedPayment) ? memberIds : null;
}

/** Returns the id of the last member with whom `userId` shared a debt payment, or `null`. */
export function findLatestPartnerId(payments, userId) {
  const latestPayment = payments.findLast(
    (payment) => isSharedPayment(payment) && payment.memberIds.includes(userId),
  );
  return latestPayment?.memberIds.find((memberId) => memberId !== userId) ?? null;
}

/** Returns `member` and their former partner in their order as members, which decides an odd minor unit. */
export function listFormerCouple(member, formerPartnerId) {
  const formerPartner = { id: formerPartnerId, colorKey: 'formerPartner' };
  return member.colorKey === 'partnerA' ? [member, formerPartner] : [formerPartner, member];
}

/**
 * Lists the debt `payments` that were recorded while both members of `couple` were in the plan. Those without
 * `memberIds` belong to the couple of the plan's first shared payment. `month` is 'YYYY-MM', or `null` for all.
 */
export function listCouplePayments(payments, couple, month) {
  const coupleIds = couple.map((member) => member.id);
  const payerIds = [...coupleIds, PAID_BY_BOTH];
  const isByCouple = (payment) => coupleIds.every((id) => payment.memberIds.includes(id));
  const firstSharedPayment = payments.find(isSharedPayment);
  const isFirstCouple = !firstSharedPayment || isByCouple(firstSharedPayment);

  return payments.filter((payment) => {
    if (payment.targetType !== 'debt' || (month && !payment.date.startsWith(month))) return false;
    if (!payerIds.includes(payment.paidBy)) return false;
    return payment.memberIds ? isByCouple(payment) : isFirstCouple;
  });
}

/** Lists the months from that of `today` back to that of the earliest of `payments`. */
export function listMonthsSinceFirstPayment(payments, today) {
  const firstDate = payments.reduce((earliest, { date }) => (date < earliest ? date : earliest), today);
  return listMonths(getMonth(firstDate), getMonth(today)).reverse();
}

/** Lists the months in which one of `payments` is dated, newest first. */
export function listPaymentMonths(payments) {
  const months = new Set(payments.map((payment) => getMonth(payment.date)));
  return [...months].sort().reverse();
}
