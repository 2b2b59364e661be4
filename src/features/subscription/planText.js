import { getLocales } from 'expo-localization';

import { getAnnualSavingsPercent, getMonthlyEquivalent } from '../../domain/storePrices';

function formatMonthlyEquivalent({ priceMicros, currency }) {
  const [{ languageTag }] = getLocales();
  const currencyFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  return currencyFormat.format(getMonthlyEquivalent(priceMicros));
}

/** Returns the `{ title, badge, detail, period }` of `plan`, which is one of the store's `plans`. */
export function describePlan(t, plan, plans) {
  if (plan.id === 'monthly') {
    return {
      title: t('subscription.plans.monthly'),
      detail: t('subscription.plans.billedMonthly'),
      period: t('subscription.plans.perMonth'),
    };
  }

  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const percent = monthlyPlan ? getAnnualSavingsPercent(plan.priceMicros, monthlyPlan.priceMicros) : 0;
  return {
    title: t('subscription.plans.annual'),
    badge: percent > 0 ? t('subscription.plans.savings', { percent }) : null,
    detail: t('subscription.plans.monthlyEquivalent', { price: formatMonthlyEquivalent(plan) }),
    period: t('subscription.plans.perYear'),
  };
}

/** Returns the purchase button's `actionLabel` and the billing `terms` that the stores require beside it. */
export function describePurchase(t, { id, displayPrice, trial }) {
  const price =
    id === 'annual'
      ? t('subscription.paywall.annualPrice', { price: displayPrice })
      : t('subscription.paywall.monthlyPrice', { price: displayPrice });

  if (!trial) {
    return {
      actionLabel: t('subscription.paywall.subscribe'),
      terms: t('subscription.paywall.terms', { price }),
    };
  }
  const { unit, count } = trial;
  if (unit === 'month') {
    return {
      actionLabel: t('subscription.paywall.startMonthTrial', { count }),
      terms: t('subscription.paywall.monthTrialTerms', { count, price }),
    };
  }
  return {
    actionLabel: t('subscription.paywall.startDayTrial', { count }),
    terms: t('subscription.paywall.dayTrialTerms', { count, price }),
  };
}
