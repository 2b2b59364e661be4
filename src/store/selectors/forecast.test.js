import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import { createTestPlan } from '../../../test/support/testPlan';
import { buildDeletePaycheckChanges } from '../../domain/planner/planChanges';
import { selectOfferedExtra, selectPlanBaseline, selectPlanChoices, selectPlanForecast } from './forecast';

/** On 2027-03-01, the couple chooses a plan for a 3,000 card at 25% and a 500 loan at 10%. */
function createPlan(choices, { isPro = true } = {}) {
  const builder = createTestPlan({ today: '2027-03-01', isPro });
  builder.addDebt({ id: 'card', balance: 3000_00, aprMilliPercent: 25_000, minimum: 90_00 });
  builder.addDebt({ id: 'loan', balance: 500_00, aprMilliPercent: 10_000, minimum: 25_00 });
  choosePayoffPlan(builder, { extraMonthly: 300_00, ...choices });
  return builder;
}

function getOffer(builder, values) {
  return selectOfferedExtra(builder.state, {
    paycheckId: 'new',
    earnerId: 'alex',
    date: builder.state.today,
    ...values,
  });
}

function archiveDebt(builder, debtId) {
  builder.applyChanges([{ collection: 'debts', recordId: debtId, fields: { archived: true } }]);
}

describe('the chosen plan', () => {
  test('keeps its baseline when a balance changes', () => {
    const builder = createPlan({ extraMonthly: 100_00 });

    builder.updateBalance('card', 1000_00);

    expect(selectPlanBaseline(builder.state).monthCount).toBe(20);
    expect(selectPlanForecast(builder.state).monthCount).toBe(8);
  });

  test('rolls in the minimum of a paid-off debt, even a deleted one', () => {
    const builder = createPlan();

    builder.updateBalance('loan', 0);
    archiveDebt(builder, 'loan');

    expect(selectPlanChoices(builder.state).extraMonthly).toBe(325_00);
  });

  test('frees no minimum for a debt that is deleted unpaid', () => {
    const builder = createPlan();

    archiveDebt(builder, 'loan');

    expect(selectPlanChoices(builder.state).extraMonthly).toBe(300_00);
  });

  test('rolls in the minimum of a debt that was added and paid off later', () => {
    const builder = createPlan();
    builder.setToday('2027-04-01');

    builder.addDebt({ id: 'dentist', minimum: 40_00 });
    builder.updateBalance('dentist', 0);

    expect(selectPlanChoices(builder.state).extraMonthly).toBe(340_00);
  });
});

describe('selectOfferedExtra', () => {
  test.each([
    ['avalanche', 'card'],
    ['snowball', 'loan'],
  ])('%s offers the extra on the %s', (strategy, debtId) => {
    expect(getOffer(createPlan({ strategy }))).toEqual({ debtId, amount: 300_00 });
  });

  test('divides the extra among both partners’ remaining paychecks of the month', () => {
    const builder = createPlan();
    builder.setPaySchedule('alex', {
      frequency: 'semimonthly',
      daysOfMonth: [1, 15],
      expectedAmount: 900_00,
    });
    builder.setPaySchedule('sam', { frequency: 'monthly', daysOfMonth: [31], expectedAmount: 900_00 });

    expect(getOffer(builder).amount).toBe(100_00);
  });

  test('subtracts what an earlier paycheck of the month assigned', () => {
    const builder = createPlan();

    builder.recordPaycheck({ amount: 1000_00, extraAmounts: { card: 120_00 } });

    expect(getOffer(builder, { date: '2027-03-15' }).amount).toBe(180_00);
  });

  test('offers nothing more until next month once the extra is assigned', () => {
    const builder = createPlan();

    builder.recordPaycheck({ amount: 1000_00, extraAmounts: { card: 300_00 } });

    expect(getOffer(builder, { date: '2027-03-31' })).toBeNull();
    expect(getOffer(builder, { date: '2027-04-01' }).amount).toBe(300_00);
  });

  test('ignores the lines of the paycheck that is being corrected', () => {
    const builder = createPlan();

    const paycheckId = builder.recordPaycheck({ amount: 1000_00, extraAmounts: { card: 120_00 } });

    expect(getOffer(builder, { paycheckId }).amount).toBe(300_00);
  });

  test('subtracts an extra that was paid with no paycheck', () => {
    const builder = createPlan();

    builder.confirmPayment({ targetType: 'debt', targetId: 'card' }, { amount: 50_00 });

    expect(getOffer(builder).amount).toBe(250_00);
  });

  test('adds a lump sum in its month', () => {
    const builder = createPlan({ lumpSums: [{ month: '2027-04', amount: 1000_00 }] });

    expect(getOffer(builder, { date: '2027-04-01' }).amount).toBe(1300_00);
  });

  test('keeps the current month’s lump sum when a plan is chosen again', () => {
    const builder = createPlan({ lumpSums: [{ month: '2027-04', amount: 1000_00 }] });
    builder.setToday('2027-04-01');

    choosePayoffPlan(builder, { extraMonthly: 200_00 });

    expect(getOffer(builder).amount).toBe(1200_00);
  });

  test('subtracts a confirmed extra of a deleted paycheck', () => {
    const builder = createPlan();
    const paycheckId = builder.recordPaycheck({ amount: 1000_00, extraAmounts: { card: 120_00 } });
    builder.confirmPayment({ assignmentId: `${paycheckId}-card-extra` });

    builder.applyChanges(buildDeletePaycheckChanges(paycheckId));

    expect(getOffer(builder).amount).toBe(180_00);
  });

  test('subtracts what a payment with no paycheck paid above the minimum', () => {
    const builder = createPlan();

    builder.confirmPayment({ targetId: 'card', dueMonth: '2027-03' }, { amount: 190_00 });

    expect(getOffer(builder).amount).toBe(200_00);
  });

  test('offers at most what the minimum leaves of the balance', () => {
    const builder = createPlan({ strategy: 'snowball', extraMonthly: 900_00 });

    expect(getOffer(builder)).toEqual({ debtId: 'loan', amount: 475_00 });
  });

  test('moves to the next target once open lines cover the first', () => {
    const builder = createPlan({ strategy: 'snowball', extraMonthly: 900_00 });

    builder.recordPaycheck({ amount: 1000_00, extraAmounts: { loan: 475_00 } });

    expect(getOffer(builder, { date: '2027-03-10' })).toEqual({ debtId: 'card', amount: 425_00 });
  });

  test('adds a freed minimum from the month after its last payment', () => {
    const builder = createPlan();

    builder.confirmPayment({ targetId: 'loan', dueMonth: '2027-03' });
    builder.updateBalance('loan', 0);

    expect(getOffer(builder).amount).toBe(300_00);
    expect(getOffer(builder, { date: '2027-04-01' }).amount).toBe(325_00);
  });

  test('offers nothing without Pro', () => {
    expect(getOffer(createPlan({}, { isPro: false }))).toBeNull();
  });
});
