/**
 * A tally is `{ total, members }`, where `members` holds `{ id, colorKey, confirmedAmount, agreedAmount }` for
 * both members. Each pair of amounts adds up to `total`. `agreedAmount` has no meaning without an agreement.
 */

import { groupBy, sumBy } from '../arrays';
import { PAID_BY_BOTH } from '../payments/paymentIndex';
import { listAcceptedAgreements } from './agreementStatus';
import { EVEN_SHARE, TOTAL_SHARE } from './shares';

/** A gap up to this fraction of the compared total counts as close. */
const CLOSE_GAP_RATIO = 0.1;

function getPaidShare(payment, memberId) {
  if (payment.paidBy === PAID_BY_BOTH) return EVEN_SHARE;
  return payment.paidBy === memberId ? TOTAL_SHARE : 0;
}

// The weighted amounts are the first member's, in hundredths of a minor unit, so that sums stay exact.
function weighPayment(payment, acceptedAgreements, firstMemberId) {
  const agreement = acceptedAgreements.findLast(({ response }) => response.date <= payment.date) ?? null;
  return {
    debtId: payment.targetId,
    agreement,
    amount: payment.amount,
    weightedConfirmed: payment.amount * getPaidShare(payment, firstMemberId),
    weightedAgreed: payment.amount * (agreement?.shares[firstMemberId] ?? 0),
  };
}

// Rounds once. An odd minor unit goes to the first member, who is the same on both phones.
function tallyPayments(weightedPayments, [firstMember, secondMember]) {
  const total = sumBy(weightedPayments, 'amount');
  const confirmedAmount = Math.round(sumBy(weightedPayments, 'weightedConfirmed') / TOTAL_SHARE);
  const agreedAmount = Math.round(sumBy(weightedPayments, 'weightedAgreed') / TOTAL_SHARE);
  return {
    total,
    members: [
      { ...firstMember, confirmedAmount, agreedAmount },
      { ...secondMember, confirmedAmount: total - confirmedAmount, agreedAmount: total - agreedAmount },
    ],
  };
}

function compareWithAgreed({ total, members }) {
  const leader = members.find((member) => member.confirmedAmount > member.agreedAmount);
  if (!leader) return { status: total === 0 ? 'empty' : 'even', leaderId: null, gapAmount: 0 };

  const gapAmount = leader.confirmedAmount - leader.agreedAmount;
  return {
    status: gapAmount <= total * CLOSE_GAP_RATIO ? 'close' : 'uneven',
    leaderId: leader.id,
    gapAmount,
  };
}

function listDebtTallies(debts, weightedPayments, members) {
  const paymentsByDebtId = groupBy(weightedPayments, (payment) => payment.debtId);
  const tallies = debts.map((debt) => {
    const debtPayments = paymentsByDebtId.get(debt.id) ?? [];
    const agreements = [...new Set(debtPayments.map((payment) => payment.agreement))].filter(Boolean);
    return { id: debt.id, debt, agreements, ...tallyPayments(debtPayments, members) };
  });
  return tallies.sort((left, right) => right.total - left.total);
}

/**
 * Compares what the two `members` paid with the agreement in force on each payment's date. `payments` are
 * those of `month`, which is 'YYYY-MM', or `null` for all time. Returns:
 * - `total`: every payment of the period.
 * - `agreed`, `unagreed`: the tallies of the payments with and without an agreement.
 * - `status`: how `agreed` compares: 'empty', 'even', 'close' or 'uneven'. In the last two, `leaderId` paid
 *   `gapAmount` more than their share.
 * - `agreedDebts`, `unagreedDebts`: a tally per debt, largest first, with `id`, `debt` and the `agreements`
 *   that applied. Until a member leaves, `agreedDebts` includes open debts that have an agreement in the
 *   period but no payment.
 */
export function calculatePartnerBalance({ payments, agreements, debts, members, month }) {
  const memberIds = members.map((member) => member.id);
  const accepted = listAcceptedAgreements(agreements, memberIds);
  const acceptedByDebtId = groupBy(accepted, (agreement) => agreement.debtId);
  const listAccepted = (debtId) => acceptedByDebtId.get(debtId) ?? [];

  const weightedPayments = payments.map((payment) =>
    weighPayment(payment, listAccepted(payment.targetId), members[0].id),
  );
  const agreedPayments = weightedPayments.filter((payment) => payment.agreement !== null);
  const unagreedPayments = weightedPayments.filter((payment) => payment.agreement === null);

  function addUnusedAgreement(tally) {
    if (tally.total > 0 || tally.debt.isPaidOff || tally.debt.archived) return tally;
    const hasStarted = ({ response }) => month === null || response.date <= `${month}-31`;
    const ongoingAgreements = listAccepted(tally.id).filter(({ status }) => status !== 'ended');
    return { ...tally, agreements: ongoingAgreements.filter(hasStarted).slice(-1) };
  }

  const agreed = tallyPayments(agreedPayments, members);
  const unagreed = tallyPayments(unagreedPayments, members);
  return {
    total: agreed.total + unagreed.total,
    agreed,
    unagreed,
    ...compareWithAgreed(agreed),
    agreedDebts: listDebtTallies(debts, agreedPayments, members)
      .map(addUnusedAgreement)
      .filter((tally) => tally.agreements.length > 0),
    unagreedDebts: listDebtTallies(debts, unagreedPayments, members).filter((tally) => tally.total > 0),
  };
}
