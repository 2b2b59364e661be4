import { addAgreement, addProposal } from '../../../dev/seed/together';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectPartnerBalance, selectPartnerBalanceMonths } from './partnerBalance';

let builder;

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa' });
});

function payVisa(amount, paidBy = 'alex') {
  builder.confirmPayment({ targetType: 'debt', targetId: 'visa' }, { amount, paidBy });
}

function setMembers(memberIds) {
  builder.setState({ household: { ...builder.state.household, memberIds } });
}

const getBalance = (month = null) => selectPartnerBalance(builder.state, month);

function getAmounts(field, tally = getBalance().agreed) {
  return Object.fromEntries(tally.members.map((member) => [member.id, member[field]]));
}

describe('with an even split', () => {
  beforeEach(() => addAgreement(builder, { debtId: 'visa' }));

  test.each(['alex', 'sam'])('splits 100.01 into 50.01 and 50.00 on the phone of %s', (userId) => {
    payVisa(100_01);

    builder.setUser(userId);

    expect(getAmounts('agreedAmount')).toEqual({ alex: 50_01, sam: 50_00 });
  });

  test('rounds once per total', () => {
    for (let index = 0; index < 100; index += 1) payVisa(10_01);

    expect(getAmounts('agreedAmount')).toEqual({ alex: 500_50, sam: 500_50 });
  });

  test('counts an odd payment by both as even', () => {
    payVisa(100_01, 'both');

    expect(getBalance().status).toBe('even');
  });

  test.each([
    [110_00, { status: 'close', leaderId: 'sam', gapAmount: 5_00 }],
    [300_00, { status: 'uneven', leaderId: 'sam', gapAmount: 100_00 }],
  ])('compares 100_00 from alex with %i from sam', (amount, expectedComparison) => {
    payVisa(100_00, 'alex');
    payVisa(amount, 'sam');

    expect(getBalance()).toMatchObject(expectedComparison);
  });

  test('applies the agreement in force on each payment date', () => {
    payVisa(100_00);
    builder.setToday('2027-03-10');

    addAgreement(builder, { debtId: 'visa', firstShare: 80 });
    payVisa(100_00);

    expect(getAmounts('agreedAmount')).toEqual({ alex: 130_00, sam: 70_00 });
  });

  test('ignores a proposal that was not accepted', () => {
    addProposal(builder, { debtId: 'visa', firstShare: 80 });

    payVisa(100_00);

    expect(getAmounts('agreedAmount')).toEqual({ alex: 50_00, sam: 50_00 });
  });

  test('limits a month to its own payments', () => {
    payVisa(100_00);
    builder.setToday('2027-04-01');
    payVisa(40_00);

    expect(getBalance('2027-04').total).toBe(40_00);
  });

  test('lists an agreed debt that has no payment', () => {
    expect(getBalance('2027-03').agreedDebts).toMatchObject([{ id: 'visa', total: 0 }]);
  });
});

describe('after the partner leaves', () => {
  beforeEach(() => {
    addAgreement(builder, { debtId: 'visa', firstShare: 60 });
    payVisa(100_00, 'both');
    setMembers(['alex']);
  });

  test('keeps what each of them paid', () => {
    expect(getAmounts('confirmedAmount')).toEqual({ alex: 50_00, sam: 50_00 });
  });

  test('keeps the shares of the ended agreement', () => {
    expect(getAmounts('agreedAmount')).toEqual({ alex: 60_00, sam: 40_00 });
  });

  test('omits what the remaining member pays alone', () => {
    payVisa(40_00);

    expect(getBalance().total).toBe(100_00);
  });

  test('offers no month after their last payment', () => {
    builder.setToday('2027-06-01');

    expect(selectPartnerBalanceMonths(builder.state)).toEqual(['2027-03']);
  });

  test('credits a new partner with nothing that was paid before they joined', () => {
    payVisa(40_00);

    setMembers(['alex', 'robin']);

    expect(getBalance().total).toBe(0);
  });

  test('does not hold a new partner to the ended agreement', () => {
    setMembers(['alex', 'robin']);

    payVisa(30_00, 'robin');

    expect(getBalance()).toMatchObject({ agreed: { total: 0 }, unagreed: { total: 30_00 } });
  });

  test('compares with the latest of two former partners', () => {
    setMembers(['alex', 'robin']);
    payVisa(30_00, 'robin');

    setMembers(['alex']);

    expect(getAmounts('confirmedAmount', getBalance().unagreed)).toEqual({ alex: 0, robin: 30_00 });
  });

  test('has no comparison for a later member who shared no payment', () => {
    builder.setUser('robin');

    setMembers(['robin']);

    expect(getBalance()).toBeNull();
  });

  test('omits the time apart once the same partner returns', () => {
    payVisa(40_00);

    setMembers(['alex', 'sam']);

    expect(getBalance().total).toBe(100_00);
  });
});

describe('in a plan that starts with one member', () => {
  beforeEach(() => {
    setMembers(['alex']);
    payVisa(40_00);
  });

  test('has no comparison', () => {
    expect(getBalance()).toBeNull();
  });

  test('counts the early payments once the first partner joins', () => {
    setMembers(['alex', 'sam']);

    payVisa(30_00, 'sam');

    expect(getBalance().total).toBe(70_00);
  });

  test('counts a payment from a phone that has not yet seen the partner join', () => {
    const unsyncedPayment = builder.buildPayment({ targetId: 'visa' }, { amount: 5_00 });
    setMembers(['alex', 'sam']);
    payVisa(30_00, 'sam');

    builder.applyChanges(unsyncedPayment);

    expect(getBalance().total).toBe(75_00);
  });

  test('counts the early payments when the partner’s clock is behind them', () => {
    setMembers(['alex', 'sam']);
    builder.setState({ userId: 'sam', currentTime: 0 });

    payVisa(30_00, 'sam');

    expect(getBalance().total).toBe(70_00);
  });
});

test('keeps a payment from before the agreement apart', () => {
  payVisa(100_00);
  builder.setToday('2027-03-02');

  addAgreement(builder, { debtId: 'visa' });

  expect(getBalance()).toMatchObject({
    agreed: { total: 0 },
    unagreedDebts: [{ id: 'visa', total: 100_00 }],
  });
});

test('ignores payments to buckets', () => {
  builder.confirmPayment({ targetType: 'bucket', targetId: 'groceries' }, { amount: 80_00 });

  expect(getBalance().total).toBe(0);
});
