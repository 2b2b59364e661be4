const AMOUNT_COLLECTIONS = ['debts', 'paychecks', 'confirmations', 'scenarios'];

/** Amounts carry no currency of their own, so any record that holds one, archived or not, fixes it. */
export function isCurrencyLocked(records) {
  return (
    AMOUNT_COLLECTIONS.some((collection) => records[collection].length > 0) ||
    records.buckets.some((bucket) => bucket.amount || bucket.target || bucket.recurring) ||
    records.profiles.some((profile) => profile.paySchedule?.expectedAmount)
  );
}
