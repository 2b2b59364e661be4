import { z } from 'zod/v3';

import { addDays } from '../../domain/dates';
import { getNextPayday } from '../../domain/paySchedule';

export const IRREGULAR = 'irregular';

const DEFAULT_DAYS_OF_MONTH = [15, 31];

export function usesAnchorDate(frequency) {
  return frequency === 'weekly' || frequency === 'biweekly';
}

/** Returns the form's default values for a member's `schedule`, which may be `null`. */
export function getFormValues(schedule, { today, format }) {
  // A stored anchor can be years old, so the form shows its next repetition.
  const anchorDate = schedule?.anchorDate
    ? getNextPayday({ ...schedule, weekendAdjustment: null }, addDays(today, -1))
    : null;

  return {
    frequency: schedule?.frequency ?? 'biweekly',
    anchorDate,
    firstDay: schedule?.daysOfMonth?.[0] ?? DEFAULT_DAYS_OF_MONTH[0],
    secondDay: schedule?.daysOfMonth?.[1] ?? DEFAULT_DAYS_OF_MONTH[1],
    isPaidBeforeWeekend: schedule ? schedule.weekendAdjustment === 'previousFriday' : false,
    expectedAmount: format.formatAmountInput(schedule?.expectedAmount),
  };
}

/** Validates the fields that `frequency` shows, and passes the others through. */
export function buildScheduleSchema(fields, { frequency, firstDay }, t) {
  if (frequency === IRREGULAR) return z.object({}).passthrough();

  const isDistinctDay = (day) => frequency !== 'semimonthly' || day !== firstDay;
  return z
    .object({
      anchorDate: usesAnchorDate(frequency) ? fields.date() : z.any(),
      secondDay: fields.dueDay().refine(isDistinctDay, t('paychecks.schedule.sameDayError')),
      expectedAmount: fields.amount({ isPositive: true }),
    })
    .passthrough();
}

/** Returns the schedule that the form's values describe, or `null` for irregular pay or a missing payday. */
export function convertToSchedule({ firstDay, secondDay, isPaidBeforeWeekend, ...schedule }) {
  const { frequency, anchorDate } = schedule;
  if (frequency === IRREGULAR || (usesAnchorDate(frequency) && !anchorDate)) return null;

  const days = frequency === 'semimonthly' ? [firstDay, secondDay] : [firstDay];
  return {
    ...schedule,
    daysOfMonth: days.sort((left, right) => left - right),
    weekendAdjustment: isPaidBeforeWeekend ? 'previousFriday' : null,
  };
}
