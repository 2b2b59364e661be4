import { addMeeting, addNextMove, completeNextMove } from '../../../dev/seed/meetings';
import { createTestPlan } from '../../../test/support/testPlan';
import { buildArchiveDebtChanges } from '../../domain/debts/debtChanges';
import { buildDraftChanges, mergeMeetingItems } from '../../domain/meetings/meetings';
import { selectAgenda, selectAgendaItems, selectMeetingDraft, selectSuggestedTopic } from './meetings';
import { selectCurrentNextMoves } from './nextMoves';

const listTypes = (items) => items.map(({ type }) => type);

function createPastDuePlan({ isPlanned = false } = {}) {
  const builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', minimum: 50_00, dueDay: 15 });
  builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [1], expectedAmount: 1000_00 });
  if (isPlanned) builder.recordPaycheck({ amount: 1000_00 });
  builder.setToday('2027-03-16');
  return builder;
}

function startDraft(builder) {
  const values = { stepIndex: 2, items: [], previousMeetingId: null };
  builder.applyChanges(buildDraftChanges(null, values, builder.changeOptions));
}

describe('agenda', () => {
  test.each([true, false])('lists a past-due debt payment with isPlanned %s', (isPlanned) => {
    const { state } = createPastDuePlan({ isPlanned });

    expect(selectAgenda(state).payments).toMatchObject([{ type: 'pastDue', amount: 50_00 }]);
  });

  test('counts an obligation that is both unfunded and past due once', () => {
    expect(listTypes(selectAgendaItems(createPastDuePlan().state))).toEqual(['pastDue']);
  });

  test('counts a past-due payment that a plan left short as unfunded', () => {
    const builder = createTestPlan({ today: '2027-03-01' });
    builder.addDebt({ minimum: 50_00, dueDay: 15 });
    builder.recordPaycheck({ amount: 20_00 });
    builder.setToday('2027-03-16');

    expect(selectAgendaItems(builder.state)[0]).toMatchObject({ type: 'unfunded', amount: 30_00 });
  });

  test('omits a past-due bill from the debt payments', () => {
    const builder = createTestPlan({ today: '2027-03-01' });
    builder.addBill({ dueDay: 15 });
    builder.setToday('2027-03-16');

    expect(selectAgenda(builder.state).payments).toEqual([]);
  });

  test('lists a shortfall with its unfunded amount', () => {
    const builder = createTestPlan();
    builder.addBill({ amount: 900_00 });
    builder.recordPaycheck({ amount: 700_00 });

    expect(selectAgenda(builder.state).funding).toMatchObject([{ type: 'unfunded', amount: 200_00 }]);
  });

  test('lists a plan that no longer balances', () => {
    const builder = createPastDuePlan({ isPlanned: true });
    builder.applyChanges(buildArchiveDebtChanges('visa'));

    expect(selectAgenda(builder.state).funding).toMatchObject([{ type: 'unbalanced', amount: 50_00 }]);
  });

  test('lists a lender balance over 45 days old without its outdated amount', () => {
    const builder = createTestPlan({ today: '2027-03-01' });
    builder.addDebt();
    builder.setToday('2027-04-16');

    expect(selectAgenda(builder.state).payments.at(-1)).toMatchObject({
      type: 'staleBalance',
      amount: null,
    });
  });

  test('records an item that left the agenda as resolved, without its source', () => {
    const earlierItems = selectAgendaItems(createPastDuePlan().state);

    expect(mergeMeetingItems(earlierItems, [])).toEqual([
      {
        id: 'visa-2027-03',
        type: 'pastDue',
        name: 'Visa card',
        amount: 50_00,
        date: '2027-03-15',
        isResolved: true,
      },
    ]);
  });
});

describe('suggestion', () => {
  test('starts with an agenda item', () => {
    expect(selectSuggestedTopic(createPastDuePlan().state).type).toBe('pastDue');
  });

  test('skips an item that has an open next move', () => {
    const builder = createPastDuePlan();
    addNextMove(builder, { topicId: 'visa-2027-03' });

    expect(selectSuggestedTopic(builder.state).type).toBe('extraPayment');
  });

  test('names the card with the highest APR when the agenda is empty', () => {
    const builder = createTestPlan();
    builder.addDebt({ name: 'Visa card', aprMilliPercent: 15_000 });
    builder.addDebt({ name: 'Store card', aprMilliPercent: 29_000 });
    builder.recordPaycheck({ amount: 1000_00 });

    expect(selectSuggestedTopic(builder.state)).toMatchObject({ type: 'lowerApr', name: 'Store card' });
  });

  test('does not repeat a completed APR request', () => {
    const builder = createTestPlan();
    builder.addDebt({ id: 'visa', aprMilliPercent: 15_000 });
    builder.recordPaycheck({ amount: 1000_00 });
    completeNextMove(builder, addNextMove(builder, { topicId: 'lowerApr-visa' }));

    expect(selectSuggestedTopic(builder.state).type).toBe('extraPayment');
  });
});

describe('draft', () => {
  test.each([
    ['2027-03-08', true],
    ['2027-03-09', false],
  ])('of 2027-03-01 is resumable on %s: %s', (today, expected) => {
    const builder = createTestPlan({ today: '2027-03-01' });
    startDraft(builder);
    builder.setToday(today);

    expect(selectMeetingDraft(builder.state) !== null).toBe(expected);
  });

  test('ends when another phone saves its own meeting', () => {
    const builder = createTestPlan();
    startDraft(builder);
    addMeeting(builder);

    expect(selectMeetingDraft(builder.state)).toBeNull();
  });
});

test.each([
  ['2027-03-01', 1],
  ['2027-03-02', 0],
])('a next move completed on 2027-03-01 is listed on %s in %i rows', (today, rowCount) => {
  const builder = createTestPlan({ today: '2027-03-01' });
  completeNextMove(builder, addNextMove(builder));
  builder.setToday(today);

  expect(selectCurrentNextMoves(builder.state)).toHaveLength(rowCount);
});
