// `summarizeDebts` documents the shape of a debt summary.

import { createSelector } from 'reselect';

import { listDebtHistory, omitRemovedUpdates } from '../../domain/debts/debtHistory';
import { calculateDebtTotals, summarizeDebts } from '../../domain/debts/debtSummary';
import { selectPaymentIndex } from './payments';

/** The lender balances, without those that were removed as mistakes. */
export const selectBalanceUpdates = createSelector(
  [(state) => state.records.balanceUpdates, (state) => state.records.debts],
  omitRemovedUpdates,
);

/** Every debt summary, archived ones included, oldest first. */
export const selectAllDebts = createSelector(
  [(state) => state.records.debts, selectBalanceUpdates, selectPaymentIndex, (state) => state.today],
  summarizeDebts,
);

/** The debts that are not archived, paid-off ones included. */
export const selectDebts = createSelector([selectAllDebts], (debts) =>
  debts.filter((debt) => !debt.archived),
);

export const selectArchivedDebts = createSelector([selectAllDebts], (debts) =>
  debts.filter((debt) => debt.archived),
);

/** The debts in the totals and in progress: all but those that were deleted unpaid. */
export const selectCountedDebts = createSelector([selectAllDebts], (debts) =>
  debts.filter((debt) => !debt.archived || debt.isPaidOff),
);

export const selectDebtTotals = createSelector([selectCountedDebts], calculateDebtTotals);

export function selectDebt(state, debtId) {
  return selectAllDebts(state).find((debt) => debt.id === debtId) ?? null;
}

/** `(state, debtId)`: the rows of `listDebtHistory`. */
export const selectDebtHistory = createSelector(
  [selectBalanceUpdates, selectPaymentIndex, (state, debtId) => debtId],
  listDebtHistory,
);
