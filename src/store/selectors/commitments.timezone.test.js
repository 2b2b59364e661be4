import { createTestPlan } from '../../../test/support/testPlan';
import { readClockState } from '../planStore';
import { selectPastDueObligations } from './commitments';

function isBillPastDueAt(timestamp) {
  const builder = createTestPlan({ today: '2027-02-01' });
  builder.addBill({ dueDay: 15 });
  builder.setState(readClockState({ now: () => Date.parse(timestamp) }));
  return selectPastDueObligations(builder.state).length > 0;
}

test('a bill due on the 15th becomes past due at local midnight', () => {
  expect(isBillPastDueAt('2027-02-15T23:59:59')).toBe(false);
  expect(isBillPastDueAt('2027-02-16T00:00:00')).toBe(true);
});

// `npm run test:timezone` sets TZ.
test('at 2027-02-16T02:00Z, a bill due on the 15th is past due in Tokyo but not in Los Angeles', () => {
  const expectedByTimeZone = { 'America/Los_Angeles': false, 'Asia/Tokyo': true };

  expect(isBillPastDueAt('2027-02-16T02:00:00Z')).toBe(expectedByTimeZone[process.env.TZ]);
});
