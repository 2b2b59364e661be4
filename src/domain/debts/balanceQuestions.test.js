import { getBalanceQuestion } from './balanceQuestions';

const TODAY = '2027-03-10';

function getQuestion({ debt, balance, asOfDate = TODAY, hasOpenLine = false }) {
  return getBalanceQuestion(
    { balance: 1000_00, highestBalance: 1000_00, asOfDate: '2027-03-01', ...debt },
    { balance, asOfDate },
    { unconfirmedCommitments: hasOpenLine ? [{ openAmount: 50_00 }] : [], today: TODAY },
  );
}

test('asks whether a lower figure of the same date is a correction', () => {
  expect(getQuestion({ debt: { asOfDate: TODAY }, balance: 100_00 })).toBe('correction');
});

test('does not take a figure that follows a payment for a correction', () => {
  expect(getQuestion({ debt: { asOfDate: TODAY, balance: 950_00 }, balance: 940_00 })).toBeNull();
});

test('does not take a drop by the open line’s amount for a correction', () => {
  expect(getQuestion({ debt: { asOfDate: TODAY }, balance: 950_00, hasOpenLine: true })).toBe('includesPlan');
});

test('asks whether an open line paid the debt off', () => {
  expect(getQuestion({ balance: 0, hasOpenLine: true })).toBe('paidOffByPlan');
});

test('asks whether a lower figure includes an open line', () => {
  expect(getQuestion({ balance: 960_00, hasOpenLine: true })).toBe('includesPlan');
});

test('asks nothing about a higher figure', () => {
  expect(getQuestion({ balance: 1010_00, hasOpenLine: true })).toBeNull();
});

test('asks nothing about an older statement', () => {
  expect(getQuestion({ balance: 960_00, asOfDate: '2027-03-05', hasOpenLine: true })).toBeNull();
});
