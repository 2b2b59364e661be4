import { addDays } from '../dates';
import { DUE_SOON_DAYS } from '../ledger/obligations';

/** Lists the `unfundedObligations` that are not past due yet, but are short or due within 7 days of `today`. */
export function listUrgentObligations(unfundedObligations, today) {
  const endDate = addDays(today, DUE_SOON_DAYS);
  return unfundedObligations.filter(
    ({ isPastDue, shortfall, dueDate }) => !isPastDue && (shortfall > 0 || dueDate <= endDate),
  );
}
