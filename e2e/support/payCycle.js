// Seed options for a couple on Alex's payday, Friday 2027-01-15.

const DEBTS = [
  {
    id: 'visa',
    name: 'Visa card',
    type: 'card',
    balance: 8865_50,
    aprMilliPercent: 24_990,
    minimum: 245_00,
    dueDay: 16,
  },
  {
    id: 'store-card',
    name: 'Store card',
    type: 'card',
    balance: 1920_25,
    aprMilliPercent: 19_990,
    minimum: 60_00,
    dueDay: 18,
  },
  {
    id: 'car-loan',
    name: 'Car loan',
    type: 'loan',
    balance: 9340_00,
    aprMilliPercent: 6900,
    minimum: 310_00,
    dueDay: 22,
  },
];
const PAYDAY = '2027-01-15';

function addEssentials(builder) {
  for (const debt of DEBTS) builder.addDebt(debt);
  builder.addBill({ id: 'utilities', name: 'Utilities', icon: 'utilities', amount: 165_00, dueDay: 20 });
}

function buildRepeatPayday(builder, { alex }) {
  addEssentials(builder);
  builder.setPaySchedule(alex.id, { frequency: 'biweekly', anchorDate: PAYDAY, expectedAmount: 2150_00 });
  builder.recordPaycheck({
    amount: 1105_00,
    extraAmounts: { 'starter-2': 85_00, 'starter-3': 200_00, visa: 300_00 },
  });
  builder.setToday(PAYDAY);
  builder.addBill({ name: 'Rent', icon: 'home', amount: 2350_00, dueDay: 1 });
}

/** Essentials of 780, with no pay schedule and no earlier paycheck. */
export const FIRST_PAYDAY = { today: PAYDAY, buildPlan: addEssentials };

/** Alex's second scheduled paycheck, of 2,150. Rent exceeds the third by 200. */
export const REPEAT_PAYDAY = { today: PAYDAY, historyDayCount: 14, buildPlan: buildRepeatPayday };
