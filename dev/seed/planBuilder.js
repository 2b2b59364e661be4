import { buildCreateBucketChanges } from '../../src/domain/buckets/bucketChanges';
import { createEmptyRecords } from '../../src/domain/collections';
import { buildCreateDebtChanges, buildUpdateBalanceChanges } from '../../src/domain/debts/debtChanges';
import { buildPaymentChanges, buildSkipChanges } from '../../src/domain/payments/paymentChanges';
import { buildPayScheduleChanges } from '../../src/domain/paySchedule';
import { getPaycheckDefaults } from '../../src/domain/planner/paycheckDefaults';
import { allocateInOrder, assignRestToLine, checkPlan } from '../../src/domain/planner/planAmounts';
import { buildSavePlanChanges } from '../../src/domain/planner/planChanges';
import { preparePlan } from '../../src/domain/planner/preparePlan';
import { allocateRescueCoverage } from '../../src/domain/planner/rescue';
import { suggestSetAside } from '../../src/domain/planner/setAside';
import { selectCommitment } from '../../src/store/selectors/commitments';
import { selectDebt } from '../../src/store/selectors/debts';
import { selectMembers } from '../../src/store/selectors/members';
import { selectPaycheckSummary, selectPlannerContext } from '../../src/store/selectors/paychecks';
import { selectPaymentMemberIds } from '../../src/store/selectors/payments';
import { applyActions } from './applyActions';

const ACTION_INTERVAL_MS = 1000;

// Every field has a default, so that a test states only the values that matter.
const DEFAULT_DEBT = {
  name: 'Visa card',
  type: 'card',
  balance: 5000_00,
  aprMilliPercent: 0,
  minimum: 50_00,
  dueDay: 15,
  borrowerId: null,
};
const DEFAULT_BUCKET = { name: 'Groceries', kind: 'spending', icon: 'spending' };
const DEFAULT_BILL = { name: 'Rent', kind: 'bill', icon: 'bill', amount: 900_00, dueDay: 20 };

function getMorningTime(date) {
  return new Date(`${date}T08:00:00`).getTime();
}

// Enters amounts as a user would: Debt Rescue, or the suggested set-aside, the extras and then the rest.
function fillAmounts(plan, paycheckAmount, { extraAmounts = {}, restTargetId }) {
  if (paycheckAmount <= plan.essentialsTotal) {
    return allocateRescueCoverage(plan, plan.protectedLines, paycheckAmount);
  }

  const setAsideAmounts = suggestSetAside(plan, { paycheckAmount, amounts: {} })?.amounts ?? {};
  const clearedAmounts = Object.fromEntries(plan.flexibleLines.map((line) => [line.key, 0]));
  const { leftToAssign } = checkPlan(plan, {
    paycheckAmount,
    amounts: { ...setAsideAmounts, ...clearedAmounts },
  });

  const getRequestedAmount = (line) => extraAmounts[line.targetId] ?? line.defaultAmount;
  const amounts = {
    ...setAsideAmounts,
    ...allocateInOrder(plan.flexibleLines, leftToAssign, getRequestedAmount),
  };
  const restLine = plan.flexibleLines.find((line) => line.targetId === restTargetId) ?? plan.flexibleLines[0];
  return assignRestToLine(plan, { paycheckAmount, amounts }, restLine);
}

/**
 * Builds a household's records through the app's own selectors and change builders, for tests, seed data
 * and benchmarks. `state` has the shape of the plan store's state, and `actions` logs every write.
 */
export class PlanBuilder {
  actions = [];
  #idCount = 0;

  /** `household` requires `memberIds`. The first member acts until `setUser` names another. */
  constructor({
    household,
    today,
    records = createEmptyRecords(),
    createId = () => this.#createSequentialId(),
  }) {
    this.createId = createId;
    this.state = {
      userId: household.memberIds[0],
      household,
      records,
      today,
      currentTime: getMorningTime(today),
    };
  }

