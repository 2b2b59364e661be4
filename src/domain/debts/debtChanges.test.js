import { createTestPlan } from '../../../test/support/testPlan';
import { selectOpenCommitments } from '../../store/selectors/commitments';
import { selectDebt, selectDebtHistory } from '../../store/selectors/debts';
import {
  buildEditDebtChanges,
  buildRemoveBalanceChanges,
  buildUpdateBalanceChanges,
  getMinimumError,
} from './debtChanges';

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
  const changes = buildEdit({ balance: 500_00 }, { balance: 550_00 });

  expect(changes).toMatchObject([
    { collection: 'balanceUpdates', fields: { debtId: 'visa', balance: 550_00, asOfDate: '2027-03-01' } },
  ]);
});

describe('a balance of 5,000 that was typed as 50,000', () => {
  let builder;

  const getDebt = () => selectDebt(builder.state, 'visa');

  function editBalance(balance) {
    builder.applyChanges(buildEditDebtChanges(getDebt(), { balance }, builder.changeOptions));
  }

  beforeEach(() => {
    builder = createTestPlan({ today: '2027-03-01' });
    builder.addDebt({ id: 'visa', balance: 50_000_00 });
  });

  test('is replaced by an edit on the same date', () => {
    editBalance(5000_00);

    expect(getDebt()).toMatchObject({ balance: 5000_00, paidOffAmount: 0 });
  });

  test('is replaced by a lender balance that corrects it', () => {
    const values = { balance: 5000_00, asOfDate: '2027-03-01', isCorrection: true };

    builder.applyChanges(buildUpdateBalanceChanges(getDebt(), values, builder.changeOptions));

    expect(getDebt()).toMatchObject({ balance: 5000_00, paidOffAmount: 0 });
  });

  test('is kept by an edit on a later date', () => {
    builder.setToday('2027-03-02');

    editBalance(5000_00);

    expect(getDebt().paidOffAmount).toBe(45_000_00);
  });

  test('stops counting once it is removed from the history', () => {
    const { balanceUpdateId } = getDebt();
    builder.updateBalance('visa', 5000_00);

    builder.applyChanges(buildRemoveBalanceChanges(getDebt(), balanceUpdateId));

    expect(getDebt()).toMatchObject({ balance: 5000_00, paidOffAmount: 0 });
  });

  test('is not removable while it is the only lender balance', () => {
    expect(selectDebtHistory(builder.state, 'visa')).toMatchObject([{ isRemovable: false }]);
  });
});

describe('a lender balance of 960 that includes an open line of 50', () => {
  let builder;

  beforeEach(() => {
    builder = createTestPlan({ today: '2027-03-01' });
    builder.addDebt({ id: 'visa', balance: 1000_00, minimum: 50_00 });
    builder.recordPaycheck({ amount: 50_00 });
    builder.setToday('2027-03-10');
    const paidCommitments = selectOpenCommitments(builder.state);
    const values = { balance: 960_00, asOfDate: '2027-03-10', paidCommitments };
    builder.applyChanges(
      buildUpdateBalanceChanges(selectDebt(builder.state, 'visa'), values, builder.changeOptions),
    );
  });

  test('closes the line', () => {
    expect(selectOpenCommitments(builder.state)).toEqual([]);
  });

  test('is not lowered by that payment', () => {
    expect(selectDebt(builder.state, 'visa').balance).toBe(960_00);
  });

  test('follows that payment in the history', () => {
    expect(selectDebtHistory(builder.state, 'visa')[0]).toMatchObject({
      balanceAfter: 960_00,
      change: 10_00,
    });
  });
});
