import { addDays, addMonths, countDaysBetween, getDayOfWeek, listMonths } from './dates';
import { getDueDate } from './dueDates';

test('adds days across a daylight saving change', () => {
  expect(addDays('2027-11-06', 2)).toBe('2027-11-08');
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('returns the day of week of the calendar date', () => {
  expect(getDayOfWeek('2027-01-31')).toBe(0);
});

test('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('lists months with both ends included', () => {
  expect(listMonths('2026-12', '2027-02')).toEqual(['2026-12', '2027-01', '2027-02']);
});

test.each([
  ['2027-02', 30, '2027-02-28'],
  ['2027-03', 30, '2027-03-30'],
  ['2027-04', 31, '2027-04-30'],
  ['2028-02', 31, '2028-02-29'],
  ['2027-02', 5, '2027-02-05'],
])('in %s, due day %i falls on %s', (month, dueDay, expectedDate) => {
  expect(getDueDate(month, dueDay)).toBe(expectedDate);
});
