import { buildCreateDebtChanges, buildEditDebtChanges } from '../../../src/domain/debts/debtChanges';
import { findCommitment } from '../../../src/domain/ledger/commitments';
import { listOpenCommitments } from '../../../src/domain/ledger/ledger';
import { buildPaymentChanges } from '../../../src/domain/payments/paymentChanges';
import { assignRestToLine } from '../../../src/domain/planner/planAmounts';
import { buildSavePlanChanges } from '../../../src/domain/planner/planChanges';
import { preparePlan } from '../../../src/domain/planner/preparePlan';
import { selectLedger } from '../../../src/store/selectors/ledger';

export const OPENING_BALANCE = 50_000_00;

const OPENING_DATE = '2027-01-01';
const TODAY = '2027-01-15';

export function getLedger(device) {
  return selectLedger({ records: device.state.records, today: TODAY });
}

export function pickItem(items, choice) {
  return items[choice % items.length];
}

/**
 * Each builds one action's changes with the product's own functions, from what the acting device shows.
 * `choice` is a random integer that selects the target and the values.
 */
export const CHANGE_BUILDERS = {
  createDebt({ choice, createId }) {
    const terms = { aprMilliPercent: 20_000, minimum: 50_00, dueDay: 20, borrowerId: null };
    const values = { ...terms, name: `Debt ${choice}`, type: 'card', balance: OPENING_BALANCE };
    return buildCreateDebtChanges(values, { today: OPENING_DATE, createId });
  },

  renameDebt({ ledger, choice }) {
    return buildEditDebtChanges(
      pickItem(ledger.targets, choice),
      { name: `Name ${choice}` },
      { today: TODAY },
    );
  },

  changeApr({ ledger, choice }) {
    return buildEditDebtChanges(
      pickItem(ledger.targets, choice),
      { aprMilliPercent: choice },
      { today: TODAY },
    );
  },

  // With only two paycheck ids, devices often save the same plan concurrently.
  savePlan({ ledger, choice, userId }) {
    const values = { paycheckId: `paycheck${choice % 2}`, earnerId: userId, date: TODAY };
    const plan = preparePlan({ ledger, members: [] }, values);
    const emptyAmounts = Object.fromEntries(plan.flexibleLines.map((line) => [line.key, 0]));
    const input = { paycheckAmount: 5000_00 + choice, amounts: emptyAmounts };
    const extraLine = pickItem(plan.flexibleLines, Math.floor(choice / 2));
    return buildSavePlanChanges(plan, { ...input, amounts: assignRestToLine(plan, input, extraLine) });
  },

  confirmPayment({ ledger, choice, userId, createId }) {
    const unplannedExtra = findCommitment(ledger, { targetId: pickItem(ledger.targets, choice).id });
    const commitment = pickItem([...listOpenCommitments(ledger), unplannedExtra], choice);
    const values = { amount: 1 + choice, date: TODAY, paidBy: userId };
    return buildPaymentChanges(commitment, values, { createId, memberIds: null });
  },
};
