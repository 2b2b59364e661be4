import { addDays, getDayOfMonth } from '../../../src/domain/dates';

// `dueInDays` counts from today, so the same lines are past due and upcoming on any date.
const DEBTS = [
  {
    id: 'visa',
    name: 'Visa card',
    type: 'card',
    balance: 12_900_00,
    aprMilliPercent: 24_990,
    minimum: 245_00,
    dueInDays: -3,
  },
  {
    id: 'store-card',
    name: 'Store card',
    type: 'card',
    balance: 2000_00,
    aprMilliPercent: 19_990,
    minimum: 60_00,
    dueInDays: -1,
    borrower: 'sam',
  },
  {
    id: 'car-loan',
    name: 'Car loan',
    type: 'loan',
    balance: 10_800_00,
    aprMilliPercent: 6900,
    minimum: 310_00,
    dueInDays: 3,
  },
  {
    id: 'student-loan',
    name: 'Student loan',
    type: 'loan',
    balance: 6300_00,
    aprMilliPercent: 4500,
    minimum: 115_00,
    dueInDays: -14,
    borrower: 'alex',
  },
];

const BILLS = [
  { id: 'rent', name: 'Rent', icon: 'home', amount: 1450_00, dueInDays: 13 },
  { id: 'utilities', name: 'Utilities', icon: 'utilities', amount: 165_00, dueInDays: 1 },
];

/** Adds the debts, buckets and pay schedules. */
export function addDemoSetup(builder, couple) {
  const { alex, sam, today } = couple;
  const getShiftedDay = (dayOffset) => getDayOfMonth(addDays(today, dayOffset));

  for (const { dueInDays, borrower, ...debt } of DEBTS) {
    builder.addDebt({ ...debt, dueDay: getShiftedDay(dueInDays), borrowerId: couple[borrower]?.id ?? null });
  }
  for (const { dueInDays, ...bill } of BILLS) {
    builder.addBucket({ ...bill, kind: 'bill', dueDay: getShiftedDay(dueInDays) });
  }
  builder.addBucket({
    id: 'weekend-away',
    name: 'Weekend away',
    kind: 'goal',
    icon: 'goal',
    target: 1800_00,
  });
  builder.applyChanges([{ collection: 'buckets', recordId: 'starter-3', fields: { target: 5000_00 } }]);

  builder.setPaySchedule(alex.id, {
    frequency: 'biweekly',
    anchorDate: addDays(today, -4),
    expectedAmount: 2150_00,
  });
  builder.setUser(sam.id);
  builder.setPaySchedule(sam.id, {
    frequency: 'monthly',
    daysOfMonth: [getShiftedDay(10)],
    expectedAmount: 1900_00,
  });
  builder.setUser(alex.id);
}
