import { addNextMove } from '../../../dev/seed/meetings';
import { createTestPlan } from '../../../test/support/testPlan';
import { groupEventsByDay } from '../../domain/activity';
import { buildProposalChanges, buildResponseChanges } from '../../domain/agreements/agreementChanges';
import { selectActivityDays, selectAwaitingUserCount } from './activity';

function listEventSummaries({ state }) {
  return selectActivityDays(state)
    .flatMap((day) => day.events)
    .map(({ memberId, subject, action }) => [memberId, subject, action]);
}

test('lists each action once with its author, newest first', () => {
  const builder = createTestPlan();
  builder.addDebt({ id: 'visa' });
  builder.recordPaycheck({ amount: 1000_00 });
  builder.setUser('sam');
  builder.confirmPayment({ targetId: 'visa', dueMonth: '2027-03' });
  builder.updateBalance('visa', 4000_00);

  expect(listEventSummaries(builder)).toEqual([
    ['sam', 'balance', 'updated'],
    ['sam', 'confirmation', 'payment'],
    ['alex', 'paycheck', 'planned'],
    ['alex', 'debt', 'added'],
    ['alex', 'bucket', 'added'],
  ]);
});

test('attributes an acceptance to the member who responded', () => {
  const builder = createTestPlan();
  const terms = { debtId: builder.addDebt(), shares: { alex: 50, sam: 50 }, reviewBy: '2027-09-01' };
  const agreementId = builder.applyChanges(buildProposalChanges(terms, builder.changeOptions));
  builder.setUser('sam');
  builder.applyChanges(buildResponseChanges(agreementId, 'accepted', builder.changeOptions));

  expect(listEventSummaries(builder)[0]).toEqual(['sam', 'agreement', 'accepted']);
});

test('starts a new day at local midnight', () => {
  const events = ['2027-03-02T00:00', '2027-03-01T23:59'].map((text) => ({ time: Date.parse(text) }));

  expect(groupEventsByDay(events).map(({ date }) => date)).toEqual(['2027-03-02', '2027-03-01']);
});

test.each([
  ['alex', '2027-03-01', 1],
  ['alex', '2027-03-02', 0],
  ['sam', '2027-03-01', 0],
])(
  'on 2027-03-01, a next move of %s due %s gives alex a badge count of %i',
  (assigneeId, dueDate, expected) => {
    const builder = createTestPlan({ today: '2027-03-01' });
    addNextMove(builder, { assigneeId, dueDate });

    expect(selectAwaitingUserCount(builder.state)).toBe(expected);
  },
);
