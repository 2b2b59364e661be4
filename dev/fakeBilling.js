import { add } from 'date-fns/add';
import { getLocales } from 'expo-localization';
import { createStore } from 'zustand/vanilla';

import { MICROS_PER_MAJOR_UNIT } from '../src/domain/storePrices';
import { ServiceError } from '../src/services/ServiceError';
import { buildFakePurchase } from './fakePurchase';

const PLANS = [
  { id: 'annual', priceMicros: 49_990_000, currency: 'USD' },
  { id: 'monthly', priceMicros: 6_990_000, currency: 'USD' },
];
const PLAN_DURATIONS = { annual: { years: 1 }, monthly: { months: 1 } };
const TRIAL_DAY_COUNT = 7;
const SLOW_RESPONSE_MS = 3000;

const DEFAULT_SETTINGS = {
  isAvailable: true,
  isSlow: false,
  isTrialEligible: true,
  // The ServiceError code that `purchase` rejects with, or `null` for success.
  purchaseErrorCode: null,
  // The purchase that `restore` and `getEntitlement` return.
  entitlement: null,
};

function formatPrice({ priceMicros, currency }) {
  const majorUnits = priceMicros / MICROS_PER_MAJOR_UNIT;
  return majorUnits.toLocaleString(getLocales()[0].languageTag, { style: 'currency', currency });
}

/** A BillingService with no store behind it. `settingsStore` is a zustand store that controls its responses. */
export function createFakeBilling(clock) {
  const settingsStore = createStore(() => DEFAULT_SETTINGS);

  async function simulateRequest() {
    if (settingsStore.getState().isSlow) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    const settings = settingsStore.getState();
    if (!settings.isAvailable) {
      throw new ServiceError('storeUnavailable');
    }
    return settings;
  }

  async function getPlans() {
    const { isTrialEligible } = await simulateRequest();
    const trial = isTrialEligible ? { unit: 'day', count: TRIAL_DAY_COUNT } : null;
    return PLANS.map((plan) => ({ ...plan, displayPrice: formatPrice(plan), trial }));
  }

  async function purchase(planId, accountToken) {
    const { isTrialEligible, purchaseErrorCode } = await simulateRequest();
    if (purchaseErrorCode) {
      throw new ServiceError(purchaseErrorCode);
    }
    const duration = isTrialEligible ? { days: TRIAL_DAY_COUNT } : PLAN_DURATIONS[planId];
    const expiresAt = add(clock.now(), duration).getTime();
    const entitlement = buildFakePurchase({ accountToken, expiresAt, planId, isTrial: isTrialEligible });
    settingsStore.setState({ entitlement, isTrialEligible: false });
    return entitlement;
  }

  async function getEntitlement() {
    const { entitlement } = await simulateRequest();
    return entitlement;
  }

  return { getPlans, purchase, restore: getEntitlement, getEntitlement, settingsStore };
}
