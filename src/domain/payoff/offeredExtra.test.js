import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectOfferedExtra } from '../../store/selectors/forecast';

let builder;

const getOfferedAmount = (date) => selectOfferedExtra(builder.state, builder.openPlanner({ date }))?.amount;

function setPaydays(daysOfMonth, weekendAdjustment) {
  const frequency = daysOfMonth.length === 1 ? 'monthly' : 'semimonthly';
  builder.setPaySchedule('alex', { frequency, daysOfMonth, weekendAdjustment, expectedAmount: 1000_00 });
}

beforeEach(() => {
  builder = createTestPlan({ today: '2027-04-01', isPro: true });
  builder.addDebt({ id: 'visa', dueDay: 10 });
  choosePayoffPlan(builder, { extraMonthly: 300_00 });
});

describe('a monthly extra of 300', () => {
  test('is offered for May on pay that a weekend moves to April 30', () => {
    setPaydays([1], 'previousFriday');
    builder.recordPaycheck({ date: '2027-04-01', extraAmounts: { visa: 300_00 } });

    expect(getOfferedAmount('2027-04-30')).toBe(300_00);
  });

  test('is offered for May on pay that arrives two days early', () => {
    setPaydays([1]);
    builder.recordPaycheck({ date: '2027-04-01', extraAmounts: { visa: 300_00 } });

    expect(getOfferedAmount('2027-04-29')).toBe(300_00);
  });

  test('is offered for May after April’s pay arrived on May 2', () => {
    setPaydays([31]);
    builder.recordPaycheck({ date: '2027-05-02', extraAmounts: { visa: 300_00 } });

    expect(getOfferedAmount('2027-05-31')).toBe(300_00);
  });

  test('counts an early paycheck toward the month of its payday', () => {
    setPaydays([1, 15]);
    builder.recordPaycheck({ date: '2027-04-29', extraAmounts: { visa: 120_00 } });

    expect(getOfferedAmount('2027-05-15')).toBe(180_00);
  });

  test('leaves no share of April for pay that a weekend moves from May', () => {
    setPaydays([1], 'previousFriday');

    expect(getOfferedAmount('2027-04-01')).toBe(300_00);
  });

  test('leaves no share for a paycheck that the Essentials use up', () => {
    setPaydays([1, 15]);
    builder.addBill({ amount: 1000_00, dueDay: 20 });

    expect(getOfferedAmount('2027-04-01')).toBe(300_00);
  });
});
