import { PlanBuilder } from '../../dev/seed/planBuilder';

const PRO_ENTITLEMENT = { entitlement: 'pro', entitlementExpiresAt: Date.UTC(2100, 0, 1) };
const FREE_ENTITLEMENT = { entitlement: 'free', entitlementExpiresAt: null };

/**
 * Returns a builder for a household with one spending bucket, whose id is 'groceries'. Pass `builder.state`
 * to a selector, or `builder.state.records` to a store.
 */
export function createTestPlan({ today = '2027-03-01', memberIds = ['alex', 'sam'], isPro = false } = {}) {
  const household = { id: 'household', memberIds, ...(isPro ? PRO_ENTITLEMENT : FREE_ENTITLEMENT) };
  const builder = new PlanBuilder({ household, today });
  builder.addBucket({ id: 'groceries' });
  return builder;
}
