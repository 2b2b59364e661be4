function compareByUrgency(left, right) {
  return (
    Number(right.isPastDue) - Number(left.isPastDue) ||
    Number(right.status === 'partial') - Number(left.status === 'partial')
  );
}

function compareByLatestEntry(left, right) {
  return right.entries.at(-1).createdAt - left.entries.at(-1).createdAt;
}

/**
 * Splits the `lines` of a paycheck summary into:
 * - `openLines`: past due first, then partly paid, then in plan order.
 * - `setAsideLines`: open, but only held for a later due date.
 * - `settledLines`: confirmed or skipped, the most recently recorded first.
 */
export function groupPaycheckLines(lines) {
  return {
    openLines: lines.filter((line) => line.isOpen && !line.isSetAside).sort(compareByUrgency),
    setAsideLines: lines.filter((line) => line.isSetAside),
    settledLines: lines.filter((line) => !line.isOpen).sort(compareByLatestEntry),
  };
}
