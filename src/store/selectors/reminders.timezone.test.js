import { lightFormat } from 'date-fns/lightFormat';

import { createTestPlan } from '../../../test/support/testPlan';
import { buildCreateNextMoveChanges } from '../../domain/meetings/nextMoves';
import { listNotifications } from '../../domain/reminders/notifications';
import { groupReminders, listReminders } from '../../domain/reminders/reminders';
import { selectHomeReminders, selectReminders } from './reminders';

// A test plan starts on 2027-03-01 at 08:00.
function listPlanNotifications({ state }, time = '09:00') {
  return listNotifications(selectReminders(state), {
    time,
    today: state.today,
    currentTime: state.currentTime,
  });
}

function listTriggerTimes(builder, kind, time) {
  return listPlanNotifications(builder, time)
    .filter((notification) => notification.kind === kind)
    .map(({ triggerTime }) => lightFormat(triggerTime, 'MM-dd HH:mm'));
}

test('notifies of each payday at the same local time across daylight saving changes', () => {
  const builder = createTestPlan();
  builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [9], weekendAdjustment: 'none' });

  expect(listTriggerTimes(builder, 'payday')).toEqual(['03-09 09:00', '04-09 09:00']);
});

test('notifies 3 days before a due date and on it', () => {
  const builder = createTestPlan();
  builder.addBill({ dueDay: 20 });

  expect(listTriggerTimes(builder, 'dueSoon').slice(0, 2)).toEqual(['03-17 09:00', '03-20 09:00']);
});

test('notifies the day after a due date and then weekly', () => {
  const builder = createTestPlan();
  builder.addBill({ dueDay: 20 });

  expect(listTriggerTimes(builder, 'pastDue').slice(0, 2)).toEqual(['03-21 09:00', '03-28 09:00']);
});

test('omits a trigger time that has passed', () => {
  const builder = createTestPlan();
  builder.addBill({ dueDay: 4 });

  expect(listTriggerTimes(builder, 'dueSoon', '07:00')[0]).toBe('03-04 07:00');
});

test('notifies when a lender balance is 46 days old', () => {
  const builder = createTestPlan();
  builder.addDebt();

  expect(listTriggerTimes(builder, 'staleBalance')[0]).toBe('04-16 09:00');
});

test('reminds of the user’s next moves only', () => {
  const builder = createTestPlan();
  for (const assigneeId of ['alex', 'sam']) {
    const nextMove = { text: 'Call the bank', assigneeId, dueDate: '2027-03-05' };
    builder.applyChanges(buildCreateNextMoveChanges(nextMove, builder.changeOptions));
  }

  expect(selectReminders(builder.state)).toMatchObject([
    { startDate: '2027-03-05', subject: { assigneeId: 'alex' } },
  ]);
});

test('reminds of an agreement review unless a new proposal is open', () => {
  const agreement = { reviewBy: '2027-06-01' };
  const agreementSummaries = [
    { id: 'visa', agreement, proposal: null },
    { id: 'car', agreement, proposal: {} },
  ];

  const reminders = listReminders({
    paydays: [],
    obligations: [],
    debts: [],
    openNextMoves: [],
    agreementSummaries,
  });

  expect(reminders).toMatchObject([{ id: 'agreementReview-visa', startDate: '2027-06-01' }]);
});

test('merges reminders of one kind and day into one notification', () => {
  const builder = createTestPlan();
  builder.addBill({ dueDay: 20 });
  builder.addDebt({ dueDay: 20 });

  expect(listPlanNotifications(builder)[0].reminderIds).toHaveLength(2);
});

test('schedules at most 60 notifications', () => {
  const builder = createTestPlan();
  for (let dueDay = 1; dueDay <= 28; dueDay += 1) builder.addDebt({ dueDay });

  expect(listPlanNotifications(builder)).toHaveLength(60);
});

test('lists no past-due reminder before the due date', () => {
  const builder = createTestPlan();
  builder.addBill({ dueDay: 2 });

  expect(groupReminders(selectReminders(builder.state), '2027-03-01')).toMatchObject({
    current: [{ kind: 'dueSoon' }],
    upcoming: [],
  });
});

test('excludes from Home the debt that Home shows as next due', () => {
  const builder = createTestPlan();
  builder.addDebt({ dueDay: 2 });
  builder.addBill({ name: 'Rent', dueDay: 3 });

  expect(selectHomeReminders(builder.state).map(({ subject }) => subject.name)).toEqual(['Rent']);
});
