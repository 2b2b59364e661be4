import { groupBy } from '../arrays';
import { sortByArrival } from '../payments/revisions';

// A response's only trustworthy author is its `createdBy`, which the security rules enforce.
function isAuthorized(response, agreement) {
  const isByProposer = response.createdBy === agreement.createdBy;
  if (response.decision === 'withdrawn') return isByProposer;
  return !isByProposer && response.createdBy in agreement.shares;
}

function isAccepted(agreement) {
  return agreement.response?.decision === 'accepted';
}

function isBetweenMembers(agreement, memberIds) {
  return Object.keys(agreement.shares).every((memberId) => memberIds.includes(memberId));
}

function getStatus(agreement, laterAgreements, { memberIds, today }) {
  if (agreement.response && !isAccepted(agreement)) return agreement.response.decision;
  if (!isBetweenMembers(agreement, memberIds)) return 'ended';

  const successors = laterAgreements.filter(
    (later) => later.debtId === agreement.debtId && isBetweenMembers(later, memberIds),
  );
  if (!agreement.response) return successors.length > 0 ? 'superseded' : 'proposed';
  if (successors.some(isAccepted)) return 'replaced';
  return today > agreement.reviewBy ? 'stale' : 'active';
}

/**
 * Returns each agreement record, in the order in which they reached the server, with:
 * - `response`: the first authorized `agreementResponses` record to reach the server, or `null`.
 * - `status`: 'proposed' or 'superseded' (by a later proposal) without a response; 'declined' or 'withdrawn';
 *   'active', 'stale' (past `reviewBy`, still in force) or 'replaced' once accepted; 'ended' if a party left.
 * - `isPending`: the agreement or its response is unsent.
 */
export function resolveAgreements(agreements, responses, { memberIds, today }) {
  const responsesByAgreementId = groupBy(sortByArrival(responses), (response) => response.agreementId);

  const resolvedAgreements = sortByArrival(agreements).map((agreement) => {
    const candidates = responsesByAgreementId.get(agreement.id) ?? [];
    const response = candidates.find((candidate) => isAuthorized(candidate, agreement)) ?? null;
    return { ...agreement, response, isPending: agreement.isPending || Boolean(response?.isPending) };
  });
  return resolvedAgreements.map((agreement, index) => ({
    ...agreement,
    status: getStatus(agreement, resolvedAgreements.slice(index + 1), { memberIds, today }),
  }));
}

/** Lists the resolved `agreements` that the two `memberIds` accepted, including replaced and ended ones. */
export function listAcceptedAgreements(agreements, memberIds) {
  return agreements.filter((agreement) => isAccepted(agreement) && isBetweenMembers(agreement, memberIds));
}

export function isInForce(agreement) {
  return agreement.status === 'active' || agreement.status === 'stale';
}

/**
 * Returns a summary for each of `debts`, whose flags are all false for a paid-off or deleted debt:
 * - `id`, `debt`, and its `history` of agreements, newest first.
 * - `agreement`: the one in force, or `null`. `isStale`: it is past its review date.
 * - `proposal`: the open one, or `null`. `isAwaitingUser`: the partner made it.
 * - `isNewDebt`: the debt has no agreement and was added after the latest one in force.
 * - `needsReview`: the user can act on one of the other flags, and has not already made a proposal.
 */
export function summarizeDebtAgreements(debts, agreements, userId) {
  const agreementsByDebtId = groupBy(agreements, (agreement) => agreement.debtId);
  const latestAgreementTime = agreements.findLast(isInForce)?.createdAt ?? Infinity;

  return debts.map((debt) => {
    const history = [...(agreementsByDebtId.get(debt.id) ?? [])].reverse();
    const agreement = history.find(isInForce) ?? null;
    const isOpen = !debt.isPaidOff && !debt.archived;
    const proposal = history.find(({ status }) => isOpen && status === 'proposed') ?? null;
    const isAwaitingUser = proposal !== null && proposal.createdBy !== userId;
    const isStale = isOpen && agreement?.status === 'stale';
    const isNewDebt = isOpen && agreement === null && debt.createdAt > latestAgreementTime;
    const needsReview = proposal ? isAwaitingUser : isStale || isNewDebt;
    return {
      id: debt.id,
      debt,
      agreement,
      proposal,
      history,
      isAwaitingUser,
      isStale,
      isNewDebt,
      needsReview,
    };
  });
}
