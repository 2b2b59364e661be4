/** Returns the user's text for a failed purchase or restore. */
export function getBillingErrorMessage(error, t) {
  return t([`subscription.errors.${error.code}`, `common.errors.${error.code}`, 'common.errors.unknown']);
}
