import { DAY_MS } from '../../functions/shared/durations';
import { createEmptyRecords, SETTINGS_RECORD_ID } from '../../src/domain/collections';
import { addDays } from '../../src/domain/dates';
import { buildConfirmAsPlannedChanges } from '../../src/domain/payments/paymentChanges';
import { selectOpenCommitments } from '../../src/store/selectors/commitments';
import { selectDebts } from '../../src/store/selectors/debts';
import { applyActions } from './applyActions';
import { PlanBuilder } from './planBuilder';

const DEBT_COUNT = 8;
const BILL_COUNT = 6;
const FLEXIBLE_BUCKET_COUNT = 14;
const WEEKS_PER_BALANCE_UPDATE = 5;

// One paycheck, about 17 assignments with a confirmation each, a second payment, and the lender balances.
const RECORDS_PER_WEEK = 38;

const HISTORY_COLLECTIONS = ['paychecks', 'assignments', 'confirmations', 'balanceUpdates'];
const WORKING_HISTORY_MS = 70 * DAY_MS;

function addMembers(builder) {
  builder.applyChanges([
    { collection: 'settings', recordId: SETTINGS_RECORD_ID, fields: { name: 'Our plan', currency: 'USD' } },
  ]);
  builder.state.household.memberIds.forEach((memberId, index) => {
    const anchorDate = addDays(builder.state.today, index * 7);
    builder.setUser(memberId);
    builder.applyChanges([
      { collection: 'profiles', recordId: memberId, fields: { displayName: `Member ${index + 1}` } },
    ]);
    builder.setPaySchedule(memberId, { frequency: 'biweekly', anchorDate, expectedAmount: 2400_00 });
  });
}

function addTargets(builder) {
  for (let number = 1; number <= DEBT_COUNT; number += 1) {
    builder.addDebt({
      name: `Loan ${number}`,
      type: 'loan',
      balance: 30_000_00,
      aprMilliPercent: 500 * number,
      minimum: 180_00,
      dueDay: 3 * number,
      borrowerId: null,
    });
  }
  for (let number = 1; number <= BILL_COUNT; number += 1) {
    builder.addBucket({
      name: `Bill ${number}`,
      kind: 'bill',
      icon: 'bill',
      amount: 150_00,
      dueDay: 5 * number,
    });
  }
  return Array.from({ length: FLEXIBLE_BUCKET_COUNT }, (_, index) => {
    const kind = index % 2 === 0 ? 'spending' : 'savings';
    return builder.addBucket({ name: `Bucket ${index + 1}`, kind, icon: kind });
  });
}

// One line a week is paid in two parts, so that the history is not only single exact payments.
function confirmOpenCommitments(builder) {
  const [{ assignmentId }] = selectOpenCommitments(builder.state);
  builder.confirmPayment({ assignmentId }, { amount: 10_00 });
  builder.applyChanges(
    buildConfirmAsPlannedChanges(selectOpenCommitments(builder.state), builder.changeOptions),
  );
}

function updateBalances(builder) {
  for (const debt of selectDebts(builder.state)) {
    builder.updateBalance(debt.id, debt.balance + debt.estimatedInterest);
  }
}

// Settled history does not affect the next plan. Dropping it keeps generation linear in `recordCount`.
function pruneHistory(builder) {
  const startTime = builder.state.currentTime - WORKING_HISTORY_MS;
  const records = { ...builder.state.records };
  for (const collection of HISTORY_COLLECTIONS) {
    records[collection] = records[collection].filter((record) => record.createdAt >= startTime);
  }
  builder.setState({ records });
}

/**
 * Generates about `recordCount` records for a two-member `household`, with one paycheck a week. The last is
 * dated `today` and is still open. Returns the plan store's `state` and the `actions` that produce it.
 */
export function generateHousehold({ household, today, recordCount, createId }) {
  const weekCount = Math.ceil(recordCount / RECORDS_PER_WEEK);
  const builder = new PlanBuilder({ household, today: addDays(today, -7 * weekCount), createId });
  addMembers(builder);
  const extraAmounts = Object.fromEntries(addTargets(builder).map((bucketId) => [bucketId, 60_00]));

  for (let weekIndex = 0; weekIndex <= weekCount; weekIndex += 1) {
    const earnerId = household.memberIds[weekIndex % 2];
    builder.setUser(earnerId);
    builder.recordPaycheck({ earnerId, extraAmounts });
    if (weekIndex === weekCount) break;

    builder.setToday(addDays(builder.state.today, 7));
    confirmOpenCommitments(builder);
    if (weekIndex % WEEKS_PER_BALANCE_UPDATE === 0) updateBalances(builder);
    pruneHistory(builder);
  }

  const records = applyActions(createEmptyRecords(), builder.actions);
  return { state: { ...builder.state, records }, actions: builder.actions };
}
