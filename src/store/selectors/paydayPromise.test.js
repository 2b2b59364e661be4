import { createTestPlan } from '../../../test/support/testPlan';
import { selectPaydayPromise } from './paydayPromise';

let builder;
let paycheckId;

const listTargetIds = (groupName) =>
  selectPaydayPromise(builder.state, paycheckId)[groupName].map((line) => line.targetId);
const payMinimum = (targetId, values) => builder.confirmPayment({ targetId, dueMonth: '2027-03' }, values);

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', dueDay: 5 });
  builder.addDebt({ id: 'store', dueDay: 10 });
  builder.addDebt({ id: 'car', dueDay: 15 });
  paycheckId = builder.recordPaycheck({ amount: 1000_00 });
});

test('lists open lines past due first, then partly paid, then in plan order', () => {
  builder.setToday('2027-03-06');
  payMinimum('car', { amount: 10_00 });

  expect(listTargetIds('openLines')).toEqual(['visa', 'car', 'store', 'groceries']);
});

test('lists the most recently settled line first', () => {
  payMinimum('visa');
  payMinimum('car');

  expect(listTargetIds('settledLines')).toEqual(['car', 'visa']);
});
