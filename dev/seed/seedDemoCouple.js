import { randomUUID } from 'node:crypto';

import { DEMO_HOUSEHOLD_ID_PREFIX, DEMO_HOUSEHOLD_KEY } from '../demoHousehold';
import { DEMO_PLAN } from './demoPlan';
import { seedCouple } from './seedCouple';

/** Seeds the couple whose logins `npm run dev` prints. */
export function seedDemoCouple() {
  return seedCouple({
    ...DEMO_PLAN,
    householdId: DEMO_HOUSEHOLD_ID_PREFIX + randomUUID(),
    householdKey: DEMO_HOUSEHOLD_KEY,
    emails: ['alex@example.com', 'sam@example.com'],
    isPro: true,
  });
}
