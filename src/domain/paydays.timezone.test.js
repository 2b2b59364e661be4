import { getNextHouseholdPayday, listDuePaydays } from './paydays';

const members = [
  { id: 'alex', paySchedule: { frequency: 'biweekly', anchorDate: '2027-02-05', expectedAmount: 1650_00 } },
  { id: 'sam', paySchedule: { frequency: 'semimonthly', daysOfMonth: [15, 31], expectedAmount: 1500_00 } },
];

describe('getNextHouseholdPayday', () => {
  test('returns the earliest payday of either member', () => {
    const payday = getNextHouseholdPayday(members, [], '2027-02-05');

    expect(payday).toEqual({ date: '2027-02-15', earnerIds: ['sam'], expectedAmount: 1500_00 });
  });

  test('names both earners of a shared payday', () => {
    const payday = getNextHouseholdPayday(members, [], '2027-04-16');

    expect(payday).toEqual({ date: '2027-04-30', earnerIds: ['alex', 'sam'], expectedAmount: 3150_00 });
  });

  test.each([
    ['sam', '2027-02-12', '2027-02-19'],
    ['sam', '2027-02-11', '2027-02-15'],
    ['alex', '2027-02-12', '2027-02-15'],
  ])('after a paycheck of %s on %s, expects pay on %s', (earnerId, date, expectedDate) => {
    expect(getNextHouseholdPayday(members, [{ earnerId, date }], date).date).toBe(expectedDate);
  });

  test('returns null when nobody has a pay schedule', () => {
    expect(getNextHouseholdPayday([{ id: 'alex', paySchedule: null }], [], '2027-02-05')).toBeNull();
  });
});

describe('listDuePaydays', () => {
  test('lists the unrecorded paydays of the past week', () => {
    const paydays = listDuePaydays(members, [], '2027-02-19');

    expect(paydays.map((payday) => payday.date)).toEqual(['2027-02-15', '2027-02-19']);
  });

  test('omits a payday whose earner has recorded a later paycheck', () => {
    const paydays = listDuePaydays(members, [{ earnerId: 'sam', date: '2027-02-19' }], '2027-02-19');

    expect(paydays.map((payday) => payday.earnerId)).toEqual(['alex']);
  });
});
