/** Says what has become of a line of a saved plan, or returns `null` while it is only assigned. */
export function describeOutcome({ confirmedAmount, isSkipped }, { t, format }) {
  if (confirmedAmount === 0) return isSkipped ? t('common.statuses.skipped') : null;

  const amount = format.formatAmount(confirmedAmount);
  return isSkipped
    ? t('paychecks.lines.restSkipped', { amount })
    : t('paychecks.lines.confirmed', { amount });
}

function describeEssential({ isCarried, isPastDue, targetType, dueDate }, { t, format }) {
  const date = format.formatDate(dueDate);
  if (isCarried && isPastDue) return t('paychecks.essentials.carriedPastDue', { date });
  if (isCarried) return t('paychecks.essentials.carried', { date });
  if (isPastDue) return t('ledger.rows.wasDue', { date });
  if (targetType === 'debt') return t('paychecks.essentials.minimum', { date });
  return t('paychecks.essentials.bill', { date });
}

/** Returns the subtitle of a plan line, such as "Minimum · Jan 16", or `null` if it needs none. */
export function describeLine(line, { t, format }) {
  const { kind, target, requiredAmount, dueDate, occurrenceDate } = line;
  const { formatAmount, formatDate, formatDueDay } = format;

  // The outcome comes first, because a settled line has no `dueDate` once its bucket stops being a bill.
  const outcome = describeOutcome(line, { t, format });
  if (outcome) return outcome;

  if (kind === 'protected') return describeEssential(line, { t, format });
  if (kind === 'recurring') return t('paychecks.lines.recurring', { date: formatDate(occurrenceDate) });
  if (kind === 'setAside') {
    return t('paychecks.lines.neededBy', { amount: formatAmount(requiredAmount), date: formatDate(dueDate) });
  }
  if (target.kind !== 'bill') return null;
  return t('paychecks.lines.dueOnDay', {
    amount: formatAmount(target.amount),
    day: formatDueDay(target.dueDay),
  });
}
