import { groupBy, sumBy } from '../arrays';

const PREVIEW_COUNT = 4;

function getGroupKey({ isPastDue, isSetAside, dueDate }) {
  if (isPastDue) return 'pastDue';
  if (isSetAside) return 'setAside';
  return dueDate ? 'due' : 'undated';
}

/** Returns the first few open `commitments`, and as many more as it takes to include every past-due one. */
export function listPreviewCommitments(commitments) {
  return commitments.filter((commitment, index) => index < PREVIEW_COUNT || commitment.isPastDue);
}

/** Returns `{ key, commitments, openAmount }` per non-empty group: 'pastDue', 'due', 'undated', 'setAside'. */
export function groupCommitments(openCommitments) {
  return [...groupBy(openCommitments, getGroupKey)].map(([key, commitments]) => ({
    key,
    commitments,
    openAmount: sumBy(commitments, 'openAmount'),
  }));
}
