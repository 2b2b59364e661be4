import { createSelector } from 'reselect';

import { selectTargetCommitments } from './commitments';
import { selectPlanIndex } from './ledger';

/**
 * `(state, targetId)`: the open lines of a debt or bucket, each with its `paycheck` record, `dueDate` and
 * `isPastDue`.
 */
export const selectOpenTargetLines = createSelector(
  [selectTargetCommitments, selectPlanIndex],
  (commitments, { paychecksById }) =>
    commitments.flatMap(({ lines, dueDate, isPastDue }) =>
      lines
        .filter((line) => line.isOpen)
        .map((line) => ({ ...line, dueDate, isPastDue, paycheck: paychecksById.get(line.paycheckId) })),
    ),
);
