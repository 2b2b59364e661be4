import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useMemberName } from './useMemberName';

/** Returns `describeReminder(reminder)`, which gives its in-app `{ title, detail }`. Not for notifications. */
export function useReminderText() {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatRelativeDays } = useFormat();
  const getMemberName = useMemberName();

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
    }),
    staleBalance: ({ name, asOfDate }) => ({
      title: name,
      detail: t('reminders.rows.staleBalance', { date: formatDate(asOfDate) }),
    }),
    agreementReview: ({ debt, agreement }) => ({
      title: debt.name,
      detail: t('reminders.rows.agreementReview', { date: formatDate(agreement.reviewBy) }),
    }),
    nextMove: ({ text, dueDate }) => ({
      title: text,
      detail: t('reminders.rows.nextMove', { date: formatDate(dueDate) }),
    }),
  };

  return ({ kind, subject }) => describersByKind[kind](subject);
}
