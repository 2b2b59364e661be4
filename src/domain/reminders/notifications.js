import { parseISO } from 'date-fns/parseISO';

import { groupBy } from '../arrays';
import { addDays, countDaysBetween } from '../dates';

// iOS keeps at most 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 60;
const REPEAT_INTERVAL_DAYS = 7;
const SCHEDULED_REPEAT_COUNT = 3;

function listWeeklyDates(startDate, today) {
  const firstIndex = Math.max(0, Math.ceil(countDaysBetween(startDate, today) / REPEAT_INTERVAL_DAYS));
  return Array.from({ length: SCHEDULED_REPEAT_COUNT }, (_, index) =>
    addDays(startDate, (firstIndex + index) * REPEAT_INTERVAL_DAYS),
  );
}

function listNotificationDates({ kind, subject, startDate }, today) {
  if (kind === 'payday') return [startDate];
  if (kind === 'dueSoon') return [startDate, subject.dueDate];
  return listWeeklyDates(startDate, today);
}

/**
 * Lists the earliest notifications after `currentTime` as `{ id, kind, triggerTime, reminderIds }`, one for
 * each kind and day. `time` is the local 'HH:mm' of delivery; `currentTime` and `triggerTime` are in ms.
 */
export function listNotifications(reminders, { time, today, currentTime }) {
  const occurrences = reminders.flatMap((reminder) =>
    listNotificationDates(reminder, today).map((date) => ({
      reminderId: reminder.id,
      kind: reminder.kind,
      date,
    })),
  );
  const occurrencesById = groupBy(occurrences, ({ kind, date }) => `${kind}-${date}`);

  return [...occurrencesById]
    .map(([id, group]) => ({
      id,
      kind: group[0].kind,
      triggerTime: parseISO(`${group[0].date}T${time}`).getTime(),
      reminderIds: group.map(({ reminderId }) => reminderId),
    }))
    .filter(({ triggerTime }) => triggerTime > currentTime)
    .sort((left, right) => left.triggerTime - right.triggerTime)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
