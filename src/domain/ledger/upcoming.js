import { compareStrings } from '../arrays';
import { addDays } from '../dates';
import { listExpectedPaydays } from '../paydays';
import { LOOKAHEAD_DAYS } from './obligations';

/**
 * Lists the expected paydays and the due dates from today through the next 35 days, by date with paydays
 * first: `{ id, type: 'payday', date, payday }` or `{ id, type: 'obligation', date, obligation }`.
 */
export function listUpcomingEvents({ planIndex, today }, obligations, members) {
  const endDate = addDays(today, LOOKAHEAD_DAYS);
  const paydayEvents = listExpectedPaydays(members, planIndex.plannedPaychecks, today, endDate).map(
    (payday) => ({ id: `${payday.earnerId}-${payday.date}`, type: 'payday', date: payday.date, payday }),
  );
  const obligationEvents = obligations
    .filter(({ dueDate }) => dueDate >= today && dueDate <= endDate)
    .map((obligation) => ({ id: obligation.id, type: 'obligation', date: obligation.dueDate, obligation }));

  return [...paydayEvents, ...obligationEvents].sort((left, right) => compareStrings(left.date, right.date));
}
