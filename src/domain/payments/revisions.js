// A revision is a confirmation of kind 'edit', 'undo' or 'resolution'. It holds the complete new state of
// the entry named by its `paymentId`.

const UNSENT_RECEIVED_AT = Number.MAX_SAFE_INTEGER;

/** Returns `confirmations` in the order in which they reached the server, unsent ones last. */
export function sortByArrival(confirmations) {
  const getArrivalTime = (confirmation) => confirmation.receivedAt ?? UNSENT_RECEIVED_AT;
  return [...confirmations].sort((left, right) => getArrivalTime(left) - getArrivalTime(right));
}

/** Returns the fields of an entry or revision that a revision replaces. */
export function pickRevisableFields({ amount, date, paidBy, note, isUndone = false, isSeparate = false }) {
  return { amount, date, paidBy, note, isUndone, isSeparate };
}

function hasSameEffect(left, right) {
  if (left.isUndone && right.isUndone) return true;
  return JSON.stringify(pickRevisableFields(left)) === JSON.stringify(pickRevisableFields(right));
}

/**
 * Returns `entry` in the state that its non-empty `revisions` leave it. A revision whose author had not
 * seen the one in force does not apply. It is returned as `conflictingRevision` until a revision that has
 * seen it applies.
 */
export function applyRevisions(entry, revisions) {
  const [firstRevision, ...laterRevisions] = sortByArrival(revisions);
  let currentRevision = firstRevision;
  let rejectedRevision = null;

  for (const revision of laterRevisions) {
    if (revision.seenIds.includes(currentRevision.id)) {
      currentRevision = revision;
    } else {
      rejectedRevision = revision;
    }
  }

  const hasConflict =
    rejectedRevision !== null &&
    !currentRevision.seenIds.includes(rejectedRevision.id) &&
    !hasSameEffect(currentRevision, rejectedRevision);

  return {
    ...entry,
    ...pickRevisableFields(currentRevision),
    updatedBy: currentRevision.createdBy,
    updatedAt: currentRevision.createdAt,
    isPending: entry.isPending || revisions.some((revision) => revision.isPending),
    revisionIds: revisions.map((revision) => revision.id),
    conflictingRevision: hasConflict ? rejectedRevision : null,
  };
}
