import { weakMapMemoize } from 'reselect';

import { listBalanceEvents } from '../../domain/debts/debtHistory';
import { listPaycheckLines, summarizePaycheck } from '../../domain/ledger/paycheckSummary';
import { listAssignments } from '../../domain/ledger/planIndex';
import { PAID_BY_BOTH } from '../../domain/payments/paymentIndex';

function getTargetStatus({ archived, isPaidOff }, t) {
  if (archived) return t('csvExport.statuses.archived');
  return isPaidOff ? t('csvExport.statuses.paidOff') : t('csvExport.statuses.active');
}

function buildDebtRow(debt, { t, getMemberName }) {
  return {
    name: debt.name,
    type: t(`debts.types.${debt.type}`),
    member: getMemberName(debt.borrowerId),
    balance: debt.balance,
    minimum: debt.minimum,
    apr: debt.aprMilliPercent,
    dueDay: debt.dueDay,
    status: getTargetStatus(debt, t),
  };
}

function buildBucketRow(bucket, { t }) {
  return {
    name: bucket.name,
    type: t(`buckets.kinds.${bucket.kind}.name`),
    amount: bucket.amount,
    balance: bucket.savedAmount,
    target: bucket.target,
    dueDay: bucket.dueDay,
    status: getTargetStatus(bucket, t),
  };
}

function buildPaycheckRow(paycheck, { ledger, t, getMemberName }) {
  const { status } = summarizePaycheck(ledger, paycheck.id);
  return {
    date: paycheck.date,
    member: getMemberName(paycheck.earnerId),
    amount: paycheck.amount,
    status: t(`csvExport.statuses.${status}`),
  };
}

const countAssignments = weakMapMemoize(
  (planIndex) =>
    planIndex.plannedPaychecks.flatMap((paycheck) => listAssignments(planIndex, paycheck)).length,
);

function buildAssignmentRows(paycheck, { ledger, t, getMemberName }) {
  return listPaycheckLines(ledger, paycheck).map((line) => ({
    date: paycheck.date,
    name: line.name,
    type: t(`csvExport.types.${line.kind}`),
    member: getMemberName(paycheck.earnerId),
    amount: line.planned,
    paid: line.actual,
    dueDate: line.dueDate,
    status: t(`common.statuses.${line.status}`),
  }));
}

function buildPaymentRow(entry, { ledger, t, getMemberName }) {
  // A skip or withdrawal has no payer, so its row names its author.
  const memberId = entry.paidBy ?? entry.createdBy;
  return {
    date: entry.date,
    name: ledger.targetsById.get(entry.targetId)?.name,
    type: t(`csvExport.types.${entry.kind}`),
    member: memberId === PAID_BY_BOTH ? t('common.members.joint') : getMemberName(memberId),
    amount: entry.kind === 'withdrawal' ? -entry.amount : entry.amount,
    note: entry.note,
  };
}

function buildBalanceRows(debt, { balanceUpdates }) {
  const debtUpdates = balanceUpdates.filter((update) => update.debtId === debt.id);
  return listBalanceEvents(debtUpdates, []).map(({ date, balanceAfter }) => ({
    date,
    name: debt.name,
    balance: balanceAfter,
  }));
}

/**
 * `countRows` and `listItems` take the result of `selectExportSources`.
 * `buildRows(item, context)` maps each listed item to rows keyed by `columns`.
 * Amounts are in minor units and `apr` is in thousandths of a percent. A table whose rows are slow to build
 * sets a lower `batchRowCount` than the default of `buildCsv`.
 */
export const TABLES = [
  {
    id: 'debts',
    columns: ['name', 'type', 'member', 'balance', 'minimum', 'apr', 'dueDay', 'status'],
    countRows: ({ ledger }) => ledger.debts.length,
    listItems: ({ ledger }) => ledger.debts,
    buildRows: (debt, context) => [buildDebtRow(debt, context)],
  },
  {
    id: 'buckets',
    columns: ['name', 'type', 'amount', 'balance', 'target', 'dueDay', 'status'],
    countRows: ({ ledger }) => ledger.buckets.length,
    listItems: ({ ledger }) => ledger.buckets,
    buildRows: (bucket, context) => [buildBucketRow(bucket, context)],
  },
  {
    id: 'paychecks',
    // A paycheck's status is derived from all of its lines.
    batchRowCount: 8,
    columns: ['date', 'member', 'amount', 'status'],
    countRows: ({ ledger }) => ledger.planIndex.paychecks.length,
    listItems: ({ ledger }) => ledger.planIndex.paychecks,
    buildRows: (paycheck, context) => [buildPaycheckRow(paycheck, context)],
  },
  {
    id: 'assignments',
    columns: ['date', 'name', 'type', 'member', 'amount', 'paid', 'dueDate', 'status'],
    countRows: ({ ledger }) => countAssignments(ledger.planIndex),
    listItems: ({ ledger }) => ledger.planIndex.plannedPaychecks,
    buildRows: buildAssignmentRows,
  },
  {
    id: 'payments',
    columns: ['date', 'name', 'type', 'member', 'amount', 'note'],
    countRows: ({ ledger }) => ledger.paymentIndex.countedEntries.length,
    listItems: ({ ledger }) => ledger.paymentIndex.countedEntries,
    buildRows: (entry, context) => [buildPaymentRow(entry, context)],
  },
  {
    id: 'balances',
    columns: ['date', 'name', 'balance'],
    countRows: ({ balanceUpdates }) => balanceUpdates.length,
    listItems: ({ ledger }) => ledger.debts,
    buildRows: buildBalanceRows,
  },
];