  #createSequentialId() {
    this.#idCount += 1;
    return `record-${String(this.#idCount).padStart(6, '0')}`;
  }

  /** The last argument of the `build…Changes` functions. */
  get changeOptions() {
    const { state, createId } = this;
    return { today: state.today, createId, memberIds: selectPaymentMemberIds(state) };
  }

  setState(values) {
    this.state = { ...this.state, ...values };
  }

  setToday(today) {
    this.setState({ today, currentTime: Math.max(this.state.currentTime, getMorningTime(today)) });
  }

  setUser(userId) {
    this.setState({ userId });
  }

  /** Applies `changes` as one action, and returns the first record id. `overrides` replaces action fields. */
  applyChanges(changes, overrides) {
    const time = this.state.currentTime + ACTION_INTERVAL_MS;
    const action = { changes, userId: this.state.userId, time, ...overrides };
    this.actions.push(action);
    this.setState({ records: applyActions(this.state.records, [action]), currentTime: time });
    return changes[0]?.recordId;
  }

  addDebt({ id = this.createId(), ...values } = {}) {
    const debt = { ...DEFAULT_DEBT, ...values };
    return this.applyChanges(buildCreateDebtChanges(debt, { ...this.changeOptions, debtId: id }));
  }

  addBucket({ id = this.createId(), ...values } = {}) {
    const bucket = { ...DEFAULT_BUCKET, ...values };
    return this.applyChanges(buildCreateBucketChanges(bucket, { ...this.changeOptions, bucketId: id }));
  }

  addBill(values) {
    return this.addBucket({ ...DEFAULT_BILL, ...values });
  }

  setPaySchedule(memberId, schedule) {
    const member = selectMembers(this.state).find(({ id }) => id === memberId);
    this.applyChanges(buildPayScheduleChanges(member, schedule));
  }

  updateBalance(debtId, balance, asOfDate = this.state.today) {
    const debt = selectDebt(this.state, debtId);
    this.applyChanges(buildUpdateBalanceChanges(debt, { balance, asOfDate }, this.changeOptions));
  }

  /** Returns the plan that the planner opens with, and its default `amount`. `values` overrides defaults. */
  openPlanner(values = {}) {
    const context = selectPlannerContext(this.state);
    const { paycheckId, amount, ...period } = { ...getPaycheckDefaults(context, values), ...values };
    return { ...preparePlan(context, { ...period, paycheckId: paycheckId ?? this.createId() }), amount };
  }

  /**
   * Plans and saves a paycheck, and returns its id. `extraAmounts` maps target ids to amounts. The rest goes
   * to `restTargetId`, or else to the first bucket.
   */
  recordPaycheck({ extraAmounts, restTargetId, ...values } = {}) {
    const plan = this.openPlanner(values);
    const amounts = fillAmounts(plan, plan.amount, { extraAmounts, restTargetId });
    return this.applyChanges(buildSavePlanChanges(plan, { paycheckAmount: plan.amount, amounts }));
  }

  /** Returns the first line to `targetId` in the summary of `paycheckId`. */
  findLine(paycheckId, targetId) {
    return selectPaycheckSummary(this.state, paycheckId).lines.find((line) => line.targetId === targetId);
  }

  /** Builds, without applying, a payment of the commitment that `selectCommitment` finds for `query`. */
  buildPayment(query, values) {
    const commitment = selectCommitment(this.state, query);
    const defaults = {
      amount: commitment.suggestedAmount,
      date: this.state.today,
      paidBy: commitment.earnerId ?? this.state.userId,
    };
    return buildPaymentChanges(commitment, { ...defaults, ...values }, this.changeOptions);
  }

  confirmPayment(query, values) {
    return this.applyChanges(this.buildPayment(query, values));
  }

  skipCommitment(query, reason) {
    return this.applyChanges(
      buildSkipChanges(selectCommitment(this.state, query), { reason }, this.changeOptions),
    );
  }
}
