import { createTestPlan } from '../../../test/support/testPlan';
import { buildSkipChecklistChanges, listChecklistSteps } from '../../domain/home/checklist';
import { listPreviewCommitments } from '../../domain/home/commitmentGroups';
import { buildAcknowledgeDepartureChanges } from '../../domain/home/departures';
import { listHomeCards } from '../../domain/home/homeCards';
import { buildDeletePaycheckChanges, buildSaveDraftChanges } from '../../domain/planner/planChanges';
import {
  selectHasNewDeparture,
  selectIsFirstRun,
  selectPaycheckPrompts,
  selectPaydayAfterToday,
  selectUnfundedPastDue,
  selectUpcomingSummary,
  selectUrgentObligations,
} from './home';

const BIWEEKLY = { frequency: 'biweekly', anchorDate: '2027-03-01', expectedAmount: 1000_00 };

function createPlanOnPayday() {
  const builder = createTestPlan({ today: '2027-03-01' });
  builder.setPaySchedule('alex', BIWEEKLY);
  return builder;
}

describe('first run', () => {
  test.each([
    [{}, ['current', 'later', 'later']],
    [{ hasActiveInvite: true }, ['later', 'current', 'later']],
    [{ hasPartner: true, hasDebts: true }, ['done', 'done', 'current']],
  ])('gives %j the step statuses %j', (progress, expectedStatuses) => {
    expect(listChecklistSteps(progress).map((step) => step.status)).toEqual(expectedStatuses);
  });

  test('does not return when the only paycheck is deleted', () => {
    const builder = createTestPlan();

    builder.applyChanges(buildDeletePaycheckChanges(builder.recordPaycheck({ amount: 100_00 })));

    expect(selectIsFirstRun(builder.state)).toBe(false);
  });

  test('continues for the partner of a member who skips it', () => {
    const builder = createTestPlan();
    builder.applyChanges(buildSkipChecklistChanges('alex'));

    builder.setUser('sam');

    expect(selectIsFirstRun(builder.state)).toBe(true);
  });
});

describe('a partner’s departure', () => {
  function createPlanAfterSamLeft() {
    const builder = createTestPlan();
    builder.recordPaycheck({ earnerId: 'sam', amount: 100_00 });
    builder.setState({ household: { memberIds: ['alex'] } });
    return builder;
  }

  test('is reported to the remaining member', () => {
    expect(selectHasNewDeparture(createPlanAfterSamLeft().state)).toBe(true);
  });

  test('is not reported again once it is acknowledged', () => {
    const builder = createPlanAfterSamLeft();

    builder.applyChanges(buildAcknowledgeDepartureChanges('alex', ['sam']));

    expect(selectHasNewDeparture(builder.state)).toBe(false);
  });

  test('is not reported to someone who never had a partner', () => {
    const builder = createTestPlan({ memberIds: ['alex'] });

    builder.recordPaycheck({ amount: 100_00 });

    expect(selectHasNewDeparture(builder.state)).toBe(false);
  });
});

describe('paycheck prompts', () => {
  test('replaces the prompt of a payday with its draft', () => {
    const builder = createPlanOnPayday();

    builder.applyChanges(
      buildSaveDraftChanges(builder.openPlanner(), { paycheckAmount: 900_00, amounts: {} }),
    );

    expect(selectPaycheckPrompts(builder.state)).toMatchObject([{ type: 'draft' }]);
  });

  test('prompts for the money that a paid-off debt releases', () => {
    const builder = createTestPlan();
    builder.addDebt({ id: 'visa', minimum: 50_00 });
    builder.recordPaycheck({ amount: 1000_00 });

    builder.updateBalance('visa', 0);

    expect(selectPaycheckPrompts(builder.state)).toMatchObject([{ type: 'unbalanced', amount: 50_00 }]);
  });

  test('does not repeat a prompted payday as the next payday', () => {
    expect(selectPaydayAfterToday(createPlanOnPayday().state).date).toBe('2027-03-15');
  });
});

describe('past due', () => {
  test('leaves a funded obligation to the open commitments', () => {
    const builder = createTestPlan({ today: '2027-03-01' });
    builder.addDebt({ id: 'funded', dueDay: 5 });
    builder.recordPaycheck({ amount: 1000_00 });
    builder.addDebt({ id: 'unfunded', dueDay: 6 });

    builder.setToday('2027-03-07');

    expect(selectUnfundedPastDue(builder.state)).toMatchObject([{ targetId: 'unfunded' }]);
  });

  test.each([
    [0, 4],
    [6, 6],
    [12, 8],
  ])('with %i of 12 commitments past due, previews %i', (pastDueCount, expectedCount) => {
    const commitments = Array.from({ length: 12 }, (_, index) => ({ isPastDue: index < pastDueCount }));

    expect(listPreviewCommitments(commitments)).toHaveLength(expectedCount);
  });
});

describe('urgent obligations', () => {
  test('include a shortfall that is weeks from its due date', () => {
    const builder = createTestPlan({ today: '2027-03-01' });
    builder.addBill({ amount: 900_00, dueDay: 27 });

    builder.recordPaycheck({ amount: 600_00 });

    expect(selectUrgentObligations(builder.state)).toMatchObject([{ shortfall: 300_00 }]);
  });

  test('include an unfunded bill from 7 days before its due date', () => {
    const builder = createTestPlan({ today: '2027-03-01' });

    builder.addBill({ dueDay: 8 });
    builder.addBill({ dueDay: 9 });

    expect(selectUrgentObligations(builder.state)).toMatchObject([{ dueDate: '2027-03-08' }]);
  });

  test('omit a bill that an expected paycheck will fund in time', () => {
    const builder = createPlanOnPayday();

    builder.addBill({ dueDay: 3 });

    expect(selectUrgentObligations(builder.state)).toEqual([]);
  });
});

describe('upcoming', () => {
  test('starts a period on each payday', () => {
    const builder = createPlanOnPayday();
    builder.addDebt({ minimum: 50_00, dueDay: 14 });
    builder.addBill({ amount: 900_00, dueDay: 15 });

    expect(selectUpcomingSummary(builder.state).periods).toMatchObject([
      { startDate: '2027-03-01', endDate: '2027-03-14', dueAmount: 50_00 },
      { startDate: '2027-03-15', endDate: '2027-03-28', dueAmount: 900_00 },
      { startDate: '2027-03-29', endDate: '2027-04-05', dueAmount: 0 },
    ]);
  });

  test('splits the amount due into funded, set aside and unfunded', () => {
    const builder = createPlanOnPayday();
    builder.addDebt({ minimum: 50_00, dueDay: 10 });
    builder.addBill({ amount: 1400_00, dueDay: 20 });

    builder.recordPaycheck();

    expect(selectUpcomingSummary(builder.state)).toMatchObject({
      dueAmount: 1450_00,
      fundedAmount: 50_00,
      setAsideAmount: 400_00,
      unfundedAmount: 1000_00,
    });
  });
});

test('completes stored Home cards with the missing ones and drops unknown ones', () => {
  const cards = listHomeCards([
    { key: 'insights', isVisible: false },
    { key: 'removed', isVisible: true },
  ]);

  expect(cards.map((card) => card.key)).toEqual(['insights', 'countdown', 'progress', 'partnerBalance']);
});
