import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment, selectTargetCommitments } from '../../store/selectors/commitments';
import { selectPaycheckSummary } from '../../store/selectors/paychecks';
import { suggestSetAside } from './setAside';

const RENT = { targetId: 'rent', dueMonth: '2027-03' };

let builder;

const getSuggestion = (paycheckAmount) =>
  suggestSetAside(builder.openPlanner(), { paycheckAmount, amounts: {} });

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.setPaySchedule('alex', { frequency: 'semimonthly', daysOfMonth: [1, 15], expectedAmount: 1000_00 });
  builder.addBill({ id: 'rent', amount: 1400_00, dueDay: 20 });
});

describe('suggestSetAside', () => {
  test('suggests what the expected pay will not cover', () => {
    expect(getSuggestion(1000_00)).toMatchObject({ amount: 400_00, lines: [RENT] });
  });

  test('is capped at what the protected lines leave', () => {
    builder.addBill({ amount: 850_00, dueDay: 10 });

    expect(getSuggestion(1000_00).amount).toBe(150_00);
  });

  test('fills the largest obligation first, up to its unfunded amount', () => {
    builder.addBill({ id: 'daycare', amount: 1200_00, dueDay: 18 });

    expect(getSuggestion(3000_00).amounts).toEqual({
      'rent-setAside-2027-03': 1400_00,
      'daycare-setAside-2027-03': 200_00,
    });
  });

  test('suggests nothing without a next payday', () => {
    builder.setPaySchedule('alex', null);

    expect(getSuggestion(3000_00)).toBeNull();
  });
});

describe('money that is only set aside', () => {
  test('is neither paid nor past due after its pay period', () => {
    builder.recordPaycheck();

    builder.setToday('2027-03-16');

    expect(selectCommitment(builder.state, RENT)).toMatchObject({
      fundingStatus: 'setAside',
      setAsideAmount: 400_00,
      paidAmount: 0,
      isPastDue: false,
    });
  });

  test('is left out of confirming a paycheck as planned', () => {
    const paycheckId = builder.recordPaycheck();

    const { confirmableCommitments } = selectPaycheckSummary(builder.state, paycheckId);

    expect(confirmableCommitments).toMatchObject([{ targetId: 'groceries' }]);
  });
});

describe('an obligation funded by two paychecks', () => {
  let paycheckIds;

  beforeEach(() => {
    paycheckIds = ['2027-03-01', '2027-03-15'].map((date) => builder.recordPaycheck({ date }));
  });

  test('is one open commitment', () => {
    expect(selectTargetCommitments(builder.state, 'rent')).toMatchObject([
      { openAmount: 1400_00, isSetAside: false },
    ]);
  });

  test('is paid with one confirmation', () => {
    builder.confirmPayment({ assignmentId: builder.findLine(paycheckIds[1], 'rent').id });

    expect(paycheckIds.map((paycheckId) => builder.findLine(paycheckId, 'rent'))).toMatchObject([
      { status: 'confirmed', actual: 400_00 },
      { status: 'confirmed', actual: 1000_00 },
    ]);
  });
});
