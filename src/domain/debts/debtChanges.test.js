import { createTestPlan } from '../../../test/support/testPlan';
import { selectDebt } from '../../store/selectors/debts';
import { buildEditDebtChanges, getMinimumError } from './debtChanges';

function buildEdit(savedValues, editedValues) {
  const builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', ...savedValues });
  const debt = selectDebt(builder.state, 'visa');
  return buildEditDebtChanges(debt, { ...debt, ...editedValues }, builder.changeOptions);
}

test.each([
  [0, 100_00, 'notPositive'],
  [100_01, 100_00, 'exceedsBalance'],
  [100_00, 100_00, null],
  [25_00, 0, null],
  [0, 0, null],
])('a minimum of %i on a balance of %i has the error %s', (minimum, balance, expectedError) => {
  expect(getMinimumError(minimum, balance)).toBe(expectedError);
});

test('an edit writes only the changed field', () => {
  const changes = buildEdit({ name: 'Visa' }, { name: 'Travel card' });

  expect(changes).toEqual([{ collection: 'debts', recordId: 'visa', fields: { name: 'Travel card' } }]);
});

test('an edit with an equal promotion writes nothing', () => {
  const promotion = { aprMilliPercent: 0, endMonth: '2027-09' };

  expect(buildEdit({ promotion }, { promotion: { ...promotion } })).toEqual([]);
});

test('an edited balance becomes a lender balance as of today', () => {
  const changes = buildEdit({ balance: 500_00 }, { balance: 450_00 });

  expect(changes).toMatchObject([
    { collection: 'balanceUpdates', fields: { debtId: 'visa', balance: 450_00, asOfDate: '2027-03-01' } },
  ]);
});
