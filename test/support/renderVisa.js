import { renderPlan } from './renderPlan';

/** Renders a plan with one debt, after an extra payment of each of `paymentAmounts`. */
export function renderVisa({ paymentAmounts = [], ...values }, options) {
  return renderPlan((builder) => {
    builder.addDebt({ id: 'visa', ...values });
    for (const amount of paymentAmounts) builder.confirmPayment({ targetId: 'visa' }, { amount });
  }, options);
}
