/**
 * A reminder has:
 * - `id`, `kind` (one of `REMINDER_KINDS`).
 * - `subject`: the payday, obligation, debt summary, agreement summary or next move that it is about.
 * - `startDate`: the first day on which it applies. It applies until the plan no longer produces it.
 */

import { compareStrings } from '../arrays';
import { addDays } from '../dates';
import { STALE_BALANCE_DAYS } from '../debts/debtSummary';

export const REMINDER_KINDS = ['payday', 'dueSoon', 'pastDue', 'staleBalance', 'agreementReview', 'nextMove'];

export const DUE_SOON_LEAD_DAYS = 3;

const UPCOMING_DAYS = 7;

export const DEFAULT_REMINDER_SETTINGS = { isEnabled: false, time: '09:00', disabledKinds: [] };

function createReminder(kind, subject, startDate) {
  return { id: `${kind}-${subject.id}`, kind, subject, startDate };
}

function createPaydayReminder(payday) {
  return createReminder('payday', { ...payday, id: `${payday.earnerId}-${payday.date}` }, payday.date);
}

// The past-due reminder exists before the due date, because the app may not run again until after it.
function listObligationReminders(obligation) {
  const pastDueReminder = createReminder('pastDue', obligation, addDays(obligation.dueDate, 1));
  if (obligation.isPastDue) return [pastDueReminder];
  return [
    createReminder('dueSoon', obligation, addDays(obligation.dueDate, -DUE_SOON_LEAD_DAYS)),
    pastDueReminder,
  ];
}

/** Lists the current and future reminders of `userId`, by `startDate`. */
export function listReminders({ paydays, obligations, debts, agreementSummaries, openNextMoves, userId }) {
  const reminders = [
    ...paydays.map(createPaydayReminder),
    ...obligations.filter(({ unpaidAmount }) => unpaidAmount > 0).flatMap(listObligationReminders),
    ...debts
      .filter((debt) => !debt.isPaidOff)
      .map((debt) => createReminder('staleBalance', debt, addDays(debt.asOfDate, STALE_BALANCE_DAYS + 1))),
    ...agreementSummaries
      .filter(({ agreement, proposal }) => agreement && !proposal)
      .map((summary) => createReminder('agreementReview', summary, summary.agreement.reviewBy)),
    ...openNextMoves
      .filter(({ assigneeId }) => assigneeId === userId)
      .map((nextMove) => createReminder('nextMove', nextMove, nextMove.dueDate)),
  ];
  return reminders.sort((left, right) => compareStrings(left.startDate, right.startDate));
}

/** Whether another part of Home shows the subject of a current reminder. `nextDebtDue` may be `null`. */
export function isShownOnHome({ kind, subject }, nextDebtDue) {
  if (kind === 'dueSoon') return subject.openAmount > 0 || subject.id === nextDebtDue?.id;
  return ['payday', 'pastDue', 'nextMove'].includes(kind);
}

/**
 * Returns the `current` reminders, past-due ones first, and the `upcoming` ones that start within 7 days.
 * `upcoming` omits past-due reminders, because their obligations are not yet late.
 */
export function groupReminders(reminders, today) {
  const endDate = addDays(today, UPCOMING_DAYS);
  const pastDueReminders = reminders.filter(({ kind }) => kind === 'pastDue');
  const otherReminders = reminders.filter(({ kind }) => kind !== 'pastDue');
  return {
    current: [...pastDueReminders, ...otherReminders].filter(({ startDate }) => startDate <= today),
    upcoming: otherReminders.filter(({ startDate }) => startDate > today && startDate <= endDate),
  };
}
