import { addDays } from '../../../src/domain/dates';
import { selectOpenCommitments } from '../../../src/store/selectors/commitments';
import { simulatePaydays } from '../simulatePaydays';

const [GROCERIES_ID, EVERYDAY_SPENDING_ID, EMERGENCY_FUND_ID] = ['starter-1', 'starter-2', 'starter-3'];

const ALEX_EXTRA_AMOUNTS = {
  [GROCERIES_ID]: 520_00,
  [EMERGENCY_FUND_ID]: 200_00,
  'weekend-away': 85_00,
  visa: 300_00,
};
const SAM_EXTRA_AMOUNTS = { [GROCERIES_ID]: 150_00 };
// Alex has paid the Visa minimum since taking the larger share of it.
const VISA_PAYER_CHANGE_AGE_DAYS = 70;

const STATEMENT_INTERVAL_DAYS = 30;
const STATEMENT_COUNT = 5;
const LATEST_STATEMENTS = [
  { debtId: 'visa', ageDays: 7, balance: 8865_50, monthlyDecrease: 642_35 },
  { debtId: 'store-card', ageDays: 52, balance: 1920_25, monthlyDecrease: 16_80 },
  { debtId: 'car-loan', ageDays: 15, balance: 9340_00, monthlyDecrease: 252_10 },
  { debtId: 'student-loan', ageDays: 2, balance: 5760_00, monthlyDecrease: 92_60 },
];

function listStatements(today) {
  return LATEST_STATEMENTS.flatMap(({ debtId, ageDays, balance, monthlyDecrease }) =>
    Array.from({ length: STATEMENT_COUNT }, (_, index) => ({
      debtId,
      date: addDays(today, -ageDays - index * STATEMENT_INTERVAL_DAYS),
      balance: balance + index * monthlyDecrease,
    })),
  );
}

function isLeftOpen({ targetId, dueMonth }) {
  const isVisaExtra = targetId === 'visa' && dueMonth === null;
  return isVisaExtra || ['store-card', 'weekend-away', EMERGENCY_FUND_ID].includes(targetId);
}

/** Assigns the debt minimums so that both members stay close to the shares in agreements.js. */
function getDemoPayerId({ targetId, dueDate, earnerId }, { alex, sam, today }) {
  if (dueDate === null) return earnerId;

  const payerIdsByDebtId = {
    visa: dueDate < addDays(today, -VISA_PAYER_CHANGE_AGE_DAYS) ? sam.id : alex.id,
    'store-card': sam.id,
    'car-loan': sam.id,
    'student-loan': alex.id,
  };
  return payerIdsByDebtId[targetId] ?? earnerId;
}

function simulateHistory(builder, couple) {
  const { alex, today } = couple;
  const statements = listStatements(today);
  const latestPayday = addDays(today, -4);
  const getPaycheckValues = ({ earnerId }) => ({
    extraAmounts: earnerId === alex.id ? ALEX_EXTRA_AMOUNTS : SAM_EXTRA_AMOUNTS,
    restTargetId: EVERYDAY_SPENDING_ID,
  });
  const getPayerId = (commitment) => getDemoPayerId(commitment, couple);

  for (let date = builder.state.today; date <= today; date = addDays(date, 1)) {
    const shouldConfirm = (commitment) => date < latestPayday || !isLeftOpen(commitment);
    builder.setToday(date);
    simulatePaydays(builder, { endDate: date, getPaycheckValues, shouldConfirm, getPayerId });
    for (const statement of statements) {
      if (statement.date === date) builder.updateBalance(statement.debtId, statement.balance);
    }
  }
}

function findOpenLine(builder, targetId) {
  const { assignmentId } = selectOpenCommitments(builder.state).find(
    (commitment) => commitment.targetId === targetId,
  );
  return { assignmentId };
}

/** Advances to today. The latest paycheck ends with open, past-due, partial, skipped and confirmed lines. */
export function addDemoPaydays(builder, couple) {
  simulateHistory(builder, couple);

  builder.setUser(couple.sam.id);
  builder.confirmPayment(findOpenLine(builder, 'utilities'), { paidBy: couple.sam.id });
  builder.confirmPayment(findOpenLine(builder, 'visa'), { amount: 200_00, paidBy: couple.sam.id });
  builder.setUser(couple.alex.id);
  builder.skipCommitment(findOpenLine(builder, 'weekend-away'), 'Next payday');
}
