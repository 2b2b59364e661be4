import { groupBy, sumBy } from '../arrays';
import { addDays } from '../dates';
import { LOOKAHEAD_DAYS } from '../ledger/obligations';

function listEventObligations(events) {
  return events.filter((event) => event.type === 'obligation').map((event) => event.obligation);
}

function sumFunding(obligations) {
  const dueAmount = sumBy(obligations, 'unpaidAmount');
  const unfundedAmount = sumBy(obligations, 'unfundedAmount');
  // A line can be raised above its obligation, and the excess funds nothing that is due.
  const setAsideAmount = obligations.reduce(
    (total, obligation) => total + Math.min(obligation.setAsideAmount, obligation.unpaidAmount),
    0,
  );
  return {
    dueAmount,
    unfundedAmount,
    setAsideAmount,
    fundedAmount: dueAmount - unfundedAmount - setAsideAmount,
  };
}

/**
 * Summarizes the `events` of `listUpcomingEvents`:
 * - `dueAmount`: what is unpaid, which is `fundedAmount + setAsideAmount + unfundedAmount`.
 * - `expectedPay`, and `endDate`: the last date of the span.
 * - `periods`: `{ startDate, endDate, events, dueAmount }`. Each payday starts a new one.
 */
export function summarizeUpcoming(events, today) {
  const endDate = addDays(today, LOOKAHEAD_DAYS);
  const paydays = events.filter((event) => event.type === 'payday').map((event) => event.payday);
  const getStartDate = (event) => paydays.findLast(({ date }) => date <= event.date)?.date ?? today;

  const periods = [...groupBy(events, getStartDate)].map(([startDate, periodEvents]) => {
    const nextPayday = paydays.find(({ date }) => date > startDate);
    return {
      startDate,
      endDate: nextPayday ? addDays(nextPayday.date, -1) : endDate,
      events: periodEvents,
      dueAmount: sumBy(listEventObligations(periodEvents), 'unpaidAmount'),
    };
  });

  const expectedPay = sumBy(paydays, 'expectedAmount');
  return { ...sumFunding(listEventObligations(events)), expectedPay, endDate, periods };
}
