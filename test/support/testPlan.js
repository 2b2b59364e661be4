import { PlanBuilder } from '../../dev/seed/planBuilder';
import { selectPaycheckSummary } from '../../src/store/selectors/paychecks';

const PRO_ENTITLEMENT = { entitlement: 'pro', entitlementExpiresAt: Date.UTC(2100, 0, 1) };
const FREE_ENTITLEMENT = { entitlement: 'free', entitlementExpiresAt: null };

/** A `PlanBuilder` with a default for every field, so that a test states only the values that matter. */
class TestPlanBuilder extends PlanBuilder {
  addDebt(values) {
    return super.addDebt({
      name: 'Visa card',
      type: 'card',
      balance: 5000_00,
      aprMilliPercent: 0,
      minimum: 50_00,
      dueDay: 15,
      borrowerId: null,
      ...values,
    });
  }

  addBucket(values) {
    return super.addBucket({ name: 'Groceries', kind: 'spending', icon: 'spending', ...values });
  }

  addBill(values) {
    return this.addBucket({
      name: 'Rent',
      kind: 'bill',
      icon: 'bill',
      amount: 900_00,
      dueDay: 20,
      ...values,
    });
  }

  /** Returns the first line to `targetId` in the summary of `paycheckId`. */
  findLine(paycheckId, targetId) {
    return selectPaycheckSummary(this.state, paycheckId).lines.find((line) => line.targetId === targetId);
  }
}

/**
 * Returns a builder for a household with one spending bucket, whose id is 'groceries'. Pass `builder.state`
 * to a selector, or `builder.state.records` to a store.
 */
export function createTestPlan({ today = '2027-03-01', memberIds = ['alex', 'sam'], isPro = false } = {}) {
  const household = { id: 'household', memberIds, ...(isPro ? PRO_ENTITLEMENT : FREE_ENTITLEMENT) };
  const builder = new TestPlanBuilder({ household, today });
  builder.addBucket({ id: 'groceries' });
  return builder;
}
