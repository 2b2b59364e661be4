import { createTestPlan } from '../../../test/support/testPlan';
import { selectLastRescueOverride, selectPaycheckOverride } from '../../store/selectors/paychecks';
import {
  allocateRescueCoverage,
  applyRescueOverride,
  buildRescueOverrideChanges,
  summarizeRescue,
} from './rescue';

let builder;

const listTargetIds = (lines) => lines.map((line) => line.targetId);

function summarizeCoverage(paycheckAmount, reorderLines = (lines) => lines) {
  const plan = builder.openPlanner({ earnerId: 'alex' });
  const orderedLines = reorderLines([...plan.protectedLines]);
  return summarizeRescue(plan, orderedLines, allocateRescueCoverage(plan, orderedLines, paycheckAmount));
}

function saveReversedOrder(plan) {
  const orderedLines = [...plan.protectedLines].reverse();
  builder.applyChanges(buildRescueOverrideChanges(plan, { orderedLines }, builder.changeOptions));
}

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-20' });
  builder.addBill({ id: 'rent', name: 'Rent', amount: 700_00, dueDay: 28 });
  builder.addDebt({ id: 'visa', name: 'Visa', minimum: 500_00, dueDay: 3 });
});

describe('order', () => {
  test('is by due date, not by day number', () => {
    expect(listTargetIds(builder.openPlanner().protectedLines)).toEqual(['rent', 'visa']);
  });

  test('on one date is debt before bill, then name', () => {
    builder.addDebt({ id: 'store', name: 'Store card', dueDay: 28 });
    builder.addBill({ id: 'power', name: 'power', dueDay: 28 });

    expect(listTargetIds(builder.openPlanner().protectedLines)).toEqual(['store', 'power', 'rent', 'visa']);
  });
});

describe('coverage of 1,200 in Essentials by 1,000', () => {
  test('leaves the last item 200 short', () => {
    expect(summarizeCoverage(1000_00)).toMatchObject({
      shortfall: 200_00,
      items: [{ shortfall: 0 }, { coveredAmount: 300_00, shortfall: 200_00 }],
    });
  });

  test('follows a manual order', () => {
    const { items } = summarizeCoverage(1000_00, (lines) => lines.reverse());

    expect(items[1]).toMatchObject({ targetId: 'rent', shortfall: 200_00 });
  });
});

describe('a shortfall of 200 with pay expected on the same day', () => {
  const setExpectedPay = (expectedAmount) =>
    builder.setPaySchedule('sam', { frequency: 'monthly', daysOfMonth: [20], expectedAmount });

  test('names the payday that covers all of it', () => {
    setExpectedPay(200_00);

    expect(summarizeCoverage(1000_00).coveringPayday).toMatchObject({ earnerId: 'sam', date: '2027-03-20' });
  });

  test('names smaller pay on the short item only', () => {
    setExpectedPay(199_00);

    expect(summarizeCoverage(1000_00)).toMatchObject({
      coveringPayday: null,
      items: [{ expectedPayday: null }, { expectedPayday: { earnerId: 'sam' } }],
    });
  });
});

describe('overrides', () => {
  test('are logged with their author', () => {
    const plan = builder.openPlanner();
    builder.setUser('sam');

    saveReversedOrder(plan);

    expect(selectPaycheckOverride(builder.state, plan.paycheckId)).toMatchObject({
      createdBy: 'sam',
      targetIds: ['visa', 'rent'],
    });
  });

  test('are not logged for the default order', () => {
    const plan = builder.openPlanner();

    expect(
      buildRescueOverrideChanges(plan, { orderedLines: plan.protectedLines }, builder.changeOptions),
    ).toEqual([]);
  });

  test('apply to a later month, with new items last', () => {
    saveReversedOrder(builder.openPlanner());
    builder.recordPaycheck({ amount: 1200_00 });
    builder.setToday('2027-04-20');
    builder.addBill({ id: 'power', dueDay: 21 });

    const lines = applyRescueOverride(builder.openPlanner(), selectLastRescueOverride(builder.state));

    expect(listTargetIds(lines)).toEqual(['visa', 'rent', 'power']);
  });

  test('rank a debt by its latest month, not by a remainder that was carried forward', () => {
    const override = {
      order: ['visa-protected-2027-01', 'rent-protected-2027-02', 'visa-protected-2027-02'],
      targetIds: ['visa', 'rent', 'visa'],
    };

    expect(listTargetIds(applyRescueOverride(builder.openPlanner(), override))).toEqual(['rent', 'visa']);
  });
});
