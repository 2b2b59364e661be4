import { PAID_BY_BOTH } from './paymentIndex';

/** Returns the id of the one member who made every payment in `entries`, or `null`. */
export function findSolePayerId(entries) {
  const payerIds = new Set(entries.filter((entry) => entry.kind === 'payment').map((entry) => entry.paidBy));
  const [payerId] = payerIds;
  return payerIds.size === 1 && payerId !== PAID_BY_BOTH ? payerId : null;
}

/** Returns the earner of the paycheck that funds `commitment` while they are a member, else `userId`. */
export function getDefaultPayerId(commitment, { memberIds, userId }) {
  return memberIds.includes(commitment.earnerId) ? commitment.earnerId : userId;
}
