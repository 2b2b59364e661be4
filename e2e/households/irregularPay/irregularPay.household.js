// Alex's salary is 2,000 against 2,100 of Essentials, and Sam is paid irregularly. They use the free tier.
// The expected figures are calculated from the rules in docs/user-guide.md, without the app's code.
import { test } from '../../support/fixtures';
import { simulateApril } from './april';
import { simulateMarch } from './march';
import { simulateMay } from './may';

function buildPlan(builder, { alex }) {
  const addDebt = (values) => builder.addDebt({ aprMilliPercent: 21_000, ...values });
  builder.setPaySchedule(alex.id, { frequency: 'monthly', daysOfMonth: [1], expectedAmount: 2000_00 });
  builder.addBill({ name: 'Rent', icon: 'home', amount: 1400_00, dueDay: 3 });
  addDebt({ name: 'Visa', type: 'card', balance: 3000_00, minimum: 90_00, dueDay: 10 });
  addDebt({ name: 'Loan', type: 'loan', balance: 6000_00, minimum: 260_00, dueDay: 20 });
  builder.addBill({ name: 'Insurance', icon: 'insurance', amount: 350_00, dueDay: 27 });
}

test('one salary plus irregular pay, often short', async ({ openCouple, t }) => {
  const { alexPage, samPage } = await openCouple({ today: '2027-03-01', buildPlan });
  const alex = { page: alexPage, t };
  const sam = { page: samPage, t };

  await simulateMarch(alex, sam);
  await simulateApril(alex, sam);
  await simulateMay(alex, sam);
});
