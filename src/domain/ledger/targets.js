// A target is what money is assigned to: a debt summary or a bucket summary.

export function getTargetType(target) {
  return 'minimum' in target ? 'debt' : 'bucket';
}

/** Whether money can still be assigned to `target`. The open lines of an inactive target are released. */
export function isActiveTarget(target) {
  return !target.archived && !target.isPaidOff;
}

/** Whether `target` has an obligation each month. */
export function isEssentialTarget(target) {
  return isActiveTarget(target) && (getTargetType(target) === 'debt' || target.essential);
}

/** Returns the amount of an obligation of `target` that no plan or payment has fixed yet. */
export function getMonthlyAmount(target) {
  return getTargetType(target) === 'debt' ? target.amountDue : target.amount;
}

/** Returns the fields by which lines and commitments refer to `target`. */
export function describeTarget(target) {
  return { target, targetType: getTargetType(target), targetId: target.id, name: target.name };
}

/** Returns the date before which `target` has no unplanned obligation or recurring occurrence. */
export function getActivationDate(target) {
  return target.resumedOn ?? target.createdOn;
}
