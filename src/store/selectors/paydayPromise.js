import { createSelector } from 'reselect';

import { groupPaycheckLines } from '../../domain/ledger/lineGroups';
import { listPaycheckLines } from '../../domain/ledger/paycheckSummary';
import { selectLedger } from './ledger';
import { selectPaycheckSummary } from './paychecks';

/**
 * `(state, paycheckId)`: the paycheck's summary, or `null`, with the groups of `groupPaycheckLines` and:
 * - `conflicts`: those of its lines.
 * - `notDueObligations`: those that it planned and a member cancelled.
 */
export const selectPaydayPromise = createSelector(
  [selectLedger, selectPaycheckSummary],
  (ledger, paycheck) => {
    if (!paycheck) return null;

    const allLines = paycheck.status === 'draft' ? [] : listPaycheckLines(ledger, paycheck);
    const commitments = allLines.map((line) => line.commitment);
    return {
      ...paycheck,
      ...groupPaycheckLines(paycheck.lines),
      conflicts: commitments.flatMap((commitment) => commitment.conflicts),
      notDueObligations: commitments.filter((commitment) => commitment.isNotDue),
    };
  },
);
