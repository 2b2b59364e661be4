import { createSelector } from 'reselect';

import { groupBy, sumBy } from '../../domain/arrays';
import { getMonth } from '../../domain/dates';
import { selectPaychecks } from './paychecks';

/**
 * `{ drafts, months, plannedCount, plannedTotal }`. Each of `months` is `{ month, paychecks, total }` and
 * holds planned paychecks only. Every list is newest first.
 */
export const selectPaycheckHistory = createSelector([selectPaychecks], (allPaychecks) => {
  const plannedPaychecks = allPaychecks.filter((paycheck) => paycheck.status !== 'draft');
  const paychecksByMonth = groupBy(plannedPaychecks, (paycheck) => getMonth(paycheck.date));

  return {
    drafts: allPaychecks.filter((paycheck) => paycheck.status === 'draft'),
    months: [...paychecksByMonth].map(([month, paychecks]) => ({
      month,
      paychecks,
      total: sumBy(paychecks, 'amount'),
    })),
    plannedCount: plannedPaychecks.length,
    plannedTotal: sumBy(plannedPaychecks, 'amount'),
  };
});
