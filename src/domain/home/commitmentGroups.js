import { groupBy, sumBy } from '../arrays';

const PREVIEW_COUNT = 4;
const MAX_PREVIEW_COUNT = 8;

function getGroupKey({ isPastDue, isSetAside, dueDate }) {
  if (isPastDue) return 'pastDue';
  if (isSetAside) return 'setAside';
  return dueDate ? 'due' : 'undated';
}

/** Returns the first 4 open `commitments`, or up to 8 if more than 4 are past due. */
export function listPreviewCommitments(commitments) {
  return commitments
    .slice(0, MAX_PREVIEW_COUNT)
    .filter((commitment, index) => index < PREVIEW_COUNT || commitment.isPastDue);
}

/** Returns `{ key, commitments, openAmount }` per non-empty group: 'pastDue', 'due', 'undated', 'setAside'. */
export function groupCommitments(openCommitments) {
  return [...groupBy(openCommitments, getGroupKey)].map(([key, commitments]) => ({
    key,
    commitments,
    openAmount: sumBy(commitments, 'openAmount'),
  }));
}
