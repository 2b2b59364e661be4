import { addDays, addMonths, getMonth } from '../../../src/domain/dates';

const DEBT_DEFAULTS = { type: 'card', dueDay: 25 };

function buildPlan(builder, { today }) {
  const addDebt = (values) => builder.addDebt({ ...DEBT_DEFAULTS, ...values });
  const promotion = { aprMilliPercent: 0, endMonth: addMonths(getMonth(today), 3) };
  addDebt({ name: 'Visa card', balance: 8400_00, aprMilliPercent: 24_990, minimum: 150_00 });
  addDebt({ name: 'Sofa', balance: 1300_00, aprMilliPercent: 29_990, minimum: 40_00, promotion });
  addDebt({ id: 'store', name: 'Store card', balance: 1400_00, aprMilliPercent: 19_990, minimum: 60_00 });
  builder.addBill({ name: 'Rent', icon: 'home', amount: 1450_00, dueDay: 28 });
  builder.updateBalance('store', 0);

  builder.recordPaycheck({ amount: 1500_00 });
  builder.setToday(addDays(builder.state.today, 30));
  builder.recordPaycheck({ amount: 1600_00 });
}

/** Seed options for a Pro plan to which every insight applies, and whose past payments are all still open. */
export const ALL_INSIGHTS_PLAN = { isPro: true, today: '2027-01-19', historyDayCount: 60, buildPlan };
