import { buildPayScheduleChanges, getNextPayday, listScheduledDates } from './paySchedule';

test('moves pay on the 15th and the last day before weekends', () => {
  const schedule = { frequency: 'semimonthly', daysOfMonth: [15, 31], weekendAdjustment: 'previousFriday' };

  const dates = listScheduledDates(schedule, '2027-01-16', '2027-03-15');

  expect(dates).toEqual(['2027-01-29', '2027-02-15', '2027-02-26', '2027-03-15']);
});

test('moves pay on the 1st into the previous month', () => {
  const schedule = { frequency: 'monthly', daysOfMonth: [1], weekendAdjustment: 'previousFriday' };

  expect(listScheduledDates(schedule, '2027-04-02', '2027-06-01')).toEqual(['2027-04-30', '2027-06-01']);
});

test('keeps a weekend payday without a weekend adjustment', () => {
  expect(getNextPayday({ frequency: 'monthly', daysOfMonth: [31] }, '2027-02-01')).toBe('2027-02-28');
});

test.each([
  ['weekly', '2027-02-05', '2027-02-12'],
  ['biweekly', '2027-02-05', '2027-02-19'],
  ['biweekly', '2027-03-18', '2027-03-19'],
  ['biweekly', '2027-01-09', '2027-01-22'],
])('%s pay anchored on 2027-02-05 follows %s with %s', (frequency, afterDate, expectedDate) => {
  expect(getNextPayday({ frequency, anchorDate: '2027-02-05' }, afterDate)).toBe(expectedDate);
});

test('stores null for the fields that a frequency does not use', () => {
  const schedule = {
    frequency: 'monthly',
    anchorDate: '2027-02-05',
    daysOfMonth: [1],
    expectedAmount: 900_00,
  };

  const [change] = buildPayScheduleChanges({ id: 'alex', paySchedule: null }, schedule);

  expect(change.fields.paySchedule).toEqual({ ...schedule, anchorDate: null, weekendAdjustment: null });
});

test('writes nothing when irregular pay stays irregular', () => {
  expect(buildPayScheduleChanges({ id: 'alex', paySchedule: null }, null)).toEqual([]);
});
