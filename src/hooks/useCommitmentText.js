import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { usePlan } from './usePlan';

/** Returns the functions that describe a commitment, an obligation or a paycheck's line. */
export function useCommitmentText() {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormat();
  const today = usePlan((state) => state.today);

  /** "Extra to Visa card" for a debt payment that serves no obligation, otherwise `name`. */
  function getTitle({ targetType, dueMonth, name }) {
    return targetType === 'debt' && !dueMonth ? t('ledger.rows.extraTo', { name }) : name;
  }

  /** "Was due Jan 18", "Due today" or "Due Jan 22". */
  function describeDueDate({ dueDate, isPastDue }) {
    if (dueDate === today) return t('ledger.rows.dueToday');
    const date = formatDate(dueDate);
    return isPastDue ? t('ledger.rows.wasDue', { date }) : t('ledger.rows.due', { date });
  }

  /** "January minimum" or "January bill". */
  function describeObligation({ targetType, dueMonth }) {
    const month = formatMonth(dueMonth, 'name');
    return targetType === 'debt'
      ? t('ledger.obligation.minimum', { month })
      : t('ledger.obligation.bill', { month });
  }

  return { getTitle, describeDueDate, describeObligation };
}
