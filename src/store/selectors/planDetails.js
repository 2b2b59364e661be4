import { createStructuredSelector } from 'reselect';

import { isCurrencyLocked } from '../../domain/currencyLock';
import { selectCurrentMember } from './members';
import { selectCurrency, selectPlanName } from './settings';

/** The current member's `displayName`, and the plan's `name` and `currency`. */
export const selectPlanDetails = createStructuredSelector({
  displayName: (state) => selectCurrentMember(state)?.displayName ?? '',
  name: selectPlanName,
  currency: selectCurrency,
});

export const selectIsCurrencyLocked = (state) => isCurrencyLocked(state.records);

export function selectArePlanDetailsPending({ records }) {
  return [...records.settings, ...records.profiles].some((record) => record.isPending);
}
