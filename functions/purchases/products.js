/** The subscription products configured in App Store Connect and the Play Console. */
export const PLAN_IDS_BY_PRODUCT_ID = new Map([
  ['zeroward_pro_annual', 'annual'],
  ['zeroward_pro_monthly', 'monthly'],
]);
