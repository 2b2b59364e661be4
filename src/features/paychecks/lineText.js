/** Says what a protected line is and when it is due: "Minimum · Jan 16", "Carried forward · was due Jan 2". */
export function describeEssential({ isCarried, isPastDue, targetType, dueDate }, { t, format }) {
  const date = format.formatDate(dueDate);
  if (isCarried && isPastDue) return t('paychecks.essentials.carriedPastDue', { date });
  if (isCarried) return t('paychecks.essentials.carried', { date });
  if (isPastDue) return t('paychecks.essentials.pastDue', { date });
  if (targetType === 'debt') return t('paychecks.essentials.minimum', { date });
  return t('paychecks.essentials.bill', { date });
}

/** Returns the subtitle of a plan line that is not protected, or `null` if it needs none. */
export function describeLine({ kind, target, requiredAmount, dueDate, occurrenceDate }, { t, format }) {
  const { formatAmount, formatDate, formatDueDay } = format;
  if (kind === 'recurring') return t('paychecks.lines.recurring', { date: formatDate(occurrenceDate) });
  if (kind === 'setAside') {
    return t('paychecks.lines.dueOnDate', {
      amount: formatAmount(requiredAmount),
      date: formatDate(dueDate),
    });
  }
  if (target.kind !== 'bill') return null;
  return t('paychecks.lines.dueOnDay', {
    amount: formatAmount(target.amount),
    day: formatDueDay(target.dueDay),
  });
}
