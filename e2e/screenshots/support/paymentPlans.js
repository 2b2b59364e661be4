// `buildPlan` functions for the states of a Payday Promise. They expect `today` to be 2027-01-19.
import { buildNotDueChanges } from '../../../src/domain/ledger/obligationChanges';
import { buildWithdrawalChanges } from '../../../src/domain/payments/paymentChanges';
import {
  buildEditPaymentChanges,
  buildUndoPaymentChanges,
} from '../../../src/domain/payments/revisionChanges';
import { buildDeletePaycheckChanges, buildSaveDraftChanges } from '../../../src/domain/planner/planChanges';
import { selectBucket } from '../../../src/store/selectors/buckets';
import { selectCommitment } from '../../../src/store/selectors/commitments';
import { selectPaymentDetail } from '../../../src/store/selectors/payments';

const VISA = { targetId: 'visa', dueMonth: '2027-01' };
const UTILITIES = { targetId: 'utilities', dueMonth: '2027-01' };

function addEssentials(builder) {
  builder.addDebt({
    id: 'visa',
    name: 'Visa card',
    type: 'card',
    balance: 8420_50,
    aprMilliPercent: 24_990,
    minimum: 245_00,
    dueDay: 20,
  });
  builder.addBill({ id: 'utilities', name: 'Utilities', icon: 'utilities', amount: 165_00, dueDay: 21 });
  builder.addBill({ id: 'rent', name: 'Rent', icon: 'home', amount: 1450_00, dueDay: 28 });
}

/** Two short paychecks on one day. Sam reordered the second, and Utilities is not due. */
export function buildRescuePlan(builder, { sam }) {
  addEssentials(builder);
  builder.recordPaycheck({ amount: 200_00 });
  const fields = { paycheckId: builder.recordPaycheck({ amount: 900_00 }), order: [], targetIds: [] };
  builder.applyChanges([{ collection: 'rescueOverrides', recordId: 'override', fields }], { userId: sam.id });
  builder.applyChanges(buildNotDueChanges(selectCommitment(builder.state, UTILITIES), true));
}

/** A paycheck that sets money aside for Rent, after one with the id 'deleted', and Sam's with the id 'draft'. */
export function buildSetAsidePlan(builder, { sam }) {
  addEssentials(builder);
  builder.setPaySchedule(sam.id, { frequency: 'monthly', daysOfMonth: [25], expectedAmount: 900_00 });
  builder.recordPaycheck({ paycheckId: 'deleted', amount: 1400_00 });
  builder.applyChanges(buildDeletePaycheckChanges('deleted'));
  builder.recordPaycheck({ amount: 1400_00 });
  const draft = builder.openPlanner({ paycheckId: 'draft', earnerId: sam.id });
  builder.applyChanges(buildSaveDraftChanges(draft, { paycheckAmount: 900_00, amounts: {} }));
}

/** Returns the ids of a Visa card payment that Sam undid, and of a withdrawal from the emergency fund. */
export function buildReversalPlan(builder, { sam, today }) {
  addEssentials(builder);
  builder.recordPaycheck({ amount: 2150_00 });
  const paymentId = builder.confirmPayment(VISA);
  const payment = selectPaymentDetail(builder.state, paymentId);
  builder.applyChanges(buildUndoPaymentChanges(payment, builder.changeOptions), { userId: sam.id });

  const fund = selectBucket(builder.state, 'starter-3');
  builder.confirmPayment({ targetId: fund.id }, { amount: 600_00 });
  const withdrawal = { amount: 380_00, date: today, note: 'New tires' };
  const withdrawalId = builder.applyChanges(buildWithdrawalChanges(fund, withdrawal, builder.changeOptions));
  return { paymentId, withdrawalId };
}

/** Both members confirmed Visa card. Alex edited the Utilities payment while Sam undid it. */
export function buildConflictPlan(builder, { sam }) {
  addEssentials(builder);
  builder.recordPaycheck({ amount: 2150_00 });
  const samPayment = builder.buildPayment(VISA, { amount: 250_00, paidBy: sam.id, note: 'Rounded it up' });
  builder.confirmPayment(VISA);
  builder.applyChanges(samPayment, { userId: sam.id });

  const paymentId = builder.confirmPayment(UTILITIES);
  const payment = selectPaymentDetail(builder.state, paymentId);
  builder.applyChanges(buildEditPaymentChanges(payment, { amount: 171_40 }, builder.changeOptions));
  builder.applyChanges(buildUndoPaymentChanges(payment, builder.changeOptions), { userId: sam.id });
}

/** Sam's paycheck and Visa card payment in December. It needs a `historyDayCount` of 40. */
export function buildDecemberPlan(builder, { sam }) {
  addEssentials(builder);
  builder.setUser(sam.id);
  builder.recordPaycheck({ amount: 2150_00 });
  builder.confirmPayment({ ...VISA, dueMonth: '2026-12' }, { note: 'Autopay' });
}
