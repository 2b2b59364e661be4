import { createSelector } from 'reselect';

import { buildBalanceHistory } from '../../domain/progress/balanceHistory';
import { listInsights } from '../../domain/progress/insights';
import { findNextMilestone, listMilestones } from '../../domain/progress/milestones';
import { getPlannedBalances, getPlanStanding } from '../../domain/progress/planStanding';
import { selectAllDebts, selectBalanceUpdates, selectCountedDebts, selectDebtTotals } from './debts';
import { selectPayoffPlan, selectPlanBaseline } from './forecast';
import { selectLedger } from './ledger';
import { selectPaymentIndex } from './payments';

const selectToday = (state) => state.today;

export const selectBalanceHistory = createSelector(
  [selectCountedDebts, selectBalanceUpdates, selectPaymentIndex, selectToday],
  buildBalanceHistory,
);

export const selectMilestones = createSelector([selectDebtTotals, selectBalanceHistory], listMilestones);

export const selectNextMilestone = createSelector([selectDebtTotals], findNextMilestone);

/** The result of `getPlanStanding`, or `null` without a chosen plan. */
export const selectPlanStanding = createSelector(
  [selectPayoffPlan, selectPlanBaseline, selectAllDebts, selectToday],
  (payoffPlan, baseline, debts, today) =>
    payoffPlan && getPlanStanding({ payoffPlan, baseline, debts, today }),
);

/** The result of `getPlannedBalances`, or `null` unless a plan was chosen for today's debts. */
export const selectPlannedBalances = createSelector(
  [selectPlanStanding, selectPayoffPlan, selectPlanBaseline, selectToday],
  (standing, payoffPlan, baseline, today) =>
    standing && standing.status !== 'outdated' ? getPlannedBalances(payoffPlan, baseline, today) : null,
);

export const selectInsights = createSelector([selectLedger, selectPayoffPlan], listInsights);
