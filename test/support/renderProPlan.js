import { renderPlan } from './renderPlan';

/** Like `renderPlan`, on Pro by default, which agreements and private questions require. */
export function renderProPlan(buildPlan, options) {
  return renderPlan(buildPlan, { isPro: true, ...options });
}
