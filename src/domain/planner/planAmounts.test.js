import { createTestPlan } from '../../../test/support/testPlan';
import { assignRestToLine, checkPlan, copyPreviousAmounts, getFlexibleAmount } from './planAmounts';
import { buildSavePlanChanges } from './planChanges';

const MINIMUM_KEY = 'visa-protected-2027-03';
const GROCERIES_KEY = 'groceries-extra';
const EXTRA_KEY = 'visa-extra';

let builder;

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', minimum: 50_00 });
});

describe('checkPlan', () => {
  const checkAmounts = (paycheckAmount, amounts) =>
    checkPlan(builder.openPlanner(), { paycheckAmount, amounts });

  test('blocks saving with 10 unassigned', () => {
    expect(checkAmounts(1000_00, { [GROCERIES_KEY]: 940_00 })).toMatchObject({
      leftToAssign: 10_00,
      canSave: false,
    });
  });

  test('finds three lines of 333.34 to be 0.02 over 1,000', () => {
    const amounts = { [MINIMUM_KEY]: 333_34, [GROCERIES_KEY]: 333_34, [EXTRA_KEY]: 333_34 };

    expect(checkAmounts(1000_00, amounts)).toMatchObject({ leftToAssign: -2, canSave: false });
  });

  test('blocks a protected line below its minimum', () => {
    const result = checkAmounts(100_00, { [MINIMUM_KEY]: 49_00, [GROCERIES_KEY]: 51_00 });

    expect(result).toMatchObject({ belowMinimumKeys: [MINIMUM_KEY], canSave: false });
  });

  test('lets Debt Rescue move money from a protected line to a bucket', () => {
    const result = checkAmounts(40_00, { [MINIMUM_KEY]: 10_00, [GROCERIES_KEY]: 30_00 });

    expect(result).toMatchObject({ isRescue: true, canSave: true });
  });

  test('does not open Debt Rescue before an amount is entered', () => {
    expect(checkAmounts(null, {})).toMatchObject({ isRescue: false, canSave: false });
  });

  test('does not open Debt Rescue for a paycheck equal to the Essentials', () => {
    expect(checkAmounts(50_00, {})).toMatchObject({ isRescue: false, canSave: true });
  });
});

test('an unbalanced plan builds no changes', () => {
  const input = { paycheckAmount: 60_00, amounts: {} };

  expect(() => buildSavePlanChanges(builder.openPlanner(), input)).toThrow('leftToAssign=1000');
});

test.each([100_00, 990_00])('"Put the rest here" balances a line that holds %i', (enteredAmount) => {
  const plan = builder.openPlanner();
  const input = { paycheckAmount: 1000_00, amounts: { [GROCERIES_KEY]: enteredAmount } };

  expect(assignRestToLine(plan, input, plan.flexibleLines[0])).toEqual({ [GROCERIES_KEY]: 950_00 });
});

describe('"Same as last time"', () => {
  function copyInto(paycheckAmount) {
    builder.recordPaycheck({
      earnerId: 'alex',
      amount: 550_00,
      extraAmounts: { groceries: 300_00, visa: 200_00 },
    });
    builder.recordPaycheck({ earnerId: 'sam', amount: 80_00 });
    return copyPreviousAmounts(builder.openPlanner({ earnerId: 'alex' }), { paycheckAmount, amounts: {} });
  }

  test('copies the previous plan of the same earner', () => {
    expect(copyInto(1000_00)).toEqual({ [GROCERIES_KEY]: 300_00, [EXTRA_KEY]: 200_00 });
  });

  test('stops where a smaller paycheck ends', () => {
    expect(copyInto(350_00)).toEqual({ [GROCERIES_KEY]: 300_00, [EXTRA_KEY]: 50_00 });
  });

  test('looks past a paycheck that went wholly to Essentials', () => {
    builder.recordPaycheck({ amount: 550_00 });
    builder.setToday('2027-04-01');
    builder.recordPaycheck({ amount: 50_00 });

    expect(builder.openPlanner().previousAmounts).toEqual({ [GROCERIES_KEY]: 500_00 });
  });

  test('is unavailable for the first paycheck', () => {
    expect(builder.openPlanner().previousAmounts).toBeNull();
  });
});

test('the flexible amount is the paycheck less its protected lines, whatever the buckets hold', () => {
  const input = { paycheckAmount: 120_00, amounts: { [GROCERIES_KEY]: 30_00 } };

  expect(getFlexibleAmount(builder.openPlanner(), input)).toBe(70_00);
});

test('"Same as last time" repeats an extra only up to the unassigned balance', () => {
  builder.updateBalance('visa', 430_00);
  builder.recordPaycheck({ amount: 1000_00, extraAmounts: { visa: 300_00 } });
  builder.setToday('2027-03-08');

  const amounts = copyPreviousAmounts(builder.openPlanner(), { paycheckAmount: 1000_00, amounts: {} });

  expect(amounts[EXTRA_KEY]).toBe(430_00 - 50_00 - 300_00);
});
