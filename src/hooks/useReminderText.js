import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useMemberName } from './useMemberName';
import { usePlan } from './usePlan';

/**
 * Returns `describeReminder(reminder)`, which gives its in-app `{ title, detail }`, with `isPastDue` set
 * if `detail` names a past due date. Not for notifications.
 */
export function useReminderText() {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatRelativeDays } = useFormat();
  const getMemberName = useMemberName();
  const today = usePlan((state) => state.today);

  const describersByKind = {
    payday: ({ earnerId, date }) => ({
      title: t('reminders.rows.paydayTitle', { name: getMemberName(earnerId) }),
      detail: t('reminders.rows.payday', { relativeDays: formatRelativeDays(date) }),
    }),
    dueSoon: ({ name, unpaidAmount, dueDate }) => ({
      title: name,
      detail: t('reminders.rows.dueSoon', {
        amount: formatAmount(unpaidAmount),
        relativeDays: formatRelativeDays(dueDate),
      }),
    }),
    pastDue: ({ name, unpaidAmount, dueDate }) => ({
      title: name,
      detail: t('reminders.rows.pastDue', { amount: formatAmount(unpaidAmount), date: formatDate(dueDate) }),
      isPastDue: true,
    }),
    staleBalance: ({ name, asOfDate }) => ({
      title: name,
      detail: t('reminders.rows.staleBalance', { date: formatDate(asOfDate) }),
    }),
    agreementReview: ({ debt, agreement }) => {
      const isPastDue = agreement.reviewBy < today;
      const detailKey = isPastDue ? 'reminders.rows.agreementReviewWasDue' : 'reminders.rows.agreementReview';
      return { title: debt.name, detail: t(detailKey, { date: formatDate(agreement.reviewBy) }), isPastDue };
    },
    nextMove: ({ text, dueDate }) => {
      const isPastDue = dueDate < today;
      const detailKey = isPastDue ? 'reminders.rows.nextMoveWasDue' : 'reminders.rows.nextMove';
      return { title: text, detail: t(detailKey, { date: formatDate(dueDate) }), isPastDue };
    },
  };

  return ({ kind, subject }) => describersByKind[kind](subject);
}
